import { object, type InferType } from 'yup';
import { flagOrFalse, numberOrNull, requiredNumber, requiredText, textOrNull } from './recordFields';

export const MEASUREMENT_FIELDS = ['weightKg', 'heightCm', 'waistCm', 'bodyFatPct'] as const;
export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];
export type MeasurementValues = Record<MeasurementField, number | null>;

export const measurementSchema = object({
  id: requiredText,
  patientId: requiredText,
  takenAt: requiredNumber,
  weightKg: numberOrNull,
  heightCm: numberOrNull,
  waistCm: numberOrNull,
  bodyFatPct: numberOrNull,
  consultationId: textOrNull,
  /** True when entered in error: the record stays stored and is excluded from lists and charts. */
  voided: flagOrFalse,
});
export type Measurement = InferType<typeof measurementSchema>;
