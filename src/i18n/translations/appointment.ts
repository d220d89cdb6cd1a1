import { defineTranslations } from '../defineTranslations';

// SKELETON
export const appointment = defineTranslations({ en: {}, es: {}, pt: {} });
