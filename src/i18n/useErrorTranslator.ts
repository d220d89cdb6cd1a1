import { AppError, getErrorReason, LIMITS, type ErrorReason } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Returns a function that gives the user's message for a thrown error or for a reason such as a validation message. */
export function useErrorTranslator(): (errorOrReason: unknown) => string {
  const { t } = useTranslation('errors');
  const { formatTime } = useFormatters();

  return useCallback(
    (errorOrReason) => {
      const reason = typeof errorOrReason === 'string' ? (errorOrReason as ErrorReason) : getErrorReason(errorOrReason);
      const details = errorOrReason instanceof AppError ? errorOrReason.details : {};
      // A server that is newer than the app may send a reason that has no translation.
      return t([reason, 'invalid_request'], { ...LIMITS, ...details, formatTime });
    },
    [t, formatTime],
  );
}
