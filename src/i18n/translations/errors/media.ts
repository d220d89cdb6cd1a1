import type { MediaErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const mediaErrors = defineTranslations<Record<MediaErrorReason, string>>({ en: {}, es: {}, pt: {} });
