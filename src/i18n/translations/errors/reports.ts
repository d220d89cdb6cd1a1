import type { ReportsErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const reportsErrors = defineTranslations<Record<ReportsErrorReason, string>>({ en: {}, es: {}, pt: {} });
