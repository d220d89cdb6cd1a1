/**
 * Returns the conversation fields that store `unreadCounts`. The tab badge queries `hasUnread.{userId}` by equality,
 * because a range filter on `unreadCounts.{userId}` would need a composite index per user.
 */
export function buildUnreadFields(unreadCounts: Record<string, number>) {
  const hasUnread = Object.fromEntries(Object.entries(unreadCounts).map(([userId, count]) => [userId, count > 0]));
  return { unreadCounts, hasUnread };
}
