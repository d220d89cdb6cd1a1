import type { MeasurementRow, MeasurementRowField } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

export const MEASUREMENT_UNITS = { weightKg: 'kg', heightCm: 'cm', waistCm: 'cm', bodyFatPct: '%' };

/** An infant's weight is recorded to the gram. */
const MAX_FRACTION_DIGIT_COUNT = 3;
const NO_BREAK_SPACE = '\u00A0';

export function useMeasurementFormatters() {
  const { t } = useTranslation('measurements');
  const { formatDecimal, formatDate } = useFormatters();

  /** Returns `value` with the unit of `field`. A BMI has no unit and always one decimal. */
  function formatValue(field: MeasurementRowField, value: number): string {
    if (field === 'bmi') return formatDecimal(value, { minimumFractionDigits: 1 });
    const numberText = formatDecimal(value, { maximumFractionDigits: MAX_FRACTION_DIGIT_COUNT });
    return numberText + NO_BREAK_SPACE + MEASUREMENT_UNITS[field];
  }

  function formatDifference(field: MeasurementRowField, difference: number): string {
    if (difference === 0) return t('noChange');
    // Hermes on iOS ignores the `signDisplay` option of `Intl.NumberFormat`.
    return (difference > 0 ? '+' : '−') + formatValue(field, Math.abs(difference));
  }

  /** Returns undefined unless the BMI of the row uses the height of another entry. */
  function describeBorrowedHeight({ bmi, heightCm, effectiveHeight }: MeasurementRow): string | undefined {
    if (bmi === null || heightCm !== null || !effectiveHeight) return undefined;
    const { value, takenAt } = effectiveHeight;
    return t('borrowedHeight', { value: formatValue('heightCm', value), date: formatDate(takenAt) });
  }

  return { formatValue, formatDifference, describeBorrowedHeight };
}
