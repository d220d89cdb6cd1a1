import { defineTranslations } from '../defineTranslations';

// SKELETON
export const appLock = defineTranslations({ en: {}, es: {}, pt: {} });
