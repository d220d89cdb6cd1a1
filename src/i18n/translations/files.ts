import { defineTranslations } from '../defineTranslations';

// SKELETON
export const files = defineTranslations({ en: {}, es: {}, pt: {} });
