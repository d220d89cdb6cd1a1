import type { ConversationRequest } from '@sorrel/domain';
import type { CallContext } from '../core/context';
import { authorizeConversation, getConversationReference } from './conversationDocuments';
import { markMessageEventsRead } from './messageEvents';

export async function markConversationRead(
  context: CallContext,
  { conversationId }: ConversationRequest,
): Promise<void> {
  const { firestore, userId } = context;
  // A read-write transaction would upgrade its read lock, and so deadlock with a concurrent `processMessage`.
  const { unreadCounts } = await firestore.runTransaction(
    (transaction) => authorizeConversation(transaction, context, conversationId),
    { readOnly: true },
  );
  if (unreadCounts[userId]) {
    await getConversationReference(context, conversationId).update({
      [`unreadCounts.${userId}`]: 0,
      [`hasUnread.${userId}`]: false,
    });
  }
  await markMessageEventsRead(context, conversationId, userId);
}
