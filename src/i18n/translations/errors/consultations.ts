import type { ConsultationsErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const consultationsErrors = defineTranslations<Record<ConsultationsErrorReason, string>>({
  en: {},
  es: {},
  pt: {},
});
