import { array, boolean, object, string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { HISTORY_SECTIONS } from '../records/medicalHistory';
import {
  calendarDateField,
  clinicalTextField,
  idField,
  instantField,
  nameField,
  revisionField,
  toMessage,
} from '../requestFields';
import { measurementValuesSchema } from './measurementValues';
import { getReferenceRangeStatus } from './referenceRange';

const MAX_TEST_VALUE_COUNT = 100;

export const updateHistorySectionRequestSchema = object({
  patientId: idField,
  edit: object({
    section: string().required().oneOf(HISTORY_SECTIONS),
    text: clinicalTextField,
    /** The `revision` that `getHistorySection` returned when editing began. */
    baseRevision: revisionField,
  })
    .optional()
    .default(undefined),
  pregnant: boolean(),
}).test('has-change', toMessage('invalid_request'), ({ edit, pregnant }) => (edit ?? pregnant) !== undefined);
export type UpdateHistorySectionRequest = InferType<typeof updateHistorySectionRequestSchema>;

export const saveMeasurementRequestSchema = object({
  measurementId: idField,
  patientId: idField,
  takenAt: instantField,
  values: measurementValuesSchema,
});
export type SaveMeasurementRequest = InferType<typeof saveMeasurementRequestSchema>;

export const voidMeasurementRequestSchema = object({ measurementId: idField });
export type VoidMeasurementRequest = InferType<typeof voidMeasurementRequestSchema>;

const optionalLabelField = string().trim().max(LIMITS.nameLength, toMessage('name_too_long')).default('');

const testValueSchema = object({
  name: nameField,
  value: nameField.test(
    'unambiguous',
    toMessage('test_value_ambiguous'),
    (value, { parent }) =>
      getReferenceRangeStatus({ value: value ?? '', referenceRange: parent.referenceRange ?? '' }) !== 'ambiguous',
  ),
  unit: optionalLabelField,
  referenceRange: optionalLabelField,
});

export const testResultFormSchema = object({
  name: nameField,
  takenOn: calendarDateField,
  values: array(testValueSchema).max(MAX_TEST_VALUE_COUNT, toMessage('too_many_test_values')).required(),
});

export const saveTestResultRequestSchema = testResultFormSchema
  .shape({ testId: idField, patientId: idField, fileKey: idField.nullable().default(null) })
  .test('has-content', toMessage('test_empty'), ({ values, fileKey }) => Boolean(fileKey ?? values?.length));
export type SaveTestResultRequest = InferType<typeof saveTestResultRequestSchema>;

export const voidTestResultRequestSchema = object({ testId: idField });
export type VoidTestResultRequest = InferType<typeof voidTestResultRequestSchema>;

export const planFormSchema = object({
  title: nameField,
  goals: clinicalTextField,
  content: clinicalTextField,
  startDate: calendarDateField,
});

export const savePlanRequestSchema = planFormSchema.shape({
  planId: idField,
  patientId: idField,
  /** The result of `getPlanRevision` when editing began, or 0 for a new plan. */
  baseRevision: revisionField,
});
export type SavePlanRequest = InferType<typeof savePlanRequestSchema>;

export const archivePlanRequestSchema = object({ planId: idField });
export type ArchivePlanRequest = InferType<typeof archivePlanRequestSchema>;
