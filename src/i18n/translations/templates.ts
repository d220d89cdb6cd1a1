import { defineTranslations } from '../defineTranslations';

// SKELETON
export const templates = defineTranslations({ en: {}, es: {}, pt: {} });
