import { defineTranslations } from '../defineTranslations';

// SKELETON
export const signIn = defineTranslations({ en: {}, es: {}, pt: {} });
