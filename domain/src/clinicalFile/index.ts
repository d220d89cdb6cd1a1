import type { MeasurementFieldErrorReason } from './measurementValues';
import type {
  ArchivePlanRequest,
  SaveMeasurementRequest,
  SavePlanRequest,
  SaveTestResultRequest,
  UpdateHistorySectionRequest,
  VoidMeasurementRequest,
  VoidTestResultRequest,
} from './requests';

export * from './decimals';
export * from './hasAllergies';
export * from './measurementRows';
export * from './measurementValues';
export * from './referenceRange';
export * from './requests';
export * from './textRevisions';

export interface ClinicalFileCallables {
  updateHistorySection(request: UpdateHistorySectionRequest): void;
  saveMeasurement(request: SaveMeasurementRequest): void;
  voidMeasurement(request: VoidMeasurementRequest): void;
  saveTestResult(request: SaveTestResultRequest): void;
  voidTestResult(request: VoidTestResultRequest): void;
  savePlan(request: SavePlanRequest): void;
  archivePlan(request: ArchivePlanRequest): void;
}

export type ClinicalFileErrorReason =
  | MeasurementFieldErrorReason
  | 'measurement_empty'
  | 'record_voided'
  | 'test_empty'
  | 'test_value_ambiguous'
  | 'too_many_test_values';
