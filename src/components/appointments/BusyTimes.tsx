import { findOverlappingAppointment, toInstant, type AppointmentSlot } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { useBusyAppointments } from '../../hooks/appointments';
import { useTheme } from '../../theme';
import { AppointmentStateBadge } from './AppointmentStateBadge';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import type { WallClockStart } from './StartTimeFields';
import { useTimeRangeFormatter } from '../../hooks/formatters/useTimeRangeFormatter';

interface BusyTimesProps {
  /** The appointment that is being booked or moved. It is not listed. */
  slot: Omit<AppointmentSlot, 'start'>;
  start: WallClockStart;
}

/** Lists the provider's appointments on the day of `start` and marks each overlap. Requires `schedule.view`. */
export function BusyTimes({ slot, start: { date, time } }: BusyTimesProps) {
  const { t } = useTranslation(['booking', 'common']);
  const { colors } = useTheme();
  const formatTimeRange = useTimeRangeFormatter();
  const start = toInstant(date, time, usePractice().practice.timezone);
  const { data, error, refetch } = useBusyAppointments(slot.providerUserId, date);
  const appointments = data?.filter(({ id }) => id !== slot.id);

  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('busyTimes.title')}
      </AppText>
      {!appointments && !error && <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />}
      {!appointments && error && (
        <>
          <AppText variant="secondary">{t('busyTimes.unavailable')}</AppText>
          <Button label={t('common:actions.retry')} variant="secondary" isCompact onPress={refetch} />
        </>
      )}
      {appointments?.length === 0 && <AppText variant="secondary">{t('busyTimes.empty')}</AppText>}
      {appointments?.map((appointment) => {
        const isOverlapping =
          start !== null && findOverlappingAppointment({ ...slot, start }, [appointment]) !== undefined;
        return (
          <View key={appointment.id} accessible style={styles.row}>
            <AppText variant="label" color={isOverlapping ? 'danger' : 'text'}>
              {formatTimeRange(appointment, date)}
            </AppText>
            <AppText variant="secondary" numberOfLines={1} style={styles.patientName}>
              {appointment.patientName}
            </AppText>
            {isOverlapping && <Badge label={t('busyTimes.overlap')} icon="alert-circle-outline" tone="danger" />}
            {appointment.state === 'pending' && <AppointmentStateBadge state="pending" />}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, minHeight: 22 },
  patientName: { flexGrow: 1, flexShrink: 1, flexBasis: 56 },
});
