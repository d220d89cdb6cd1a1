import { defineTranslations } from '../defineTranslations';

// SKELETON
export const settings = defineTranslations({ en: {}, es: {}, pt: {} });
