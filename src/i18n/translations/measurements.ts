import { defineTranslations } from '../defineTranslations';

// SKELETON
export const measurements = defineTranslations({ en: {}, es: {}, pt: {} });
