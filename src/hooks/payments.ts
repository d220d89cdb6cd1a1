import { useNavigation } from '@react-navigation/native';
import {
  calculatePaymentTotals,
  hasPracticeWideScope,
  listPaymentCurrencies,
  type Payment,
  type PaymentState,
  type TimeRange,
} from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buildAppointmentQuery } from '../api/appointments';
import {
  buildAppointmentPaymentsQuery,
  buildPatientPaymentsQuery,
  buildPaymentQuery,
  buildPaymentsQuery,
  buildPaymentSumsQuery,
} from '../api/payments';
import { usePermission, usePractice } from '../auth/PracticeContext';
import { usePatient } from './patientFile';
import { useCache } from './useCache';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePagedQuery } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

export function usePayment(paymentId: string) {
  return useRemoteQuery(buildPaymentQuery(paymentId));
}

/**
 * Returns the payments in `range` that have `state`, and the totals of every state in `range`.
 * An aggregation has no listener, so the totals are fetched again when a loaded row or one of the newest payments of
 * any state changes, when the screen becomes visible, and by `payments.refetch`.
 */
export function usePeriodPayments(range: TimeRange, state: PaymentState | null) {
  const { practice } = usePractice();
  const pageQuery = usePagedQuery((rowLimit) => buildPaymentsQuery(practice.id, range, state, rowLimit));
  const sumsQuery = useRemoteQuery(buildPaymentSumsQuery(practice.id, range, listPaymentCurrencies(practice)));
  const unfilteredQuery = usePagedQuery((rowLimit) => buildPaymentsQuery(practice.id, range, null, rowLimit), {
    isEnabled: state !== null,
  });
  const isVisible = useIsScreenVisible();
  // The scope serializes refetches. A concurrent one would join the first request, which may predate the change.
  const { mutate: enqueueSumsRefetch } = useMutation({ scope: { id: 'paymentSums' }, mutationFn: sumsQuery.refetch });

  useEffect(() => {
    if (isVisible) enqueueSumsRefetch();
  }, [isVisible, pageQuery.data, unfilteredQuery.data, enqueueSumsRefetch]);

  async function refetchAll() {
    await Promise.all([pageQuery.refetch(), sumsQuery.refetch()]);
  }

  return {
    payments: { ...pageQuery, refetch: refetchAll },
    totals: { ...sumsQuery, data: sumsQuery.data && calculatePaymentTotals(sumsQuery.data, practice.currency) },
  };
}

export function usePatientPayments(patientId: string) {
  const { practice } = usePractice();
  return usePagedQuery((rowLimit) => buildPatientPaymentsQuery(practice.id, patientId, rowLimit));
}

/** Newest first. Without `payments.view` it requests nothing and returns no rows. */
export function useAppointmentPayments(appointmentId: string): Payment[] {
  const { practice } = usePractice();
  const isEnabled = usePermission('payments.view');
  const { data = [] } = useRemoteQuery(buildAppointmentPaymentsQuery(practice.id, appointmentId), { isEnabled });
  return isEnabled ? [...data].sort((first, second) => (second.effectiveAt ?? 0) - (first.effectiveAt ?? 0)) : [];
}

/** Payments are practice-wide, so an associate can read one whose patient or appointment is out of their scope. */
export function usePaymentLinks({ patientId, appointmentId }: Payment) {
  const isPracticeWide = hasPracticeWideScope(usePractice().membership);
  const { data: patient } = usePatient(patientId, { isEnabled: !isPracticeWide });
  const { data: appointment } = useRemoteQuery(buildAppointmentQuery(appointmentId ?? ''), {
    isEnabled: usePermission('schedule.view') && appointmentId !== null,
  });
  return { canOpenPatient: isPracticeWide || Boolean(patient), appointment };
}

/** Returns a function that caches `payment` and opens its screen, which then renders without a round trip. */
export function usePaymentOpener(): (payment: Payment) => void {
  const cache = useCache();
  const navigation = useNavigation();
  return function openPayment(payment) {
    cache.setData(buildPaymentQuery(payment.id), payment);
    navigation.navigate('Payment', { paymentId: payment.id });
  };
}
