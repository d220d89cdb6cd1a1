import { randomUUID } from 'node:crypto';
import {
  AppError,
  assertMediaSize,
  countMediaChunks,
  type CallableResponse,
  type StartMediaUploadRequest,
} from '@sorrel/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { assertNotSigned, findConsultation } from '../consultations/consultationRecord';
import { assertAllowed } from '../core/authorization';
import { authorizeMediaParent } from './mediaAuthorization';
import type { MediaContext } from './MediaContext';
import { findMedia, getMediaReference, getUploadExpiry, isBoundTo, type Media } from './mediaRecord';
import { renewUploadLease } from './uploadLeases';

async function createOrResumeUpload(
  transaction: Transaction,
  context: MediaContext,
  { key, parentType, parentId, patientId = null, sizeBytes, durationSeconds = null }: StartMediaUploadRequest,
): Promise<Media> {
  const parent = { parentType, parentId, patientId: parentType === 'conversation' ? null : patientId };
  const { practiceId } = await authorizeMediaParent(transaction, context, parent, 'clinical.edit');
  const reference = getMediaReference(context, key);
  const deleteAt = Timestamp.fromMillis(getUploadExpiry(context));

  const media = await findMedia(transaction, context, key);
  if (media) {
    assertAllowed(media.uploaderId === context.userId && isBoundTo(media, parent));
    if (media.sizeBytes !== sizeBytes) {
      throw new AppError('invalid_request', `sizeBytes ${sizeBytes} differs from the stored value ${media.sizeBytes}`);
    }
    if (media.state === 'uploading') transaction.update(reference, { deleteAt });
    return media;
  }

  if (parentType === 'consultation') assertNotSigned(await findConsultation(transaction, context, parentId));
  const fields: Omit<Media, 'id'> = {
    ...parent,
    generation: randomUUID(),
    practiceId,
    uploaderId: context.userId,
    state: 'uploading',
    contentType: '',
    sizeBytes,
    durationSeconds,
    attached: false,
  };
  transaction.create(reference, { ...fields, deleteAt });
  return { id: key, ...fields };
}

export async function startMediaUpload(
  context: MediaContext,
  request: StartMediaUploadRequest,
): Promise<CallableResponse<'startMediaUpload'>> {
  assertMediaSize(request.sizeBytes);
  const media = await context.firestore.runTransaction(async (transaction) => {
    const upload = await createOrResumeUpload(transaction, context, request);
    if (upload.parentType === 'conversation') renewUploadLease(transaction, context, upload.id);
    return upload;
  });
  const missingChunkIndex = await context.blobStore.findMissingChunk(media);
  return { nextChunkIndex: missingChunkIndex ?? countMediaChunks(media.sizeBytes) };
}
