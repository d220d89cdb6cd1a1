import { buildMembershipId, DEFAULT_PERMISSIONS } from '@sorrel/domain';
import { serverTimestamp } from 'firebase/firestore';

export const PRACTICE_ID = 'practice';

/** Returns `{[path]: fields}`, to be spread into the argument of `seedDocuments`. */
export function buildMembershipEntry(userId, role, overrides = {}) {
  const fields = { practiceId: PRACTICE_ID, userId, role, permissions: DEFAULT_PERMISSIONS[role], ...overrides };
  return { [`memberships/${buildMembershipId(fields.practiceId, userId)}`]: fields };
}

export function buildUser(userId) {
  return { email: `${userId}@sorrel.test`, displayName: `Name of ${userId}` };
}

export function buildTemplate() {
  return { name: 'Follow-up', reason: '', notes: 'Appetite:', assessment: '', planChanges: '' };
}

export function buildMessage(senderId) {
  return { senderId, kind: 'text', text: 'Hello', fileKey: null, fileName: null, createdAt: serverTimestamp() };
}

function buildPost(authorId) {
  return { authorId, authorName: buildUser(authorId).displayName, body: 'Any advice?', createdAt: serverTimestamp() };
}

export function buildThread(authorId) {
  return { ...buildPost(authorId), title: 'Fiber targets' };
}

export function buildReply(authorId, threadId) {
  return { ...buildPost(authorId), threadId };
}

export function omitField(fields, fieldName) {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => name !== fieldName));
}
