import type { Conversation } from '@sorrel/domain';
import { useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Platform, ScrollView, View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { getUnsentStatus } from '../../components/chat/MessageStatus';
import { QueryFallback } from '../../components/QueryFallback';
import { Touchable } from '../../components/Touchable';
import { useSenderResolver, type MessagesState } from '../../hooks/messages';
import { useIsOnline } from '../../offline/connectivity';
import { useTheme } from '../../theme';
import { buildTimeline, type TimelineRow } from './buildTimeline';
import { MessageRow } from './MessageRow';
import { useStyles } from './styles';

/** Within this offset of the newest message the list follows new ones. Beyond it, the visible rows do not move. */
const AUTOSCROLL_THRESHOLD = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };

interface MessageListProps {
  ref: Ref<FlatList<TimelineRow>>;
  conversation: Conversation;
  messages: MessagesState;
  onScrollToNewest(): void;
}

function getRowKey(row: TimelineRow): string {
  return row.message.id;
}

/** Inverted, so that an older page is appended and does not change the scroll offset. */
export function MessageList({ ref, conversation, messages, onScrollToNewest }: MessageListProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const timeZone = usePractice().practice.timezone;
  const resolveSender = useSenderResolver();
  const isOnline = useIsOnline();
  const [isScrolled, setIsScrolled] = useState(false);
  const { data: storedMessages, hasMore: hasOlderMessages, unsentMessages } = messages;
  const rows = useMemo(
    () => buildTimeline({ storedMessages: storedMessages ?? [], hasOlderMessages, unsentMessages, timeZone }),
    [storedMessages, hasOlderMessages, unsentMessages, timeZone],
  );

  function renderRow({ item: row }: { item: TimelineRow }) {
    const sender = resolveSender(conversation, row.message.senderId);
    return (
      <MessageRow
        {...row}
        senderName={sender.name}
        senderRole={sender.role}
        isGroup={conversation.kind === 'group'}
        status={row.unsentMessage && getUnsentStatus(row.unsentMessage, isOnline)}
      />
    );
  }

  // As `ListEmptyComponent` this content would be drawn inverted.
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} keyboardShouldPersistTaps="handled">
        {storedMessages ? (
          <EmptyState icon="chat-outline" title={t('noMessages.title')} message={t('noMessages.message')} />
        ) : (
          <QueryFallback query={messages} />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.fill}>
      <FlatList
        ref={ref}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={15}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onEndReached={messages.loadMore}
        onEndReachedThreshold={0.5}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={<HistoryStatus messages={messages} />}
        contentContainerStyle={styles.listContent}
      />
      {isScrolled && (
        <Touchable aria-label={t('scrollToNewest')} onPress={onScrollToNewest} style={styles.scrollButton}>
          <Icon name="chevron-down" size={26} />
        </Touchable>
      )}
    </View>
  );
}

/** Shown above the oldest row while older messages are not loaded. */
function HistoryStatus({ messages }: Pick<MessageListProps, 'messages'>) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (!messages.data) return <QueryFallback query={messages} />;
  if (!messages.hasMore) return null;
  return (
    <View style={styles.listFooter}>
      {isOnline ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <AppText variant="caption" style={styles.centeredText}>
          {t('olderMessagesOffline')}
        </AppText>
      )}
    </View>
  );
}
