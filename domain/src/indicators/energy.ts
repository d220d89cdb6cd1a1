import { roundDecimal } from '../clinicalFile/decimals';

const SEX_OFFSETS_KCAL = { male: 5, female: -161 };

export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'active', 'veryActive'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  veryActive: 1.9,
};

/** Returns resting energy in whole kcal per day by the Mifflin-St Jeor equation. */
export function calculateRestingEnergy(
  weightKg: number,
  heightCm: number,
  age: number,
  sex: 'female' | 'male',
): number {
  return roundDecimal(10 * weightKg + 6.25 * heightCm - 5 * age + SEX_OFFSETS_KCAL[sex], 0);
}

/** Returns total energy in whole kcal per day. */
export function calculateDailyEnergy(restingKcalPerDay: number, activityLevel: ActivityLevel): number {
  return roundDecimal(restingKcalPerDay * ACTIVITY_FACTORS[activityLevel], 0);
}
