import { defineTranslations } from '../defineTranslations';

// SKELETON
export const payments = defineTranslations({ en: {}, es: {}, pt: {} });
