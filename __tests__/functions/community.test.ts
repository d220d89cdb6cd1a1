import { Timestamp } from 'firebase-admin/firestore';
import { syncThreadDerivedFields } from '../../functions/src/community/syncThreadDerivedFields';
import { createDocument, firestore, listDocuments, readDocument } from '../support/admin';
import { createServerContext } from '../support/createApi';
import { createTestPractice } from '../support/createTestPractice';
import { waitUntil } from '../support/waitUntil';

let owner, associate, assistant;

beforeAll(async () => {
  const practice = await createTestPractice();
  owner = practice.owner;
  [associate, assistant] = await Promise.all([practice.createMember('associate'), practice.createMember('assistant')]);
});

async function createThread(replyIds = []) {
  const post = { authorId: 'colleague', authorName: 'Beatriz Lemos', body: 'Any advice?', createdAt: Timestamp.now() };
  const { id: threadId } = await createDocument('communityThreads', { ...post, title: 'Night shifts' });
  const threadPath = `communityThreads/${threadId}`;
  for (const id of replyIds) await createDocument(`${threadPath}/replies`, { ...post, id, threadId });
  return { threadId, threadPath };
}

function expectReplyCount(threadPath, expected) {
  return waitUntil(async () => expect((await readDocument(threadPath)).replyCount).toBe(expected));
}

describe('reportPost', () => {
  test('marks a thread as reported, with one report per user', async () => {
    const { threadId, threadPath } = await createThread();

    for (const user of [owner, owner, associate]) await user.api.reportPost({ threadId, replyId: null });

    expect(await listDocuments('communityReports', { threadId })).toHaveLength(2);
    expect((await readDocument(threadPath)).reported).toBe(true);
  });

  test('marks a reported reply and not its thread', async () => {
    const { threadId, threadPath } = await createThread(['first']);

    await owner.api.reportPost({ threadId, replyId: 'first' });

    expect((await readDocument(`${threadPath}/replies/first`)).reported).toBe(true);
    expect(await readDocument(threadPath)).not.toHaveProperty('reported');
  });

  test('rejects a post that was deleted', async () => {
    await expect(owner.api.reportPost({ threadId: 'deleted' })).rejects.toMatchObject({ reason: 'post_deleted' });
  });

  test('rejects a caller without the community permission', async () => {
    const { threadId } = await createThread();

    await expect(assistant.api.reportPost({ threadId })).rejects.toMatchObject({ reason: 'not_allowed' });
  });
});

describe('thread triggers', () => {
  test('counts a reply once when its trigger is delivered twice', async () => {
    const { threadId, threadPath } = await createThread(['first']);
    await expectReplyCount(threadPath, 1);

    await syncThreadDerivedFields(createServerContext(), threadId);

    await expectReplyCount(threadPath, 1);
  });

  test('lowers replyCount when a reply is deleted', async () => {
    const { threadPath } = await createThread(['first', 'second']);
    await expectReplyCount(threadPath, 2);

    await firestore.doc(`${threadPath}/replies/first`).delete();

    await expectReplyCount(threadPath, 1);
  });

  test('deletes the replies of a deleted thread', async () => {
    const { threadPath } = await createThread(['first']);
    await expectReplyCount(threadPath, 1);

    await firestore.doc(threadPath).delete();

    await waitUntil(async () => expect(await listDocuments(`${threadPath}/replies`)).toEqual([]));
  });
});
