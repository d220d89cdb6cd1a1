import { communityReplySchema, communityThreadSchema, getErrorReason } from '@sorrel/domain';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  orderBy,
  query,
  serverTimestamp,
  where,
  type DocumentReference,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { commitWrites } from './commitWrites';
import { defineDocumentQuery, definePagedQuery } from './remoteQuery';
import { runRequest } from './runRequest';

export interface PostKey {
  threadId: string;
  /** Absent for the thread itself. */
  replyId?: string;
}

export type PostContent = { title: string; body: string } | { threadId: string; body: string };

/** Newest first, across practices. */
export function buildThreadsQuery(rowLimit: number) {
  return definePagedQuery({ name: 'communityThreads' }, communityThreadSchema, rowLimit, (firestore) =>
    query(collection(firestore, 'communityThreads'), orderBy('createdAt', 'desc')),
  );
}

export function buildThreadQuery(threadId: string) {
  return defineDocumentQuery(
    { name: 'communityThread', threadId },
    communityThreadSchema,
    `communityThreads/${threadId}`,
  );
}

/** Newest first, so that the first page always contains a new reply. */
export function buildRepliesQuery(threadId: string, rowLimit: number) {
  return definePagedQuery({ name: 'communityReplies', threadId }, communityReplySchema, rowLimit, (firestore) =>
    query(collection(firestore, `communityThreads/${threadId}/replies`), orderBy('createdAt', 'desc')),
  );
}

function getPostReference({ firestore }: Backend, { threadId, replyId }: PostKey): DocumentReference {
  const threadReference = doc(firestore, 'communityThreads', threadId);
  return replyId ? doc(threadReference, 'replies', replyId) : threadReference;
}

/** Uses an aggregation because `getDocFromServer` shares the listeners' stream, which may still be reconnecting. */
async function isPostStored(reference: DocumentReference): Promise<boolean> {
  const snapshot = await runRequest(() =>
    getCountFromServer(query(reference.parent, where(documentId(), '==', reference.id))),
  );
  return snapshot.data().count > 0;
}

/** Safe to repeat: the rules deny a replayed create, which counts as success when the post exists. */
export async function createPost(
  backend: Backend,
  postId: string,
  fields: PostContent & { authorId: string; authorName: string },
): Promise<void> {
  const postKey = 'threadId' in fields ? { threadId: fields.threadId, replyId: postId } : { threadId: postId };
  const reference = getPostReference(backend, postKey);
  try {
    await commitWrites(backend, (transaction) =>
      transaction.set(reference, { ...fields, createdAt: serverTimestamp() }),
    );
  } catch (error) {
    if (getErrorReason(error) !== 'not_allowed' || !(await isPostStored(reference))) throw error;
  }
}

/** Safe to repeat: the rules deny a replayed delete, which counts as success when the post no longer exists. */
export async function deletePost(backend: Backend, postKey: PostKey): Promise<void> {
  const reference = getPostReference(backend, postKey);
  try {
    await commitWrites(backend, (transaction) => transaction.delete(reference));
  } catch (error) {
    if (getErrorReason(error) !== 'not_allowed' || (await isPostStored(reference))) throw error;
  }
}
