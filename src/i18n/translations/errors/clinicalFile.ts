import type { ClinicalFileErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const clinicalFileErrors = defineTranslations<Record<ClinicalFileErrorReason, string>>({
  en: {},
  es: {},
  pt: {},
});
