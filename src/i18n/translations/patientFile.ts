import { defineTranslations } from '../defineTranslations';

// SKELETON
export const patientFile = defineTranslations({ en: {}, es: {}, pt: {} });
