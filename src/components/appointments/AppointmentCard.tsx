import { useNavigation } from '@react-navigation/native';
import { canTransitionAppointment, type Appointment } from '@sorrel/domain';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePermission, usePractice } from '../../auth/PracticeContext';
import { useAppointmentCacheWriter } from '../../hooks/appointmentActions';
import { capitalizeText } from '../../i18n/capitalizeText';
import { useLocale } from '../../i18n/LocaleProvider';
import { useFormatters } from '../../i18n/useFormatters';
import { AppointmentStateBadge, getAppointmentTone } from './AppointmentStateBadge';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { CancelAppointmentSheet } from './CancelAppointmentSheet';
import { Card } from '../Card';
import { ConfirmAppointmentButton } from './ConfirmAppointmentButton';
import { SwipeActionRow } from '../SwipeActionRow';
import { Touchable } from '../Touchable';

/** The window width, less the time column, that each part needs to fit beside the text at the normal text size. */
const MIN_INLINE_WIDTHS = { time: 180, confirm: 316 };

interface AppointmentCardProps {
  appointment: Appointment;
  /** Shown unless the user is the provider. */
  providerName: string;
  /** True titles the card with its date instead of its patient. */
  isInPatientFile?: boolean;
}

export const AppointmentCard = memo(function AppointmentCard({
  appointment,
  providerName,
  isInPatientFile,
}: AppointmentCardProps) {
  const { t } = useTranslation(['appointment', 'common']);
  const { formatDate, formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const cacheAppointment = useAppointmentCacheWriter();
  const canEdit = usePermission('schedule.edit');
  const isOwnAppointment = usePractice().membership.userId === appointment.providerUserId;
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  const { start, state, patientName } = appointment;
  const time = formatTime(start);
  const duration = t('duration', { minutes: appointment.durationMin });
  const title = isInPatientFile ? capitalizeText(formatDate(start, 'weekdayDate')) : patientName || t('common:patient');
  const description = [appointment.type, !isOwnAppointment && providerName].filter(Boolean).join(' · ');
  const timeColumnWidth = useLocale().is24Hour ? 46 : 72;
  const availableWidth = width / fontScale - timeColumnWidth;
  const isTimeInline = availableWidth >= MIN_INLINE_WIDTHS.time;
  const isConfirmInline = availableWidth >= MIN_INLINE_WIDTHS.confirm;

  function openAppointment() {
    cacheAppointment(appointment);
    navigation.navigate('Appointment', { appointmentId: appointment.id });
  }

  const card = (
    <Card stripeTone={getAppointmentTone(state)} style={[styles.card, isConfirmInline && styles.inlineCard]}>
      <Touchable
        aria-label={[time, title, description, duration, t(`states.${state}`)].filter(Boolean).join(', ')}
        onPress={openAppointment}
        style={[styles.summary, isConfirmInline && styles.inlineSummary]}
      >
        <View style={isTimeInline ? { minWidth: timeColumnWidth * fontScale } : styles.stackedTime}>
          <AppText variant="bodyStrong">{time}</AppText>
          <AppText variant="caption">{duration}</AppText>
        </View>
        {!isInPatientFile && <Avatar name={patientName} size={36} />}
        <View style={styles.details}>
          <AppText variant="bodyStrong" color={state === 'cancelled' ? 'textSecondary' : 'text'} numberOfLines={3}>
            {title}
          </AppText>
          {description !== '' && (
            <AppText variant="caption" numberOfLines={2}>
              {description}
            </AppText>
          )}
          <AppointmentStateBadge state={state} />
        </View>
      </Touchable>
      {canEdit && canTransitionAppointment(state, 'confirmed') && (
        <View style={isConfirmInline ? styles.inlineAction : styles.stackedAction}>
          <ConfirmAppointmentButton appointment={appointment} isCompact />
        </View>
      )}
    </Card>
  );

  if (!canEdit || !canTransitionAppointment(state, 'cancelled')) return card;
  return (
    <>
      <SwipeActionRow
        label={t('actions.cancel')}
        icon="calendar-remove-outline"
        onPress={() => setIsCancelSheetOpen(true)}
      >
        {card}
      </SwipeActionRow>
      {isCancelSheetOpen && (
        <CancelAppointmentSheet appointment={appointment} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The summary has the padding, so that the whole card responds to a tap.
  card: { padding: 0, paddingLeft: 0, gap: 0 },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    padding: 10,
    paddingLeft: 18,
  },
  inlineSummary: { flex: 1 },
  stackedTime: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 80, gap: 3, paddingBottom: 2 },
  inlineAction: { paddingRight: 12 },
  stackedAction: { paddingLeft: 18, paddingRight: 12, paddingBottom: 12 },
});
