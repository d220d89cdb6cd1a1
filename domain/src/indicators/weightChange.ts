import { TZDate } from '@date-fns/tz';
import { subMonths } from 'date-fns/subMonths';
import { roundDecimal } from '../clinicalFile/decimals';
import { listMeasurementPoints, type MeasurementPoint } from '../clinicalFile/measurementRows';
import type { Measurement } from '../records/measurement';
import { addCalendarDays, getCalendarDate, getDateRange, getDayRange } from '../time';

const GLIM_CRITERIA = [
  { monthCount: 6, thresholdPct: 5 },
  { monthCount: 12, thresholdPct: 10 },
];
const PLAUSIBILITY_DAY_COUNT = 60;
const PLAUSIBILITY_THRESHOLD_PCT = 10;

export interface WeightLossIndicator {
  lossPct: number;
  weight: MeasurementPoint;
  highestWeight: MeasurementPoint;
}

/** Returns the percentage, to one decimal, by which `weightKg` is below `referenceKg`. A gain is negative. */
function calculateLossPct(weightKg: number, referenceKg: number): number {
  // Subtracting close values amplifies their representation error, so the difference is rounded first.
  const lossKg = roundDecimal(referenceKg - weightKg, 6);
  return roundDecimal((100 * lossKg) / referenceKg, 1);
}

/** Returns the loss that meets the first GLIM weight criterion, or null. Each period ends at the latest weight. */
export function findWeightLoss(measurements: readonly Measurement[], timeZone: string): WeightLossIndicator | null {
  const weights = listMeasurementPoints(measurements, 'weightKg');
  const weight = weights[weights.length - 1];
  if (!weight) return null;

  for (const { monthCount, thresholdPct } of GLIM_CRITERIA) {
    const earlierInstant = subMonths(new TZDate(weight.takenAt, timeZone), monthCount).getTime();
    const periodStart = getDayRange(getCalendarDate(earlierInstant, timeZone), timeZone).start;
    const highestWeight = weights
      .filter(({ takenAt }) => takenAt >= periodStart)
      .reduce((highest, point) => (point.value >= highest.value ? point : highest));
    const lossPct = calculateLossPct(weight.value, highestWeight.value);
    if (lossPct > thresholdPct) return { lossPct, weight, highestWeight };
  }
  return null;
}

/**
 * Returns the latest weight within 60 days of `entry` from which `entry.weightKg` differs by more than 10%, or null.
 * Later weights count too, because `entry` may be backdated. The stored measurement with `entry.id` is ignored.
 */
export function findConflictingWeight(
  entry: Pick<Measurement, 'id' | 'takenAt' | 'weightKg'>,
  measurements: readonly Measurement[],
  timeZone: string,
): MeasurementPoint | null {
  const { weightKg } = entry;
  if (weightKg === null) return null;

  const date = getCalendarDate(entry.takenAt, timeZone);
  const period = getDateRange(
    addCalendarDays(date, -PLAUSIBILITY_DAY_COUNT),
    addCalendarDays(date, PLAUSIBILITY_DAY_COUNT),
    timeZone,
  );
  const recentMeasurements = measurements.filter(
    ({ id, takenAt }) => id !== entry.id && takenAt >= period.start && takenAt < period.end,
  );
  const conflictingWeights = listMeasurementPoints(recentMeasurements, 'weightKg').filter(
    ({ value }) => Math.abs(calculateLossPct(weightKg, value)) > PLAUSIBILITY_THRESHOLD_PCT,
  );
  return conflictingWeights.pop() ?? null;
}
