import type { ServerContext } from '../core/context';

/**
 * Updates the thread's `replyCount`, or deletes its replies when the thread no longer exists.
 * Recounting, unlike incrementing, is correct under duplicate and out-of-order delivery.
 */
export async function syncThreadDerivedFields({ firestore }: ServerContext, threadId: string): Promise<void> {
  const reference = firestore.doc(`communityThreads/${threadId}`);
  const replies = reference.collection('replies');

  const threadExists = await firestore.runTransaction(async (transaction) => {
    const thread = await transaction.get(reference);
    if (!thread.exists) return false;

    const replyCount = (await transaction.get(replies.count())).data().count;
    if (replyCount !== thread.get('replyCount')) transaction.update(reference, { replyCount });
    return true;
  });
  if (!threadExists) await firestore.recursiveDelete(replies);
}
