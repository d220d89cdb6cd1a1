import { serverTimestamp } from 'firebase/firestore';
import { DEFAULT_PERMISSIONS } from '@sorrel/domain';
import { buildMessage, buildReply, buildTemplate, buildThread, buildUser, PRACTICE_ID } from './documentBuilders';

/** `filterFields` names the equality filters of the app's list query; `changes` is the payload of an update. */
function buildFixture(documentPath, fields, filterFields = [], changes = fields) {
  return {
    documentPath,
    collectionPath: documentPath.slice(0, documentPath.lastIndexOf('/')),
    fields,
    filters: Object.fromEntries(filterFields.map((field) => [field, fields[field]])),
    changes,
  };
}

/**
 * Returns one document per collection, with `userId` as its user, assignee, provider, staff member or draft author.
 * `authorId` is the sender of the message and the author of the posts.
 */
export function buildAccessFixtures(userId, authorId = userId) {
  const practiceId = PRACTICE_ID;
  const id = `record-of-${userId}`;
  const patientId = id;
  const devicePath = `users/${userId}/devices/token`;
  const draft = { patientId, authorId: userId, state: 'draft' };

  return {
    users: buildFixture(`users/${userId}`, buildUser(userId), ['email'], { language: 'es' }),
    devices: buildFixture(devicePath, { registeredAt: serverTimestamp() }),
    pushMessages: buildFixture(`${devicePath}/pushMessages/${id}`, { kind: 'booking', opaqueId: id }),
    noteTemplates: buildFixture(`users/${userId}/noteTemplates/${id}`, buildTemplate()),
    practices: buildFixture(`practices/${practiceId}`, { name: 'Riverside Nutrition' }),
    memberships: buildFixture(
      `memberships/${practiceId}_owner`,
      { practiceId, userId: 'owner', role: 'owner', permissions: DEFAULT_PERMISSIONS.owner },
      ['practiceId'],
    ),
    patients: buildFixture(`patients/${id}`, { practiceId, assignedUserId: userId }, ['practiceId', 'assignedUserId']),
    appointments: buildFixture(`appointments/${id}`, { practiceId, patientId, providerUserId: userId }, [
      'practiceId',
      'providerUserId',
    ]),
    medicalHistories: buildFixture(`medicalHistories/${patientId}`, { patientId }, ['patientId']),
    measurements: buildFixture(`measurements/${id}`, { patientId, weightKg: 70 }, ['patientId']),
    measurementSeries: buildFixture(`measurementSeries/${patientId}`, { patientId }, ['patientId']),
    tests: buildFixture(`tests/${id}`, { patientId, name: 'Lipid panel' }, ['patientId']),
    plans: buildFixture(`plans/${id}`, { patientId, title: 'Spring plan' }, ['patientId']),
    formResponses: buildFixture(`formResponses/${id}`, { patientId, formTitle: 'Intake' }, ['patientId']),
    'consultations (signed)': buildFixture(
      `consultations/signed_${userId}`,
      { ...draft, practiceId, state: 'signed' },
      ['patientId', 'state'],
    ),
    'consultations (draft)': buildFixture(`consultations/draft_${userId}`, { ...draft, practiceId }, [
      'practiceId',
      'authorId',
      'state',
    ]),
    'consultations (draft, no practiceId)': buildFixture(`consultations/${id}`, draft, [
      'patientId',
      'authorId',
      'state',
    ]),
    payments: buildFixture(`payments/${id}`, { practiceId, patientId, amount: 50 }, ['practiceId']),
    conversations: buildFixture(`conversations/${id}`, { practiceId, staffIds: [userId, 'assistant'] }, ['practiceId']),
    messages: buildFixture(`conversations/${id}/messages/${id}`, buildMessage(authorId)),
    notificationEvents: buildFixture(
      `notificationEvents/${id}`,
      { userId, practiceId, read: false },
      ['userId', 'practiceId'],
      { read: true },
    ),
    communityThreads: buildFixture(`communityThreads/${id}`, buildThread(authorId)),
    replies: buildFixture(`communityThreads/${id}/replies/${id}`, buildReply(authorId, id)),
    auditEvents: buildFixture(`auditEvents/${id}`, { practiceId, patientId, actorId: userId }, ['practiceId']),
    communityMembers: buildFixture('communityMembers/associate', { userId: 'associate' }, ['userId']),
    communityReports: buildFixture(`communityReports/${id}`, { reporterId: userId }, ['reporterId']),
    signInCodes: buildFixture(`signInCodes/${id}`, { userId }, ['userId']),
    media: buildFixture(`media/${id}`, { practiceId, uploaderId: userId }, ['practiceId', 'uploaderId']),
    chunks: buildFixture(`media/${id}/chunks/0`, { index: 0 }),
    uploadLeases: buildFixture(`uploadLeases/${id}`, {}),
    draftTombstones: buildFixture(`draftTombstones/discarded_${userId}`, { revision: 1, saveReceipts: [] }),
    processedMessages: buildFixture(`conversations/${id}/processedMessages/${id}`, {}, [], { userId }),
    undeclaredCollection: buildFixture(`undeclaredCollection/${id}`, { practiceId, userId }, ['practiceId', 'userId']),
    undeclaredSubcollection: buildFixture(`users/${userId}/undeclaredSubcollection/${id}`, { userId }),
  };
}

/** Returns the fixtures of `userId` as the argument of `seedDocuments`. */
export function buildAccessDocuments(userId) {
  const fixtures = Object.values(buildAccessFixtures(userId));
  return Object.fromEntries(fixtures.map(({ documentPath, fields }) => [documentPath, fields]));
}
