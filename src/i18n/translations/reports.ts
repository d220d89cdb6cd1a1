import { defineTranslations } from '../defineTranslations';

// SKELETON
export const reports = defineTranslations({ en: {}, es: {}, pt: {} });
