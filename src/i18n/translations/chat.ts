import { defineTranslations } from '../defineTranslations';

// SKELETON
export const chat = defineTranslations({ en: {}, es: {}, pt: {} });
