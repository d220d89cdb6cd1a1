import { conversationSchema, isConsultationIdOf, parseRecord, type MediaParent, type Membership } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { authorizeAuthor, findConsultation } from '../consultations/consultationRecord';
import { assertAllowed, authorizeMember, authorizePatient } from '../core/authorization';
import type { CallContext } from '../core/context';
import { findMedia, type Media } from './mediaRecord';

type ClinicalPermission = 'clinical.view' | 'clinical.edit';

async function authorizeConversation(
  transaction: Transaction,
  context: CallContext,
  conversationId: string,
): Promise<Membership> {
  const reference = context.firestore.doc(`conversations/${conversationId}`);
  const conversation = parseRecord(conversationSchema, await transaction.get(reference));
  assertAllowed(conversation && conversation.staffIds.includes(context.userId));
  return authorizeMember(transaction, context, conversation.practiceId, ['chat']);
}

/**
 * Returns the caller's membership, or throws `not_allowed` unless the caller may access the parent record.
 * A test or a consultation requires `permission` and need not exist yet; a conversation requires `chat`.
 */
export async function authorizeMediaParent(
  transaction: Transaction,
  context: CallContext,
  { parentType, parentId, patientId }: MediaParent,
  permission: ClinicalPermission,
): Promise<Membership> {
  if (parentType === 'conversation') return authorizeConversation(transaction, context, parentId);
  assertAllowed(patientId);

  if (parentType === 'test') {
    const test = await transaction.get(context.firestore.doc(`tests/${parentId}`));
    assertAllowed(!test.exists || test.get('patientId') === patientId);
  } else {
    const consultation = await findConsultation(transaction, context, parentId);
    assertAllowed(consultation ? consultation.patientId === patientId : isConsultationIdOf(parentId, context.userId));
    if (consultation?.state === 'draft') {
      return (await authorizeAuthor(transaction, context, consultation, permission)).membership;
    }
  }
  return (await authorizePatient(transaction, context, patientId, [permission])).membership;
}

/** Returns the caller's upload `key`. The transaction is read-only, so concurrent chunk requests take no locks. */
export function getOwnUpload(context: CallContext, key: string): Promise<Media> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const media = await findMedia(transaction, context, key);
      assertAllowed(media?.uploaderId === context.userId);
      await authorizeMediaParent(transaction, context, media, 'clinical.edit');
      return media;
    },
    { readOnly: true },
  );
}
