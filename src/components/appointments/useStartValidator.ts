import { toInstant, type Instant } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useConfirmation } from '../ConfirmationProvider';
import type { WallClockStart } from './StartTimeFields';

/**
 * Returns a function that converts a chosen start to the instant to save. It resolves to null when a clock change
 * skips that time, or when the time has passed and the user declines to use it.
 */
export function useStartValidator(): (start: WallClockStart) => Promise<Instant | null> {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useFormatters();
  const { clock } = useDependencies();
  const { timezone } = usePractice().practice;
  const requestConfirmation = useConfirmation();

  return async function validateStart({ date, time }) {
    const start = toInstant(date, time, timezone);
    if (start === null || start >= clock.getNow()) return start;

    const isConfirmed = await requestConfirmation({
      title: t('pastStart.title'),
      message: t('pastStart.message', { dateTime: formatDateTime(start, 'weekdayDate') }),
      confirmLabel: t('pastStart.confirm'),
      cancelLabel: t('pastStart.cancel'),
    });
    return isConfirmed ? start : null;
  };
}
