import { array, object, type InferType } from 'yup';
import { flagOrFalse, numberOrNull, requiredNumber, requiredText, textOrNull } from './recordFields';

export const MEASUREMENT_FIELDS = ['weightKg', 'heightCm', 'waistCm', 'bodyFatPct'] as const;
export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];
export type MeasurementValues = Record<MeasurementField, number | null>;

/** A stored zero means that the value was not measured; as a height it would make the BMI infinite. */
const positiveNumberOrNull = numberOrNull.transform((value: number | null) => (value && value > 0 ? value : null));

export const measurementSchema = object({
  id: requiredText,
  patientId: requiredText,
  takenAt: requiredNumber,
  weightKg: positiveNumberOrNull,
  heightCm: positiveNumberOrNull,
  waistCm: positiveNumberOrNull,
  bodyFatPct: positiveNumberOrNull,
  consultationId: textOrNull,
  /** True when entered in error: the record stays stored and is excluded from lists and charts. */
  voided: flagOrFalse,
});
export type Measurement = InferType<typeof measurementSchema>;

/** A derived copy of all of one patient's measurements. Its document id is the patient's id. */
export const measurementSeriesSchema = object({ measurements: array(measurementSchema).required() });
