import { defineTranslations } from '../defineTranslations';

// SKELETON
export const forms = defineTranslations({ en: {}, es: {}, pt: {} });
