import { defineTranslations } from '../defineTranslations';

// SKELETON
export const visitSummary = defineTranslations({ en: {}, es: {}, pt: {} });
