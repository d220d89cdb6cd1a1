export type BmiClass = 'underweight' | 'normal' | 'overweight' | 'obesity1' | 'obesity2' | 'obesity3';
export type WaistToHeightClass = 'healthy' | 'increased' | 'high';

/** Returns the WHO adult class. `bmi` is already rounded to one decimal. */
export function classifyBmi(bmi: number): BmiClass {
  if (bmi < 18.5) return 'underweight';
  if (bmi < 25) return 'normal';
  if (bmi < 30) return 'overweight';
  if (bmi < 35) return 'obesity1';
  return bmi < 40 ? 'obesity2' : 'obesity3';
}

/** Returns the NICE NG246 class, or null below 0.40. `ratio` is already rounded to two decimals. */
export function classifyWaistToHeight(ratio: number): WaistToHeightClass | null {
  if (ratio < 0.4) return null;
  if (ratio < 0.5) return 'healthy';
  return ratio < 0.6 ? 'increased' : 'high';
}
