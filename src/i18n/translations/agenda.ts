import { defineTranslations } from '../defineTranslations';

// SKELETON
export const agenda = defineTranslations({ en: {}, es: {}, pt: {} });
