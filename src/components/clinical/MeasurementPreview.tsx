import { listMeasurementRows, parseMeasurementInputs, type Instant, type MeasurementInputs } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useMeasurements } from '../../hooks/useMeasurements';
import { useMeasurementFormatters } from '../../hooks/formatters/useMeasurementFormatters';
import { useShortDateFormatter } from '../../hooks/formatters/useShortDateFormatter';
import { AppText } from '../AppText';

export interface MeasurementEntryProps {
  patientId: string;
  /** The default is the current time. */
  takenAt?: Instant;
  /** The stored measurement that the typed values replace. */
  measurementId?: string;
}

/** The BMI and the weight change that saving `inputs` would produce. */
export function MeasurementPreview({
  inputs,
  patientId,
  takenAt,
  measurementId = 'unsaved',
}: MeasurementEntryProps & { inputs: MeasurementInputs }) {
  const { t } = useTranslation('measurements');
  const { clock } = useDependencies();
  const { formatValue, formatDifference, describeBorrowedHeight } = useMeasurementFormatters();
  const formatShortDate = useShortDateFormatter();
  const measurements = useMeasurements(patientId).data ?? [];

  const { values, errors } = parseMeasurementInputs(inputs);
  const row = listMeasurementRows([
    ...measurements.filter(({ id }) => id !== measurementId),
    {
      ...values,
      id: measurementId,
      patientId,
      takenAt: takenAt ?? clock.getNow(),
      consultationId: null,
      voided: false,
    },
  ]).find(({ id }) => id === measurementId);

  if (!row?.weightKg) return <AppText variant="secondary">{t('bmiNeedsWeight')}</AppText>;

  // An invalid height must not fall back to the height of an earlier entry.
  const bmi = errors.heightCm ? null : row.bmi;
  const borrowedHeight = bmi ? describeBorrowedHeight(row) : undefined;
  const weightChange = row.changes.weightKg;
  const parts = [
    bmi ? t('bmiValue', { value: formatValue('bmi', bmi) }) : t('bmiNeedsHeight'),
    weightChange &&
      t('changeSince', {
        change: formatDifference('weightKg', weightChange.difference),
        date: formatShortDate(weightChange.previousTakenAt),
      }),
  ];
  return (
    <View>
      <AppText variant="secondary">{parts.filter(Boolean).join(' · ')}</AppText>
      {borrowedHeight !== undefined && <AppText variant="caption">{borrowedHeight}</AppText>}
    </View>
  );
}
