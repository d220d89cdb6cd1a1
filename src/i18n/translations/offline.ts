import { defineTranslations } from '../defineTranslations';

// SKELETON
export const offline = defineTranslations({ en: {}, es: {}, pt: {} });
