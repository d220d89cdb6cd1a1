import { getCalendarDate, getPatientName, isSameYear, type Appointment, type Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { AppointmentStateBadge } from '../../components/appointments/AppointmentStateBadge';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useDemographicsFormatter } from '../../hooks/formatters/useDemographicsFormatter';
import { useTimeRangeFormatter } from '../../hooks/formatters/useTimeRangeFormatter';
import { useMemberNames } from '../../hooks/practices';
import { useToday } from '../../hooks/time';
import { capitalizeText } from '../../i18n/capitalizeText';
import { useFormatters } from '../../i18n/useFormatters';
import { PaymentStateRow } from './PaymentStateRow';
import { styles } from './styles';

const SOURCE_ICONS: Record<Appointment['source'], IconName> = {
  patient_booking: 'cellphone',
  staff: 'office-building-outline',
  calendar_sync: 'calendar-sync-outline',
};

interface AppointmentDetailsCardProps {
  appointment: Appointment;
  /** Absent while it loads, and when the patient is out of the user's scope. */
  patient: Patient | null | undefined;
}

export function AppointmentDetailsCard({ appointment, patient }: AppointmentDetailsCardProps) {
  const { t } = useTranslation(['appointment', 'common']);
  const { formatDate } = useFormatters();
  const formatTimeRange = useTimeRangeFormatter();
  const formatDemographics = useDemographicsFormatter();
  const getMemberName = useMemberNames();
  const today = useToday();
  const { timezone } = usePractice().practice;

  const { start, source, cancelReason } = appointment;
  const patientName = patient ? getPatientName(patient) : appointment.patientName;
  const demographics = patient ? formatDemographics(patient) : '';
  const isThisYear = isSameYear(getCalendarDate(start, timezone), today);
  const date = capitalizeText(formatDate(start, isThisYear ? 'long' : 'weekdayDate'));
  const duration = t('duration', { minutes: appointment.durationMin });

  return (
    <Card>
      <View style={styles.patientRow}>
        <Avatar name={patientName} size={48} />
        <View style={styles.patientSummary}>
          <View style={styles.patientText}>
            <AppText variant="heading">{patientName || t('common:patient')}</AppText>
            {demographics !== '' && <AppText variant="caption">{demographics}</AppText>}
          </View>
          <View>
            <AppointmentStateBadge state={appointment.state} />
          </View>
        </View>
      </View>
      <Divider />
      <ListRow icon="calendar-outline" title={`${date}, ${formatTimeRange(appointment)}`} />
      <ListRow icon="clipboard-text-outline" title={[appointment.type, duration].filter(Boolean).join(' · ')} />
      <ListRow icon="account-outline" title={t('provider', { name: getMemberName(appointment.providerUserId) })} />
      <ListRow icon={SOURCE_ICONS[source]} title={t(`sources.${source}`)} />
      {appointment.state === 'cancelled' && cancelReason !== null && (
        <ListRow icon="calendar-remove-outline" title={cancelReason} description={t('cancellation.reason')} />
      )}
      <PaymentStateRow appointment={appointment} />
    </Card>
  );
}
