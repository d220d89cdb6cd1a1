import {
  conversationSchema,
  parseRecord,
  parseRecords,
  type Conversation,
  type CreateConversationRequest,
} from '@sorrel/domain';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { assertAllowed } from '../core/authorization';
import type { CallContext } from '../core/context';
import { getConversationReference } from './conversationDocuments';
import { authorizeChatPatients, buildMemberNames } from './conversationMembers';

async function findDirectConversation(
  transaction: Transaction,
  context: CallContext,
  practiceId: string,
  memberIds: string[],
): Promise<Conversation | undefined> {
  const query = context.firestore
    .collection('conversations')
    .where('practiceId', '==', practiceId)
    .where('kind', '==', 'direct')
    .where('memberIds', '==', memberIds);
  const conversations = parseRecords(conversationSchema, (await transaction.get(query)).docs);
  // Another product may have created several for one patient.
  return conversations.find(({ staffIds }) => staffIds.includes(context.userId)) ?? conversations[0];
}

function joinConversation(transaction: Transaction, context: CallContext, conversation: Conversation): void {
  if (conversation.staffIds.includes(context.userId)) return;
  transaction.update(getConversationReference(context, conversation.id), {
    staffIds: FieldValue.arrayUnion(context.userId),
  });
}

export function createConversation(
  context: CallContext,
  { conversationId, kind, patientIds, title }: CreateConversationRequest,
): Promise<{ conversationId: string }> {
  return context.firestore.runTransaction(async (transaction) => {
    const { practiceId, patients } = await authorizeChatPatients(transaction, context, patientIds);
    const memberIds = patients.map((patient) => patient.id);

    if (kind === 'direct') {
      const directConversation = await findDirectConversation(transaction, context, practiceId, memberIds);
      if (directConversation) {
        joinConversation(transaction, context, directConversation);
        return { conversationId: directConversation.id };
      }
    }

    const document = await transaction.get(getConversationReference(context, conversationId));
    if (document.exists) {
      // Only a retry after a lost response may reuse an id, and it finds the caller's own group.
      const existing = parseRecord(conversationSchema, document);
      assertAllowed(kind === 'group' && existing?.kind === 'group');
      assertAllowed(existing.practiceId === practiceId && existing.staffIds.includes(context.userId));
      return { conversationId };
    }

    // Deleting a conversation leaves its messages, which a new conversation with the same id would expose.
    const messages = document.ref.collection('messages');
    assertAllowed((await transaction.get(messages.limit(1))).empty);

    transaction.create(document.ref, {
      practiceId,
      kind,
      title: title ?? null,
      memberIds,
      staffIds: [context.userId],
      channelRef: messages.path,
      memberNames: buildMemberNames(patients),
      lastActivityAt: Timestamp.fromMillis(context.clock.getNow()),
    });
    return { conversationId };
  });
}
