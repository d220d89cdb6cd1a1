export * from './calculateIndicators';
export { ACTIVITY_FACTORS, ACTIVITY_LEVELS, calculateDailyEnergy, type ActivityLevel } from './energy';
export { findConflictingWeight, type WeightLossIndicator } from './weightChange';
