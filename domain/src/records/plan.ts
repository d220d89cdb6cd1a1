import { object, type InferType } from 'yup';
import { requiredDate, requiredText, textOrEmpty } from './recordFields';

export const planSchema = object({
  id: requiredText,
  patientId: requiredText,
  title: textOrEmpty,
  goals: textOrEmpty,
  content: textOrEmpty,
  startDate: requiredDate,
  state: requiredText.oneOf(['active', 'archived'] as const),
});
export type Plan = InferType<typeof planSchema>;
