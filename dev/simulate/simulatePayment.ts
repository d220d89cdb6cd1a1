import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { AdminConnection } from '../backend/connectAdmin';

/** Writes a seeded patient's approved payment, as the payment connection does. */
export async function simulatePayment({ firestore }: AdminConnection): Promise<string> {
  const payment = {
    practiceId: 'riverside',
    patientId: 'joao-simoes',
    appointmentId: null,
    amount: 45,
    currency: 'EUR',
    state: 'approved',
    method: 'Card',
    externalRef: `PAY-${randomInt(30_000, 100_000)}`,
    paidAt: FieldValue.serverTimestamp(),
  };
  await firestore.collection('payments').add(payment);
  return `João Simões paid ${payment.amount} ${payment.currency} (${payment.externalRef})`;
}
