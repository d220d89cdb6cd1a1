import { useSession } from '../auth/SessionProvider';
import { useRecentConversations } from './chat';

/** Counts within the first page of conversations: filtering on `unreadCounts.{userId}` would need an index per user. */
export function useUnreadMessageCount(): number {
  const { userId } = useSession();
  const conversations = useRecentConversations().data?.rows ?? [];
  return conversations.reduce((total, { unreadCounts }) => total + (unreadCounts[userId] ?? 0), 0);
}
