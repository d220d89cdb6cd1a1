import { defineTranslations } from '../defineTranslations';

// SKELETON
export const tests = defineTranslations({ en: {}, es: {}, pt: {} });
