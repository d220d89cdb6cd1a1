import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { AdminConnection } from '../backend/connectAdmin';
import { MAIN_PRACTICE } from '../seed/seedPractices';

/** Writes a seeded patient's approved payment, as the payment connection does. */
export async function simulatePayment({ firestore }: AdminConnection): Promise<string> {
  const payment = {
    practiceId: MAIN_PRACTICE.id,
    patientId: 'joao-simoes',
    appointmentId: null,
    amount: 45,
    currency: MAIN_PRACTICE.currency,
    state: 'approved',
    method: 'Card',
    externalRef: `PAY-${randomInt(30_000, 100_000)}`,
    paidAt: FieldValue.serverTimestamp(),
  };
  await firestore.collection('payments').add(payment);
  return `João Simões paid ${payment.amount} ${payment.currency} (${payment.externalRef})`;
}
