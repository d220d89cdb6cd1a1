import { defineTranslations } from '../defineTranslations';

// SKELETON
export const indicators = defineTranslations({ en: {}, es: {}, pt: {} });
