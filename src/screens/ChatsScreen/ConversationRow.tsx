import { useNavigation } from '@react-navigation/native';
import type { Conversation, Message } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { MessageStatus, type UnsentStatus } from '../../components/chat/MessageStatus';
import { useConversationCacheWriter, useConversationTitles } from '../../hooks/chat';
import { useMessageSummary } from '../../hooks/messages';
import { useRelativeDayName } from '../../hooks/formatters/useRelativeDayName';
import { useShortDateFormatter } from '../../hooks/formatters/useShortDateFormatter';
import { useFormatters } from '../../i18n/useFormatters';
import { styles } from './styles';

/** The time, or the status that replaces it, takes its width from the title. */
const MAX_TIME_FONT_SCALE = 1.4;

interface ConversationRowProps {
  conversation: Conversation;
  lastMessage: Message | null;
  /** Precedes the preview of `lastMessage`. */
  senderName?: string;
  /** Set while `lastMessage` is in the outbox. */
  status?: UnsentStatus;
}

function useTimeLabel(instant: number): string {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const formatShortDate = useShortDateFormatter();
  const dayName = useRelativeDayName(instant);
  if (dayName === 'today') return formatTime(instant);
  return dayName ? t(dayName) : formatShortDate(instant);
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  lastMessage,
  senderName,
  status,
}: ConversationRowProps) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const cacheConversation = useConversationCacheWriter();
  const title = useConversationTitles()(conversation);
  const summary = useMessageSummary(lastMessage).replace(/\s+/g, ' ');
  // The list is ordered by `lastActivityAt`, so each of its rows has one.
  const timeLabel = useTimeLabel(conversation.lastActivityAt ?? 0);
  const unreadCount = conversation.unreadCounts[useSession().userId] ?? 0;
  const isGroup = conversation.kind === 'group';
  const memberCountLabel = t('memberCount', { count: conversation.memberIds.length });
  const preview = senderName ? `${senderName}: ${summary}` : summary;
  const labelParts = [
    title,
    isGroup && memberCountLabel,
    unreadCount > 0 && t('unreadCount', { count: unreadCount }),
    preview,
    status ? t(`statuses.${status}`) : timeLabel,
  ];

  function openConversation() {
    cacheConversation(conversation);
    navigation.navigate('Conversation', { conversationId: conversation.id });
  }

  return (
    <Card accessibilityLabel={labelParts.filter(Boolean).join(', ')} onPress={openConversation} style={styles.row}>
      {isGroup ? <Avatar icon="account-group" size={48} /> : <Avatar name={title} size={48} />}
      <View style={styles.rowText}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.lineText}>
            {title}
          </AppText>
          {status ? (
            <MessageStatus status={status} maxFontScale={MAX_TIME_FONT_SCALE} />
          ) : (
            <AppText
              variant="caption"
              color={unreadCount > 0 ? 'primary' : undefined}
              maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
            >
              {timeLabel}
            </AppText>
          )}
        </View>
        {isGroup && <AppText variant="caption">{memberCountLabel}</AppText>}
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color={unreadCount > 0 ? 'text' : undefined}
            numberOfLines={isGroup ? 1 : 2}
            style={styles.lineText}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
});
