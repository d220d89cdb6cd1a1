import { getCalendarDate, type Instant, type NotificationEvent } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotificationPermissionPrompt } from '../../components/notifications/NotificationPermissionPrompt';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useInbox, useMarkAllEventsRead, useUnreadEventCount } from '../../hooks/notifications';
import { useToday } from '../../hooks/time';
import { useEventOpener } from '../../hooks/useEventOpener';
import { useShortDateFormatter } from '../../hooks/formatters/useShortDateFormatter';
import { useFormatters } from '../../i18n/useFormatters';
import { EventCard } from './EventCard';
import { useStyles } from './styles';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { showSnackbar, showError } = useSnackbar();
  const { timezone } = usePractice().practice;
  const today = useToday();
  const { formatTime } = useFormatters();
  const formatShortDate = useShortDateFormatter();
  const inbox = useInbox();
  const hasUnreadEvents = useUnreadEventCount() > 0;
  const markAllRead = useMarkAllEventsRead();
  const openEvent = useEventOpener();

  const handlePress = useCallback(
    (event: NotificationEvent) => {
      if (!openEvent(event)) showSnackbar(t('openErrors.notPermitted'));
    },
    [openEvent, showSnackbar, t],
  );

  function formatEventTime(createdAt: Instant): string {
    return getCalendarDate(createdAt, timezone) === today ? formatTime(createdAt) : formatShortDate(createdAt);
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryList
        query={inbox}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <NotificationPermissionPrompt />
            {hasUnreadEvents && (
              <Button
                isCompact
                variant="link"
                icon="check-all"
                label={t('markAllRead')}
                onPress={() => markAllRead().catch(showError)}
                style={styles.markAllButton}
              />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <EventCard event={item} timeText={formatEventTime(item.createdAt)} onPress={handlePress} />
        )}
        emptyState={<EmptyState icon="bell-outline" title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}
