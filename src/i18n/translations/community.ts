import { defineTranslations } from '../defineTranslations';

// SKELETON
export const community = defineTranslations({ en: {}, es: {}, pt: {} });
