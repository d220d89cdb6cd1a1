import { findConflictingWeight, type Instant } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useMeasurements } from '../../hooks/useMeasurements';
import { useMeasurementFormatters } from '../../hooks/formatters/useMeasurementFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useConfirmation } from '../ConfirmationProvider';

interface WeightEntry {
  weightKg: number | null;
  /** The default is the current time. */
  takenAt?: Instant;
  /** The stored measurement that the entry replaces. */
  measurementId?: string;
}

/**
 * Returns a function that asks "Is this right?" when a weight is more than 10% from a recent one. It resolves to
 * false only when the user declines.
 */
export function useWeightConfirmation(patientId: string): (entry: WeightEntry) => Promise<boolean> {
  const { t } = useTranslation('measurements');
  const { clock } = useDependencies();
  const { timezone } = usePractice().practice;
  const { formatDate } = useFormatters();
  const { formatValue } = useMeasurementFormatters();
  const requestConfirmation = useConfirmation();
  const measurements = useMeasurements(patientId).data ?? [];

  return async function confirmWeight({ weightKg, takenAt = clock.getNow(), measurementId = '' }) {
    const conflictingWeight = findConflictingWeight({ id: measurementId, takenAt, weightKg }, measurements, timezone);
    if (weightKg === null || !conflictingWeight) return true;

    const weight = formatValue('weightKg', weightKg);
    const previousWeight = formatValue('weightKg', conflictingWeight.value);
    return requestConfirmation({
      title: t('weightConfirmation.title'),
      message: t('weightConfirmation.message', { weight, previousWeight, date: formatDate(conflictingWeight.takenAt) }),
      confirmLabel: t('weightConfirmation.confirm', { weight }),
      cancelLabel: t('weightConfirmation.cancel'),
    });
  };
}
