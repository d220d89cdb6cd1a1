import { countUnreadMessages } from '@sorrel/domain';
import { usePractice } from '../auth/PracticeContext';
import { useRecentConversations } from './chat';
import { useUnreadEvents } from './notifications';

/** Reuses the bell's query, because a range filter on `unreadCounts.{userId}` would need a composite index per user. */
export function useUnreadMessageCount(): number {
  const { membership } = usePractice();
  const firstPage = useRecentConversations().data;
  const unreadEvents = useUnreadEvents();
  return firstPage ? countUnreadMessages(membership, firstPage, unreadEvents) : 0;
}
