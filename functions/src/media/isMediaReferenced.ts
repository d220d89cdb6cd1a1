import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import type { Media } from './mediaRecord';

export async function isMediaReferenced(
  transaction: Transaction,
  context: ServerContext,
  media: Media,
): Promise<boolean> {
  if (media.parentType !== 'conversation') return media.attached;
  // The phone writes a message directly, so nothing sets `attached` on its file.
  const messages = context.firestore.collection(`conversations/${media.parentId}/messages`);
  return !(await transaction.get(messages.where('fileKey', '==', media.id).limit(1))).empty;
}
