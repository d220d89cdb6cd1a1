import type { NotificationEvent, NotificationKind } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useMembershipPractice } from '../../hooks/practices';
import { findEventMembership } from '../../hooks/useEventOpener';
import { TimeZoneContext } from '../../i18n/useFormatters';
import { useStyles } from './styles';
import { TargetSummary, UnavailableTarget, type TargetProps } from './TargetSummary';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  booking: 'calendar-plus',
  message: 'chat-outline',
  form_completed: 'clipboard-text-outline',
};

interface EventCardProps {
  event: NotificationEvent;
  /** The formatted time of the event. */
  timeText: string;
  onPress(event: NotificationEvent): void;
}

export const EventCard = memo(function EventCard({ event, timeText, onPress }: EventCardProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { practice, memberships } = usePractice();
  const membership = findEventMembership(memberships, event);
  const Summary = event.practiceId === practice.id ? TargetSummary : OtherPracticeSummary;
  const color = event.read ? 'textSecondary' : 'primary';

  return (
    <Card onPress={() => onPress(event)} style={styles.card}>
      <View style={[styles.iconCircle, !event.read && styles.unreadIconCircle]}>
        <Icon name={KIND_ICONS[event.kind]} color={color} />
        {!event.read && <View role="img" aria-label={t('unread')} style={styles.unreadMark} />}
      </View>
      <View style={styles.cardText}>
        <View style={styles.kindRow}>
          <AppText
            variant={event.read ? 'secondary' : 'label'}
            color={color}
            maxFontSizeMultiplier={1.5}
            style={styles.kind}
          >
            {t(`kinds.${event.kind}`)}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {timeText}
          </AppText>
        </View>
        {membership ? <Summary event={event} membership={membership} /> : <UnavailableTarget />}
      </View>
    </Card>
  );
});

/** Names the event's practice and shows the target in that practice's time zone. */
function OtherPracticeSummary({ event, membership }: TargetProps) {
  const { t } = useTranslation('notifications');
  const practice = useMembershipPractice(membership).data;
  return (
    <>
      {practice && (
        <TimeZoneContext value={practice.timezone}>
          <TargetSummary event={event} membership={membership} />
        </TimeZoneContext>
      )}
      <Badge icon="swap-horizontal" tone="info" label={practice?.name ?? t('otherPractice')} />
    </>
  );
}
