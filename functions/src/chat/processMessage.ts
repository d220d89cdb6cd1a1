import {
  canOpenConversation,
  conversationSchema,
  isHistoricalEvent,
  messageSchema,
  parseRecord,
  selectLastMessage,
  type Conversation,
  type Message,
} from '@sorrel/domain';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { notifyMembers } from '../notifications/notifyMembers';
import { buildUnreadFields } from './buildUnreadFields';
import { findConversation, getConversationReference } from './conversationDocuments';
import { markMessageEventsRead } from './messageEvents';

/** Bounds the reads per message when a whole history is imported at once. */
const LATER_MESSAGE_LIMIT = 50;

/** Returns the ids of those known to have read a message: its sender and the senders of later messages. */
async function listReaderIds(messageDocument: DocumentSnapshot): Promise<string[]> {
  const messages = await messageDocument.ref.parent
    .orderBy('createdAt')
    .startAfter(messageDocument)
    .limit(LATER_MESSAGE_LIMIT)
    .select('senderId')
    .get();
  return [messageDocument, ...messages.docs].map((document) => document.get('senderId'));
}

function incrementUnreadCounts({ staffIds, unreadCounts }: Conversation, readerIds: string[]): Record<string, number> {
  return Object.fromEntries(
    staffIds.map((userId) => [userId, (unreadCounts[userId] ?? 0) + (readerIds.includes(userId) ? 0 : 1)]),
  );
}

/** The marker is the last write for a message, so it exists only when every other step has succeeded. */
function getMarkerReference(context: ServerContext, conversationId: string, messageId: string): DocumentReference {
  return getConversationReference(context, conversationId).collection('processedMessages').doc(messageId);
}

/**
 * Applies `message` to the conversation's derived fields, once. A staff member's reply, which may come from the
 * computer version, resets that member's unread count. An imported old message increments no count.
 */
function applyMessage(
  context: ServerContext,
  conversationId: string,
  message: Message,
  readerIds: string[],
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const marker = await transaction.get(getMarkerReference(context, conversationId, message.id));
    if (marker.exists) return;
    const conversation = await findConversation(transaction, context, conversationId);
    if (!conversation) return;

    const lastMessage = selectLastMessage(conversation.lastMessage, message);
    const unreadCounts = isHistoricalEvent(message.createdAt, context.clock.getNow())
      ? { ...conversation.unreadCounts }
      : incrementUnreadCounts(conversation, readerIds);
    if (lastMessage.id === message.id && unreadCounts[message.senderId]) unreadCounts[message.senderId] = 0;

    transaction.create(marker.ref, {});
    transaction.update(getConversationReference(context, conversationId), {
      ...buildUnreadFields(unreadCounts),
      lastMessage,
      lastActivityAt: Timestamp.fromMillis(lastMessage.createdAt),
    });
  });
}

export async function processMessage(context: ServerContext, conversationId: string, messageId: string): Promise<void> {
  if ((await getMarkerReference(context, conversationId, messageId).get()).exists) return;

  const reference = getConversationReference(context, conversationId);
  const [conversationDocument, messageDocument] = await Promise.all([
    reference.get(),
    reference.collection('messages').doc(messageId).get(),
  ]);
  const conversation = parseRecord(conversationSchema, conversationDocument);
  const message = parseRecord(messageSchema, messageDocument);
  if (!conversation || !message) return;
  const readerIds = await listReaderIds(messageDocument);

  // Events are written first: an incremented counter makes an open screen call `markConversationRead`, which must
  // find them.
  if (conversation.memberIds.includes(message.senderId)) {
    await notifyMembers(context, {
      sourcePath: messageDocument.ref.path,
      practiceId: conversation.practiceId,
      kind: 'message',
      targetType: 'conversation',
      targetId: conversationId,
      createdAt: message.createdAt,
      isRecipient: (membership) =>
        canOpenConversation(membership, conversation) && !readerIds.includes(membership.userId),
    });
  } else {
    await markMessageEventsRead(context, conversationId, message.senderId, message.createdAt);
  }
  await applyMessage(context, conversationId, message, readerIds);
}
