import { isNetworkError, type Conversation, type Message } from '@sorrel/domain';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../api/callFunction';
import { buildMessagesQuery } from '../api/chat';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useIsOnline } from '../offline/connectivity';
import type { OutboxItem } from '../offline/outbox/OutboxItem';
import { RetryScheduler } from '../offline/outbox/RetryScheduler';
import { useOutboxItems } from './outbox';
import { useMemberNames, useMembers } from './practices';
import { usePagedQuery, type PagedQueryState } from './usePagedQuery';

export type UnsentMessage = OutboxItem<'message'>;
export type SenderRole = 'self' | 'colleague' | 'patient';

export interface MessagesState extends PagedQueryState<Message> {
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
}

/**
 * Returns the stored messages, newest first, and the unsent ones. One hook reads both because the outbox notifies its
 * subscribers before the cache does: separate components would render a sent message in neither list.
 */
export function useMessages(conversationId: string): MessagesState {
  const query = usePagedQuery((rowLimit) => buildMessagesQuery(conversationId, rowLimit));
  const items = useOutboxItems('message');
  const unsentMessages = useMemo(
    () => items.filter((item) => item.queueId === conversationId),
    [items, conversationId],
  );
  return { ...query, unsentMessages };
}

/** Returns a function that gives the role and display name of a message's sender. */
export function useSenderResolver() {
  const { t } = useTranslation(['chat', 'common']);
  const { userId } = useSession();
  const practiceMembers = useMembers().data;
  const { formerMemberNames } = usePractice().practice;
  const getMemberName = useMemberNames();

  return function resolveSender(conversation: Conversation, senderId: string): { role: SenderRole; name: string } {
    if (senderId === userId) return { role: 'self', name: t('you') };
    if (conversation.memberIds.includes(senderId)) {
      return { role: 'patient', name: conversation.memberNames[senderId] || t('common:patient') };
    }
    const isColleague =
      conversation.kind === 'direct' ||
      conversation.staffIds.includes(senderId) ||
      senderId in formerMemberNames ||
      practiceMembers?.some((member) => member.userId === senderId);
    return isColleague
      ? { role: 'colleague', name: getMemberName(senderId) }
      : { role: 'patient', name: t('formerMember') };
  };
}

/** Returns the text of `message`, or what it attaches when it has none. */
export function useMessageSummary(message: Message | null): string {
  const { t } = useTranslation('chat');
  if (!message) return t('noMessages.title');
  return message.text || (message.kind === 'file' && message.fileName) || t(`kinds.${message.kind}`);
}

/** Resets the user's unread count whenever it is positive while `isVisible` is true. */
export function useUnreadCountReset(conversation: Conversation, isVisible: boolean): void {
  const { backend } = useDependencies();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const conversationId = conversation.id;
  const unreadCount = isVisible && isOnline ? conversation.unreadCounts[userId] : 0;
  // One snapshot can combine a reset with the next message and so leave the count unchanged.
  const lastMessageId = conversation.lastMessage?.id;

  useEffect(() => {
    if (!unreadCount) return;
    const scheduler = new RetryScheduler(() =>
      callFunction(backend, 'markConversationRead', { conversationId }).catch((error) => {
        if (isNetworkError(error)) throw error;
      }),
    );
    scheduler.startRun();
    return () => scheduler.stop();
  }, [backend, conversationId, unreadCount, lastMessageId]);
}
