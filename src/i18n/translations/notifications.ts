import { defineTranslations } from '../defineTranslations';

// SKELETON
export const notifications = defineTranslations({ en: {}, es: {}, pt: {} });
