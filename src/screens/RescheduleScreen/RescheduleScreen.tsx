import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppointment } from '../../hooks/appointments';
import type { ScreenProps } from '../../navigation/routes';
import { RescheduleForm } from './RescheduleForm';

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>) {
  const { t } = useTranslation('booking');
  const query = useAppointment(route.params.appointmentId);

  return (
    <Screen>
      <ScreenHeader title={t('reschedule.title')} subtitle={query.data?.patientName} />
      {query.data ? <RescheduleForm appointment={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
