import type { PatientsErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const patientsErrors = defineTranslations<Record<PatientsErrorReason, string>>({ en: {}, es: {}, pt: {} });
