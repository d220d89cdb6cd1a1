import { notificationEventSchema, parseRecords, type Instant } from '@sorrel/domain';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';

/** Selects the unread notification events that `conversationId` raised for `userId`. */
export function buildUnreadEventsQuery(context: ServerContext, conversationId: string, userId: string): Query {
  return context.firestore
    .collection('notificationEvents')
    .where('userId', '==', userId)
    .where('targetType', '==', 'conversation')
    .where('targetId', '==', conversationId)
    .where('read', '==', false);
}

/** Marks as read the events that `conversationId` raised for `userId` at or before `readUntil`. */
export async function markMessageEventsRead(
  context: ServerContext,
  conversationId: string,
  userId: string,
  readUntil: Instant = Infinity,
): Promise<void> {
  const { docs } = await buildUnreadEventsQuery(context, conversationId, userId).get();
  const events = parseRecords(notificationEventSchema, docs).filter(({ createdAt }) => createdAt <= readUntil);
  if (events.length === 0) return;

  const batch = context.firestore.batch();
  for (const { id } of events) batch.update(context.firestore.doc(`notificationEvents/${id}`), { read: true });
  await batch.commit();
}
