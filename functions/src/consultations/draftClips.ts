import { AppError } from '@sorrel/domain';
import { FieldValue, type DocumentData, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { assertNotSigned, findConsultation, getConsultationReference } from './consultationRecord';

// These functions leave `revision` unchanged, so a clip never conflicts with a text save. The caller authorizes.

async function updateDraftClips(
  transaction: Transaction,
  context: ServerContext,
  consultationId: string,
  changes: DocumentData,
): Promise<void> {
  const draft = await findConsultation(transaction, context, consultationId);
  if (!draft) throw new AppError('draft_missing', `Consultation ${consultationId} does not exist`);
  assertNotSigned(draft);
  transaction.set(getConsultationReference(context, consultationId), changes, { merge: true });
}

export function attachClip(
  transaction: Transaction,
  context: ServerContext,
  consultationId: string,
  { key, durationSeconds }: { key: string; durationSeconds: number | null },
): Promise<void> {
  return updateDraftClips(transaction, context, consultationId, {
    audioKeys: FieldValue.arrayUnion(key),
    audioDurations: { [key]: durationSeconds },
  });
}

export function detachClip(
  transaction: Transaction,
  context: ServerContext,
  consultationId: string,
  key: string,
): Promise<void> {
  return updateDraftClips(transaction, context, consultationId, {
    audioKeys: FieldValue.arrayRemove(key),
    audioDurations: { [key]: FieldValue.delete() },
  });
}
