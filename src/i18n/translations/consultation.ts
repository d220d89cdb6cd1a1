import { defineTranslations } from '../defineTranslations';

// SKELETON
export const consultation = defineTranslations({ en: {}, es: {}, pt: {} });
