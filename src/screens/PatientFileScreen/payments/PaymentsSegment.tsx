import type { Patient, Payment } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PaymentCard } from '../../../components/payments/PaymentCard';
import { QueryList } from '../../../components/QueryList';
import { usePatientPayments } from '../../../hooks/payments';

function renderPayment({ item }: { item: Payment }) {
  return <PaymentCard payment={item} showsPatient={false} />;
}

export function PaymentsSegment({ patient }: { patient: Patient }) {
  const { t } = useTranslation('payments');
  return (
    <QueryList
      query={usePatientPayments(patient.id)}
      renderItem={renderPayment}
      emptyState={
        <EmptyState icon="credit-card-outline" title={t('empty.patientTitle')} message={t('empty.patientMessage')} />
      }
    />
  );
}
