import { defineTranslations } from '../defineTranslations';

// SKELETON
export const plans = defineTranslations({ en: {}, es: {}, pt: {} });
