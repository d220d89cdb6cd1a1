import { MEASUREMENT_FIELDS, type Measurement, type MeasurementField } from '../records/measurement';
import type { Instant } from '../time';
import { roundDecimal } from './decimals';

const CHANGE_FRACTION_DIGIT_COUNT = 3;
const ROW_FIELDS = [...MEASUREMENT_FIELDS, 'bmi'] as const;

export type MeasurementRowField = (typeof ROW_FIELDS)[number];

/** One field's value, and the time of the measurement that recorded it. */
export interface MeasurementPoint {
  value: number;
  takenAt: Instant;
}

export interface MeasurementChange {
  difference: number;
  previousTakenAt: Instant;
}

export interface MeasurementRow extends Measurement {
  /** Null when this entry has no weight or the patient has no height. */
  bmi: number | null;
  /** The latest height as of this entry or, if there is none, the first one after it. */
  effectiveHeight: MeasurementPoint | null;
  /** By field, the change from the previous entry that has that field. */
  changes: Partial<Record<MeasurementRowField, MeasurementChange>>;
}

/** Returns the non-voided `measurements`, oldest first. The id orders entries with an equal `takenAt`. */
function sortMeasurements(measurements: readonly Measurement[]): Measurement[] {
  return measurements
    .filter((measurement) => !measurement.voided)
    .sort((first, second) => first.takenAt - second.takenAt || (first.id < second.id ? -1 : 1));
}

/** Returns the non-voided values of `field`, oldest first. */
export function listMeasurementPoints(
  measurements: readonly Measurement[],
  field: MeasurementField,
): MeasurementPoint[] {
  return sortMeasurements(measurements).flatMap(({ [field]: value, takenAt }) =>
    value === null ? [] : [{ value, takenAt }],
  );
}

/** Returns the body mass index in kg/m², rounded to one decimal. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundDecimal(weightKg / (heightCm / 100) ** 2, 1);
}

/** Returns one patient's non-voided `measurements` with their derived values, newest first. */
export function listMeasurementRows(measurements: readonly Measurement[]): MeasurementRow[] {
  const rows: MeasurementRow[] = [];
  const previousPoints: Partial<Record<MeasurementRowField, MeasurementPoint>> = {};
  let effectiveHeight = listMeasurementPoints(measurements, 'heightCm')[0] ?? null;

  for (const measurement of sortMeasurements(measurements)) {
    const { weightKg, heightCm, takenAt } = measurement;
    if (heightCm !== null) effectiveHeight = { value: heightCm, takenAt };
    const bmi = weightKg !== null && effectiveHeight ? calculateBmi(weightKg, effectiveHeight.value) : null;
    const row: MeasurementRow = { ...measurement, bmi, effectiveHeight, changes: {} };

    for (const field of ROW_FIELDS) {
      const value = row[field];
      if (value === null) continue;
      const previousPoint = previousPoints[field];
      if (previousPoint) {
        const difference = roundDecimal(value - previousPoint.value, CHANGE_FRACTION_DIGIT_COUNT);
        row.changes[field] = { difference, previousTakenAt: previousPoint.takenAt };
      }
      previousPoints[field] = { value, takenAt };
    }
    rows.push(row);
  }
  return rows.reverse();
}
