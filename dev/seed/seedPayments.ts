import type { Payment, PaymentState } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { SeedContext } from './SeedContext';

interface SamplePayment extends Pick<
  Payment,
  'patientId' | 'appointmentId' | 'amount' | 'currency' | 'state' | 'method'
> {
  paidAt: Timestamp | null;
}

const PAST_PAYMENTS: [dayOffset: number, amount: number, currency: string, state: PaymentState, method: string][] = [
  [-1, 45, 'EUR', 'approved', 'Card'],
  [-2, 70, 'EUR', 'approved', 'Card'],
  [-3, 45, 'EUR', 'refunded', 'Card'],
  [-4, 55, 'USD', 'approved', 'Card'],
  [-6, 160, 'EUR', 'approved', 'Bank transfer'],
  [-9, 45, 'EUR', 'approved', 'Cash'],
  [-13, 70, 'EUR', 'approved', 'Card'],
  [-17, 37.5, 'EUR', 'approved', 'Card'],
  [-22, 45, 'EUR', 'approved', 'Cash'],
  [-27, 160, 'EUR', 'approved', 'Bank transfer'],
  [-32, 55, 'USD', 'approved', 'Card'],
  [-37, 70, 'EUR', 'refunded', 'Card'],
  [-43, 45, 'EUR', 'approved', 'Card'],
  [-50, 45, 'EUR', 'approved', 'Cash'],
  [-58, 70, 'EUR', 'approved', 'Card'],
];

const TODAY_PAYMENTS: [patientId: string, amount: number, state: PaymentState, method: string][] = [
  ['lucia-fernandez', 45, 'approved', 'Card'],
  ['tom-whitaker', 45, 'pending', 'Bank transfer'],
  ['amara-okafor', 70, 'approved', 'Card'],
  ['joao-simoes', 45, 'rejected', 'Card'],
];

function listPastPayments({ patients, getTimestamp }: SeedContext): SamplePayment[] {
  // Amara's first visit is today, so she has no earlier payment.
  const payers = patients.filter((patient) => patient.id !== 'amara-okafor' && !patient.archived).slice(0, 7);
  return payers.flatMap((payer, payerIndex) =>
    PAST_PAYMENTS.filter((_payment, index) => index % payers.length === payerIndex).map(
      ([dayOffset, amount, currency, state, method]) => ({
        patientId: payer.id,
        appointmentId: null,
        amount,
        currency,
        state,
        method,
        paidAt: getTimestamp(dayOffset, `${10 + payerIndex}:35`),
      }),
    ),
  );
}

function listTodayPayments({ now, getTimestamp }: SeedContext): SamplePayment[] {
  return TODAY_PAYMENTS.map(([patientId, amount, state, method], index) => {
    const paidAt = Timestamp.fromMillis(Math.min(now, getTimestamp(0, `08:${index}5`).toMillis()));
    return {
      patientId,
      appointmentId: `today-${patientId}`,
      amount,
      currency: 'EUR',
      state,
      method,
      paidAt: state === 'approved' ? paidAt : null,
    };
  });
}

export async function seedPayments(context: SeedContext): Promise<void> {
  const { firestore, practiceId } = context;
  const batch = firestore.batch();
  [...listPastPayments(context), ...listTodayPayments(context)].forEach((payment, index) => {
    batch.set(firestore.doc(`payments/payment-${index}`), {
      ...payment,
      practiceId,
      externalRef: `PAY-${20481 + index}`,
    });
  });
  await batch.commit();
}
