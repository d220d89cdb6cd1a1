import type { SignInErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const signInErrors = defineTranslations<Record<SignInErrorReason, string>>({ en: {}, es: {}, pt: {} });
