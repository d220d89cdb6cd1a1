import type { Appointment } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppointment } from '../../hooks/appointments';
import type { ScreenProps } from '../../navigation/routes';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentDetailsCard } from './AppointmentDetailsCard';
import { useAppointmentPatient } from './useAppointmentPatient';
import { VisitSummary } from './visitSummary/VisitSummary';

/** Above this font scale the actions scroll with the content, because as a footer they would cover most of it. */
const MAX_FOOTER_FONT_SCALE = 1.4;

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>) {
  const { t } = useTranslation('appointment');
  const query = useAppointment(route.params.appointmentId);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {query.data ? <AppointmentContent appointment={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function AppointmentContent({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('appointment');
  const { patient, canOpenFile, isOutOfScope } = useAppointmentPatient(appointment);
  const hasFooter = useWindowDimensions().fontScale <= MAX_FOOTER_FONT_SCALE;
  const actions = <AppointmentActions appointment={appointment} canOpenFile={canOpenFile} />;

  return (
    <ScreenContent footer={hasFooter && actions}>
      <AppointmentDetailsCard appointment={appointment} patient={patient} />
      {isOutOfScope && (
        <Notice
          icon="account-lock-outline"
          tone="info"
          title={t('outOfScope.title')}
          message={t(appointment.state === 'pending' ? 'outOfScope.pendingMessage' : 'outOfScope.message')}
        />
      )}
      {!hasFooter && actions}
      {canOpenFile && <VisitSummary appointment={appointment} />}
    </ScreenContent>
  );
}
