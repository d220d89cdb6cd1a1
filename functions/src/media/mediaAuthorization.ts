import { isConsultationIdOf, type MediaParent } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { authorizeConversation } from '../chat/conversationDocuments';
import { authorizeAuthor, findConsultation } from '../consultations/consultationRecord';
import { assertAllowed, authorizePatient } from '../core/authorization';
import type { CallContext } from '../core/context';
import { findMedia, type Media } from './mediaRecord';

type ClinicalPermission = 'clinical.view' | 'clinical.edit';

/**
 * Returns the parent's practice, or throws `not_allowed` unless the caller may access the parent record.
 * A test or a consultation requires `permission` and need not exist yet; a conversation requires `chat`.
 */
export async function authorizeMediaParent(
  transaction: Transaction,
  context: CallContext,
  { parentType, parentId, patientId }: MediaParent,
  permission: ClinicalPermission,
): Promise<{ practiceId: string }> {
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
