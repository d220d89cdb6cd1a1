export * from './calculateIndicators';
export type { BmiClass, WaistToHeightClass } from './classifications';
export { ACTIVITY_FACTORS, ACTIVITY_LEVELS, calculateDailyEnergy, type ActivityLevel } from './energy';
export { findConflictingWeight, type WeightLossIndicator } from './weightChange';
