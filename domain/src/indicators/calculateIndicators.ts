import { roundDecimal } from '../clinicalFile/decimals';
import { listMeasurementRows, type MeasurementPoint, type MeasurementRow } from '../clinicalFile/measurementRows';
import type { Measurement } from '../records/measurement';
import type { Patient } from '../records/patient';
import { calculateAge, getCalendarDate, type CalendarDate, type Instant } from '../time';
import { classifyBmi, classifyWaistToHeight, type BmiClass, type WaistToHeightClass } from './classifications';
import { calculateRestingEnergy } from './energy';
import { findWeightLoss, type WeightLossIndicator } from './weightChange';

const MIN_ADULT_AGE = 20;
/** A height taken before this age is not a valid input to an adult class or formula. */
const MIN_ADULT_HEIGHT_AGE = 18;
const MIN_RESTING_ENERGY_AGE = 19;
const MAX_RESTING_ENERGY_AGE = 78;
const WAIST_TO_HEIGHT_BMI_LIMIT = 35;

export interface IndicatorInputs {
  patient: Pick<Patient, 'birthDate' | 'sex'>;
  measurements: readonly Measurement[];
  pregnant: boolean;
  timeZone: string;
  today: CalendarDate;
}

export interface BmiIndicator {
  value: number;
  /** Null unless both `weight` and `height` were taken in adulthood. */
  classification: BmiClass | null;
  weight: MeasurementPoint;
  height: MeasurementPoint;
}

export interface WaistToHeightIndicator {
  value: number;
  classification: WaistToHeightClass | null;
  waist: MeasurementPoint;
  height: MeasurementPoint;
}

export interface RestingEnergyIndicator {
  kcalPerDay: number;
  /** The age on `IndicatorInputs.today`. */
  age: number;
  weight: MeasurementPoint;
  height: MeasurementPoint;
}

export interface BodyCompositionIndicator {
  fatMassKg: number;
  fatFreeMassKg: number;
  bodyFatPct: number;
  weight: MeasurementPoint;
}

/** An indicator is null when it does not apply or one of its inputs is missing. */
export interface Indicators {
  bmi: BmiIndicator | null;
  waistToHeight: WaistToHeightIndicator | null;
  weightLoss: WeightLossIndicator | null;
  restingEnergy: RestingEnergyIndicator | null;
  bodyComposition: BodyCompositionIndicator | null;
}

/** False when the birth date is unknown. */
function hasReachedAge({ patient, timeZone }: IndicatorInputs, age: number, instant: Instant): boolean {
  return patient.birthDate !== null && calculateAge(patient.birthDate, getCalendarDate(instant, timeZone)) >= age;
}

function isAdultHeight(inputs: IndicatorInputs, height: MeasurementPoint): boolean {
  return hasReachedAge(inputs, MIN_ADULT_HEIGHT_AGE, height.takenAt);
}

function getBmiIndicator(rows: MeasurementRow[], inputs: IndicatorInputs): BmiIndicator | null {
  const row = rows.find(({ weightKg }) => weightKg !== null);
  if (!row?.weightKg || !row.bmi || !row.effectiveHeight) return null;
  const hasAdultInputs =
    hasReachedAge(inputs, MIN_ADULT_AGE, row.takenAt) && isAdultHeight(inputs, row.effectiveHeight);
  return {
    value: row.bmi,
    classification: hasAdultInputs ? classifyBmi(row.bmi) : null,
    weight: { value: row.weightKg, takenAt: row.takenAt },
    height: row.effectiveHeight,
  };
}

/** Requires a BMI under the limit both at the latest weight and when the waist was measured. */
function getWaistToHeightIndicator(
  rows: MeasurementRow[],
  latestBmi: number,
  inputs: IndicatorInputs,
): WaistToHeightIndicator | null {
  const row = rows.find(({ waistCm }) => waistCm !== null);
  if (!row?.waistCm || !row.effectiveHeight || !hasReachedAge(inputs, MIN_ADULT_AGE, row.takenAt)) return null;
  if (!isAdultHeight(inputs, row.effectiveHeight)) return null;
  const bmiAtWaist = rows.find(({ bmi, takenAt }) => bmi !== null && takenAt <= row.takenAt)?.bmi ?? latestBmi;
  if (Math.max(latestBmi, bmiAtWaist) >= WAIST_TO_HEIGHT_BMI_LIMIT) return null;

  const value = roundDecimal(row.waistCm / row.effectiveHeight.value, 2);
  const waist = { value: row.waistCm, takenAt: row.takenAt };
  return { value, classification: classifyWaistToHeight(value), waist, height: row.effectiveHeight };
}

function getWeightLossIndicator(rows: MeasurementRow[], inputs: IndicatorInputs): WeightLossIndicator | null {
  const weightLoss = findWeightLoss(rows, inputs.timeZone);
  return weightLoss && hasReachedAge(inputs, MIN_ADULT_AGE, weightLoss.weight.takenAt) ? weightLoss : null;
}

/** A weight taken before the minimum age is not a valid input, whatever the age today. */
function getRestingEnergyIndicator(
  { weight, height }: BmiIndicator,
  inputs: IndicatorInputs,
): RestingEnergyIndicator | null {
  const { birthDate, sex } = inputs.patient;
  if (birthDate === null || (sex !== 'female' && sex !== 'male') || !isAdultHeight(inputs, height)) return null;
  const age = calculateAge(birthDate, inputs.today);
  if (age > MAX_RESTING_ENERGY_AGE || !hasReachedAge(inputs, MIN_RESTING_ENERGY_AGE, weight.takenAt)) return null;
  return { kcalPerDay: calculateRestingEnergy(weight.value, height.value, age, sex), age, weight, height };
}

function getBodyCompositionIndicator(rows: MeasurementRow[]): BodyCompositionIndicator | null {
  const row = rows.find(({ weightKg, bodyFatPct }) => weightKg !== null && bodyFatPct !== null);
  if (!row?.weightKg || !row.bodyFatPct) return null;
  const fatMassKg = roundDecimal((row.weightKg * row.bodyFatPct) / 100, 1);
  return {
    fatMassKg,
    // Derived from the rounded fat mass, so that the two displayed masses add up to the weight.
    fatFreeMassKg: roundDecimal(row.weightKg - fatMassKg, 1),
    bodyFatPct: row.bodyFatPct,
    weight: { value: row.weightKg, takenAt: row.takenAt },
  };
}

/** Calculates each indicator from the latest non-voided measurement that has its inputs. */
export function calculateIndicators(inputs: IndicatorInputs): Indicators {
  // No indicator applies during pregnancy.
  const rows = inputs.pregnant ? [] : listMeasurementRows(inputs.measurements);
  const bmi = getBmiIndicator(rows, inputs);
  return {
    bmi,
    waistToHeight: bmi && getWaistToHeightIndicator(rows, bmi.value, inputs),
    weightLoss: getWeightLossIndicator(rows, inputs),
    restingEnergy: bmi && getRestingEnergyIndicator(bmi, inputs),
    bodyComposition: getBodyCompositionIndicator(rows),
  };
}
