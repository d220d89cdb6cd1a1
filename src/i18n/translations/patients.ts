import { defineTranslations } from '../defineTranslations';

// SKELETON
export const patients = defineTranslations({ en: {}, es: {}, pt: {} });
