import { PAYMENT_STATES, paymentSchema, type PaymentState, type PaymentSum, type TimeRange } from '@sorrel/domain';
import {
  collection,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  sum,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { defineDocumentQuery, defineListQuery, definePagedQuery, type RemoteQuery } from './remoteQuery';
import { runRequest } from './runRequest';

const APPOINTMENT_PAYMENT_LIMIT = 30;

function selectPayments(practiceId: string, ...constraints: QueryConstraint[]) {
  return (firestore: Firestore) =>
    query(collection(firestore, 'payments'), where('practiceId', '==', practiceId), ...constraints);
}

function buildRangeFilters({ start, end }: TimeRange) {
  return [
    where('effectiveAt', '>=', Timestamp.fromMillis(start)),
    where('effectiveAt', '<', Timestamp.fromMillis(end)),
  ];
}

export function buildPaymentQuery(paymentId: string) {
  return defineDocumentQuery({ name: 'payment', paymentId }, paymentSchema, `payments/${paymentId}`);
}

/** Newest first. A null `state` selects every state. */
export function buildPaymentsQuery(practiceId: string, range: TimeRange, state: PaymentState | null, rowLimit: number) {
  const stateFilters = state ? [where('state', '==', state)] : [];
  return definePagedQuery(
    { name: 'payments', ...range, state },
    paymentSchema,
    rowLimit,
    selectPayments(practiceId, ...stateFilters, ...buildRangeFilters(range), orderBy('effectiveAt', 'desc')),
  );
}

export function buildPatientPaymentsQuery(practiceId: string, patientId: string, rowLimit: number) {
  return definePagedQuery(
    { name: 'patientPayments', patientId },
    paymentSchema,
    rowLimit,
    selectPayments(practiceId, where('patientId', '==', patientId), orderBy('effectiveAt', 'desc')),
  );
}

/** Unordered, so that it needs no composite index. */
export function buildAppointmentPaymentsQuery(practiceId: string, appointmentId: string) {
  return defineListQuery(
    { name: 'appointmentPayments', appointmentId },
    paymentSchema,
    selectPayments(practiceId, where('appointmentId', '==', appointmentId), limit(APPOINTMENT_PAYMENT_LIMIT)),
  );
}

/** Runs one `sum()` per currency and state, in parallel. It downloads no rows and has no listener. */
export function buildPaymentSumsQuery(
  practiceId: string,
  range: TimeRange,
  currencies: string[],
): RemoteQuery<PaymentSum[]> {
  async function fetchSum(firestore: Firestore, currency: string, state: PaymentState): Promise<PaymentSum> {
    const buildQuery = selectPayments(
      practiceId,
      where('currency', '==', currency),
      where('state', '==', state),
      ...buildRangeFilters(range),
    );
    const snapshot = await getAggregateFromServer(buildQuery(firestore), { amount: sum('amount') });
    return { currency, state, amount: snapshot.data().amount };
  }

  return {
    key: { name: 'paymentSums', ...range, currencies: currencies.join() },
    fetch: ({ firestore }) =>
      runRequest(() =>
        Promise.all(
          currencies.flatMap((currency) => PAYMENT_STATES.map((state) => fetchSum(firestore, currency, state))),
        ),
      ),
  };
}
