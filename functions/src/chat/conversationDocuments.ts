import { canOpenConversation, conversationSchema, parseRecord, type Conversation } from '@sorrel/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { assertAllowed, findMembership } from '../core/authorization';
import type { CallContext, ServerContext } from '../core/context';

export function getConversationReference(context: ServerContext, conversationId: string): DocumentReference {
  return context.firestore.doc(`conversations/${conversationId}`);
}

export async function findConversation(
  transaction: Transaction,
  context: ServerContext,
  conversationId: string,
): Promise<Conversation | null> {
  return parseRecord(conversationSchema, await transaction.get(getConversationReference(context, conversationId)));
}

/** Throws `not_allowed` unless the caller has the `chat` permission and is in the conversation's `staffIds`. */
export async function authorizeConversation(
  transaction: Transaction,
  context: CallContext,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await findConversation(transaction, context, conversationId);
  assertAllowed(conversation);
  const membership = await findMembership(transaction, context, conversation.practiceId, context.userId);
  assertAllowed(membership && canOpenConversation(membership, conversation));
  return conversation;
}
