import type { MeasurementFieldErrorReason } from './measurementValues';

export * from './decimals';
export * from './measurementRows';
export * from './measurementValues';

export type ClinicalFileCallables = Record<never, never>;
export type ClinicalFileErrorReason = MeasurementFieldErrorReason | 'measurement_empty';
