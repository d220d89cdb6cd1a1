import type { ScheduleErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const scheduleErrors = defineTranslations<Record<ScheduleErrorReason, string>>({ en: {}, es: {}, pt: {} });
