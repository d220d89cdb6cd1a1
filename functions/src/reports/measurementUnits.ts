import type { MeasurementRowField } from '@sorrel/domain';

export const MEASUREMENT_UNITS: Record<MeasurementRowField, string> = {
  weightKg: 'kg',
  heightCm: 'cm',
  bmi: '',
  waistCm: 'cm',
  bodyFatPct: '%',
};
