import { mixed, object, type InferType } from 'yup';
import { requiredNumber, requiredText, textOrEmpty } from './recordFields';

export const formResponseSchema = object({
  id: requiredText,
  patientId: requiredText,
  formTitle: textOrEmpty,
  /** Any JSON value. */
  answers: mixed().nullable().default(null),
  submittedAt: requiredNumber,
});
export type FormResponse = InferType<typeof formResponseSchema>;
