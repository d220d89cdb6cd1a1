import { mixed, object, type InferType } from 'yup';
import { flagOrFalse, requiredDate, requiredText, textOrEmpty, textOrNull } from './recordFields';

export const testResultSchema = object({
  id: requiredText,
  patientId: requiredText,
  name: textOrEmpty,
  takenOn: requiredDate,
  values: mixed().nullable().default(null),
  fileKey: textOrNull,
  /** True when entered in error: the record stays stored and is excluded from lists. */
  voided: flagOrFalse,
});
export type TestResult = InferType<typeof testResultSchema>;
