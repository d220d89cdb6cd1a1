import { defineTranslations } from '../defineTranslations';

// SKELETON
export const history = defineTranslations({ en: {}, es: {}, pt: {} });
