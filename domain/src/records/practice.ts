import { object, type InferType } from 'yup';
import { defineMapField, flagOrFalse, requiredText, textList, textOrEmpty } from './recordFields';

export const practiceSchema = object({
  id: requiredText,
  name: textOrEmpty,
  timezone: requiredText,
  currency: requiredText,
  calendarConnected: flagOrFalse,
  paymentsConnected: flagOrFalse,
  /** Derived: every currency that occurs in the practice's payments. */
  paymentCurrencies: textList,
  /** Derived: display name by user id, for members whose membership was deleted. */
  formerMemberNames: defineMapField<string>(),
});
export type Practice = InferType<typeof practiceSchema>;
