import { useNavigation } from '@react-navigation/native';
import type { Payment } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { usePaymentLinks } from '../../hooks/payments';
import { useFormatters } from '../../i18n/useFormatters';

export function PaymentLinks({ payment }: { payment: Payment }) {
  const { t } = useTranslation(['payments', 'appointment']);
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { canOpenPatient, appointment } = usePaymentLinks(payment);

  if (!canOpenPatient && !appointment) return null;
  return (
    <SettingsGroup>
      {canOpenPatient && (
        <ListRow
          icon="account-outline"
          title={t('appointment:actions.openFile')}
          onPress={() => navigation.navigate('PatientFile', { patientId: payment.patientId, segment: 'payments' })}
        />
      )}
      {appointment && (
        <ListRow
          icon="calendar-outline"
          title={t('openAppointment')}
          description={formatDateTime(appointment.start)}
          onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
        />
      )}
    </SettingsGroup>
  );
}
