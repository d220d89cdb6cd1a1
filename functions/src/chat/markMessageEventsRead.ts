import type { ServerContext } from '../core/context';

/** Marks the notification events that `conversationId` raised for `userId` as read. */
export async function markMessageEventsRead(
  context: ServerContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  const events = await context.firestore
    .collection('notificationEvents')
    .where('userId', '==', userId)
    .where('targetType', '==', 'conversation')
    .where('targetId', '==', conversationId)
    .where('read', '==', false)
    .get();
  if (events.empty) return;

  const batch = context.firestore.batch();
  for (const event of events.docs) batch.update(event.ref, { read: true });
  await batch.commit();
}
