import { buildUnreadConversationsQuery } from '../api/chat';
import { usePermission, usePractice } from '../auth/PracticeContext';
import { useRecentConversations } from './chat';
import { useRemoteQuery } from './useRemoteQuery';

/** Returns the number of unread messages in the active practice. Makes no request without the `chat` permission. */
export function useUnreadMessageCount(): number {
  const { membership } = usePractice();
  // Keeps the list's first page live from launch, so that it agrees with the badge when it first opens offline.
  useRecentConversations();
  const query = useRemoteQuery(buildUnreadConversationsQuery(membership), { isEnabled: usePermission('chat') });
  return (query.data ?? []).reduce((total, { unreadCounts }) => total + (unreadCounts[membership.userId] ?? 0), 0);
}
