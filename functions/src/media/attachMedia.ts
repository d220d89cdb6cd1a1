import { AppError, type MediaParent } from '@sorrel/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { assertAllowed } from '../core/authorization';
import type { CallContext } from '../core/context';
import { findMedia, getMediaReference, isBoundTo } from './mediaRecord';

/**
 * Verifies that `key` is a complete upload bound to the given parent and patient, and marks it attached: it no longer
 * expires and cannot be removed. Reads and then writes, so call it after the last other read of `transaction`.
 */
export async function attachMedia(
  transaction: Transaction,
  context: CallContext,
  { key, ...parent }: MediaParent & { key: string },
): Promise<{ contentType: string }> {
  const media = await findMedia(transaction, context, key);
  assertAllowed(media && isBoundTo(media, parent) && (media.attached || media.uploaderId === context.userId));
  if (media.state !== 'complete') throw new AppError('upload_incomplete', `Media ${key} has state ${media.state}`);

  if (!media.attached) {
    transaction.update(getMediaReference(context, key), { attached: true, deleteAt: FieldValue.delete() });
  }
  return { contentType: media.contentType };
}
