import type { ChatErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const chatErrors = defineTranslations<Record<ChatErrorReason, string>>({ en: {}, es: {}, pt: {} });
