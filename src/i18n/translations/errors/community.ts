import type { CommunityErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const communityErrors = defineTranslations<Record<CommunityErrorReason, string>>({ en: {}, es: {}, pt: {} });
