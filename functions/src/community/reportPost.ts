import { AppError, hasPermission, membershipSchema, parseRecords, type ReportPostRequest } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { assertAllowed } from '../core/authorization';
import type { CallContext } from '../core/context';

/** Throws `not_allowed` unless the caller has the `community` permission in at least one practice. */
async function authorizeCommunityMember({ firestore, userId }: CallContext): Promise<void> {
  const documents = await firestore.collection('memberships').where('userId', '==', userId).get();
  const memberships = parseRecords(membershipSchema, documents.docs);
  assertAllowed(memberships.some((membership) => hasPermission(membership, 'community')));
}

export async function reportPost(context: CallContext, { threadId, replyId = null }: ReportPostRequest): Promise<void> {
  await authorizeCommunityMember(context);

  const { firestore, userId } = context;
  const threadReference = firestore.doc(`communityThreads/${threadId}`);
  const postReference = replyId ? threadReference.collection('replies').doc(replyId) : threadReference;
  // `idField` excludes the colon, so the id is unique per post and user.
  const reportReference = firestore.doc(`communityReports/${threadId}:${replyId ?? ''}:${userId}`);

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reportReference)).exists) return;
    const post = await transaction.get(postReference);
    if (!post.exists) throw new AppError('post_deleted', `Document ${postReference.path} does not exist`);

    transaction.create(reportReference, {
      threadId,
      replyId,
      reporterId: userId,
      createdAt: Timestamp.fromMillis(context.clock.getNow()),
    });
    transaction.update(postReference, { reported: true });
  });
}
