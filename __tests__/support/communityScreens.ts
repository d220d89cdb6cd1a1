import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { createDocument, firestore, listDocuments } from './admin';
import { createSyncedPractice } from './createSyncedPractice';
import { renderApp } from './renderApp';
import { fillField, pressButton, selectTab } from './userActions';

const COLLEAGUE = { id: 'colleague', displayName: 'Hannah Lindqvist' };
const createdTitles = [];

// The feed is shared by all practices, so each test uses unique titles and then backdates its threads off the first
// page. Deleting them would run one trigger per thread and reply.
afterEach(async () => {
  for (const title of createdTitles.splice(0)) {
    for (const { id } of await listThreads(title)) {
      await firestore.doc(`communityThreads/${id}`).update({ createdAt: Timestamp.fromMillis(0) });
    }
  }
});

function createTitle() {
  const title = `Thread ${randomUUID().replace(/\d/g, 'x')}`;
  createdTitles.push(title);
  return title;
}

function buildPostFields(author, body, createdAt) {
  return { authorId: author.id, authorName: author.displayName, body, createdAt: Timestamp.fromMillis(createdAt) };
}

export function listThreads(title) {
  return listDocuments('communityThreads', { title });
}

export function listReplies(thread) {
  return listDocuments(`communityThreads/${thread.id}/replies`);
}

/** Also writes the derived `communityMembers` document, so that a test waits for no trigger. */
export async function createCommunityMember(userFields = {}) {
  const member = await (await createSyncedPractice()).createMember('associate', userFields);
  await createDocument('communityMembers', { id: member.id, membershipIds: [member.membershipId] });
  return member;
}

/** Its `createdAt` is in the future, so that it precedes the threads of concurrent tests in the feed. */
export function createThread(author = COLLEAGUE) {
  return createDocument('communityThreads', {
    ...buildPostFields(author, 'Question', Date.now() + DAY_MS),
    title: createTitle(),
  });
}

export function createReply(thread, body, { author = COLLEAGUE, createdAt = Date.now() } = {}) {
  return createDocument(`communityThreads/${thread.id}/replies`, {
    ...buildPostFields(author, body, createdAt),
    threadId: thread.id,
  });
}

export async function openThread({ title }) {
  await selectTab('Community');
  await pressButton(new RegExp(title));
}

export async function renderColleagueThread() {
  const [user, thread] = await Promise.all([createCommunityMember(), createThread()]);
  const app = await renderApp({ user });
  await openThread(thread);
  await screen.findByText('No replies yet');
  return { app, user, thread };
}

export async function openThreadComposer() {
  await selectTab('Community');
  await pressButton('New thread');
}

/** Opens the thread composer and enters a unique title and `body`. */
export async function renderFilledComposer(body, userFields = {}) {
  const user = await createCommunityMember(userFields);
  const title = createTitle();
  const app = await renderApp({ user });
  await openThreadComposer();
  await fillField('Title', title);
  await fillField('Your post', body);
  return { app, user, title };
}

export async function sendReply(body) {
  await fillField('Your reply', body);
  await pressButton('Send');
}
