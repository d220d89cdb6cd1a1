import { defineTranslations } from '../defineTranslations';

// SKELETON
export const activity = defineTranslations({ en: {}, es: {}, pt: {} });
