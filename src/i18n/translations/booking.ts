import { defineTranslations } from '../defineTranslations';

// SKELETON
export const booking = defineTranslations({ en: {}, es: {}, pt: {} });
