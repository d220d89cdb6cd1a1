import { mapMeasurementFields, type DraftField } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { MEASUREMENT_UNITS } from '../../hooks/formatters/useMeasurementFormatters';

/** Returns the label of each draft field. A measurement's label includes its unit. */
export function useFieldLabels(): Record<DraftField, string> {
  const { t } = useTranslation(['consultation', 'measurements']);
  return {
    ...t('fields', { returnObjects: true }),
    ...mapMeasurementFields((field) => `${t(`measurements:fields.${field}`)} (${MEASUREMENT_UNITS[field]})`),
  };
}
