import { object, type InferType } from 'yup';
import { numberOrNull, requiredNumber, requiredText, textOrEmpty, textOrNull } from './recordFields';

export const PAYMENT_STATES = ['approved', 'pending', 'rejected', 'refunded'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const paymentSchema = object({
  id: requiredText,
  practiceId: requiredText,
  patientId: requiredText,
  appointmentId: textOrNull,
  amount: requiredNumber,
  currency: requiredText.matches(/^[A-Z]{3}$/),
  state: requiredText.oneOf(PAYMENT_STATES),
  method: textOrEmpty,
  externalRef: textOrEmpty,
  paidAt: numberOrNull,
  /** Derived from the patient's document. */
  patientName: textOrEmpty,
  /** Derived: `paidAt`, or the document's creation time while unpaid. */
  effectiveAt: numberOrNull,
});
export type Payment = InferType<typeof paymentSchema>;
