import type { Conversation } from '../records/conversation';
import type { Membership } from '../records/membership';
import type { NotificationEvent } from '../records/notificationEvent';

/** Sums the user's counters in `firstPage` and the `unreadEvents` of the practice's conversations beyond that page. */
export function countUnreadMessages(
  { practiceId, userId }: Membership,
  firstPage: { rows: Conversation[]; hasMore: boolean },
  unreadEvents: NotificationEvent[],
): number {
  const recentCount = firstPage.rows.reduce((total, { unreadCounts }) => total + (unreadCounts[userId] ?? 0), 0);
  if (!firstPage.hasMore) return recentCount;

  const recentIds = new Set(firstPage.rows.map(({ id }) => id));
  const olderEvents = unreadEvents.filter(
    (event) => event.kind === 'message' && event.practiceId === practiceId && !recentIds.has(event.targetId),
  );
  return recentCount + olderEvents.length;
}
