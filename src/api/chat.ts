import {
  conversationSchema,
  getErrorReason,
  messageSchema,
  parseRecord,
  type Membership,
  type Message,
} from '@sorrel/domain';
import { collection, doc, getDocFromServer, limit, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import type { Backend } from './backend';
import { commitWrites } from './commitWrites';
import { defineDocumentQuery, defineListQuery, definePagedQuery } from './remoteQuery';
import { runRequest } from './runRequest';

/** The tab badge shows at most "99+", and each of these conversations adds at least one to it. */
const UNREAD_CONVERSATION_LIMIT = 100;

/** A denial means that the user was removed from the conversation, so it also evicts the cached messages. */
export function buildConversationQuery(conversationId: string) {
  const conversationQuery = defineDocumentQuery(
    { name: 'conversation', conversationId },
    conversationSchema,
    `conversations/${conversationId}`,
  );
  return { ...conversationQuery, evictOnDenial: { conversationId } };
}

export type ConversationsExtent = 'firstPage' | 'allPages';

/** Most recently active first. Each `extent` has its own cache entry, because the two are read with different limits. */
export function buildConversationsQuery(
  { practiceId, userId }: Membership,
  rowLimit: number,
  extent: ConversationsExtent,
) {
  return definePagedQuery({ name: 'conversations', extent }, conversationSchema, rowLimit, (firestore) =>
    query(
      collection(firestore, 'conversations'),
      where('practiceId', '==', practiceId),
      where('staffIds', 'array-contains', userId),
      orderBy('lastActivityAt', 'desc'),
    ),
  );
}

export function buildUnreadConversationsQuery({ practiceId, userId }: Membership) {
  return defineListQuery({ name: 'unreadConversations' }, conversationSchema, (firestore) =>
    query(
      collection(firestore, 'conversations'),
      where('practiceId', '==', practiceId),
      where('staffIds', 'array-contains', userId),
      where(`hasUnread.${userId}`, '==', true),
      limit(UNREAD_CONVERSATION_LIMIT),
    ),
  );
}

export function buildMessagesKey(conversationId: string) {
  return { name: 'messages', conversationId };
}

/** Newest first. */
export function buildMessagesQuery(conversationId: string, rowLimit: number) {
  return definePagedQuery(buildMessagesKey(conversationId), messageSchema, rowLimit, (firestore) =>
    query(collection(firestore, `conversations/${conversationId}/messages`), orderBy('createdAt', 'desc')),
  );
}

/** Creates `message` with the server's time and returns it as stored. Safe to repeat. */
export async function createMessage(backend: Backend, conversationId: string, message: Message): Promise<Message> {
  const { id, ...fields } = message;
  const reference = doc(backend.firestore, `conversations/${conversationId}/messages/${id}`);
  const fetchMessage = () => runRequest(async () => parseRecord(messageSchema, await getDocFromServer(reference)));

  try {
    await commitWrites(backend, (transaction) =>
      transaction.set(reference, { ...fields, createdAt: serverTimestamp() }),
    );
  } catch (error) {
    // The rules allow only a create, so they also deny the replay of an attempt whose response was lost.
    const storedMessage = getErrorReason(error) === 'not_allowed' ? await fetchMessage() : null;
    if (!storedMessage) throw error;
    return storedMessage;
  }
  // This read shares the listeners' ordered stream, so no snapshot that lacks the message can follow it.
  return (await fetchMessage().catch(() => null)) ?? message;
}
