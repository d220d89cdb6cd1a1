import {
  canOpenConversation,
  conversationSchema,
  messageSchema,
  parseRecord,
  selectLastMessage,
  type Conversation,
  type Message,
} from '@sorrel/domain';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { notifyMembers } from '../notifications/notifyMembers';
import { findConversation, getConversationReference } from './conversationDocuments';
import { markMessageEventsRead } from './markMessageEventsRead';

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

/**
 * Applies `message` to the conversation's derived fields, once. A staff member's reply, which may come from the
 * computer version, resets that member's unread count; `isSenderCountReset` reports it.
 */
function applyMessage(
  context: ServerContext,
  conversationId: string,
  message: Message,
  readerIds: string[],
): Promise<{ isSenderCountReset: boolean }> {
  const reference = getConversationReference(context, conversationId);
  return context.firestore.runTransaction(async (transaction) => {
    const conversation = await findConversation(transaction, context, conversationId);
    const marker = await transaction.get(reference.collection('processedMessages').doc(message.id));
    if (!conversation || marker.exists) return { isSenderCountReset: false };

    const lastMessage = selectLastMessage(conversation.lastMessage, message);
    const unreadCounts = incrementUnreadCounts(conversation, readerIds);
    const isSenderCountReset = lastMessage.id === message.id && Boolean(unreadCounts[message.senderId]);
    if (isSenderCountReset) unreadCounts[message.senderId] = 0;

    transaction.create(marker.ref, {});
    transaction.update(reference, {
      lastMessage,
      unreadCounts,
      lastActivityAt: Timestamp.fromMillis(lastMessage.createdAt),
    });
    return { isSenderCountReset };
  });
}

export async function processMessage(context: ServerContext, conversationId: string, messageId: string): Promise<void> {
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
  }
  const { isSenderCountReset } = await applyMessage(context, conversationId, message, readerIds);
  if (isSenderCountReset) await markMessageEventsRead(context, conversationId, message.senderId);
}
