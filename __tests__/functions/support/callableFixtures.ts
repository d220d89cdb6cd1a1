import { buildMembershipId, DAY_MS, PERMISSIONS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getSignInCodeReference, hashSignInCode } from '../../../functions/src/signIn/signInCodeStore';
import { createServerContext } from '../../support/createApi';
import { PNG_BYTES } from '../../support/mediaFiles';

/** The assignee, provider, author, uploader and conversation staff member of every record of the `home` practice. */
export const CALLER_ID = 'home-user';
export const CALLER_EMAIL = 'priya@sorrel.test';
export const SIGN_IN_CODE = '482913';
export const CLINICAL_TEXT = 'Coeliac disease';
export const PATIENT_DETAILS = {
  firstName: 'Lucía',
  lastName: 'Fernández',
  birthDate: '1985-06-14',
  sex: 'female',
  phone: '+34 612 345 678',
  email: 'lucia@patient.test',
};
export const VISIT_START = Date.UTC(2025, 2, 3, 10);

export function buildMembershipEntry(practiceId, userId, role, permissions = PERMISSIONS) {
  return { [`memberships/${buildMembershipId(practiceId, userId)}`]: { practiceId, userId, role, permissions } };
}

/** Returns the documents of one practice by path. Each id starts with `prefix`. */
function buildPracticeDocuments(prefix) {
  const [practiceId, userId, patientId] = [`${prefix}-practice`, `${prefix}-user`, `${prefix}-patient`];
  const start = Timestamp.fromMillis(VISIT_START);
  const previousStart = Timestamp.fromMillis(VISIT_START - DAY_MS);
  const appointment = { practiceId, patientId, providerUserId: userId, durationMin: 30, source: 'patient_booking' };
  const consultation = { practiceId, patientId, authorId: userId, notes: CLINICAL_TEXT, revision: 1 };
  const conversationPath = `conversations/${prefix}-conversation`;
  const media = {
    generation: 'first',
    practiceId,
    patientId,
    uploaderId: userId,
    parentType: 'test',
    parentId: `${prefix}-test`,
    sizeBytes: PNG_BYTES.length,
  };

  return {
    ...buildMembershipEntry(practiceId, userId, 'owner'),
    [`practices/${practiceId}`]: { name: 'Riverside Nutrition', timezone: 'Europe/Madrid', currency: 'EUR' },
    [`users/${userId}`]: { displayName: 'Priya Nair' },
    [`patients/${patientId}`]: { ...PATIENT_DETAILS, practiceId, assignedUserId: userId, archived: false },
    [`appointments/${prefix}-appointment`]: { ...appointment, start, state: 'pending' },
    [`appointments/${prefix}-confirmed`]: { ...appointment, start: previousStart, state: 'confirmed' },
    [`measurements/${prefix}-measurement`]: { patientId, takenAt: start, weightKg: 70 },
    [`tests/${prefix}-test`]: { patientId, name: CLINICAL_TEXT, takenOn: '2025-03-03' },
    [`plans/${prefix}-plan`]: { patientId, title: CLINICAL_TEXT, startDate: '2025-03-03', state: 'active' },
    [`consultations/${prefix}-draft`]: { ...consultation, state: 'draft' },
    [`consultations/${prefix}-signed`]: { ...consultation, state: 'signed' },
    [`formResponses/${prefix}-response`]: { patientId, answers: CLINICAL_TEXT, submittedAt: start },
    [`payments/${prefix}-payment`]: { practiceId, patientId, amount: 50, currency: 'EUR', state: 'pending' },
    [conversationPath]: {
      practiceId,
      kind: 'group',
      memberIds: [patientId],
      staffIds: [userId],
      unreadCounts: { [userId]: 1 },
    },
    [`${conversationPath}/messages/first`]: { senderId: patientId, text: CLINICAL_TEXT, createdAt: start },
    [`media/${prefix}-started`]: { ...media, state: 'uploading' },
    [`media/${prefix}-uploaded`]: { ...media, state: 'uploading' },
    [`media/${prefix}-uploaded/chunks/first-0`]: { bytes: PNG_BYTES },
    [`media/${prefix}-file`]: { ...media, state: 'complete', contentType: 'image/png' },
  };
}

/** Returns two practices, `home` and `foreign`, a community thread and the caller's unused sign-in code. */
export function buildCallableDocuments() {
  const context = createServerContext();
  return {
    ...buildPracticeDocuments('home'),
    ...buildPracticeDocuments('foreign'),
    ...buildMembershipEntry('home-practice', 'home-colleague', 'associate'),
    ...buildMembershipEntry('foreign-practice', 'foreign-colleague', 'associate'),
    'communityThreads/thread': { authorId: 'foreign-user' },
    'communityThreads/thread/replies/reply': { authorId: 'foreign-user' },
    [getSignInCodeReference(context, CALLER_EMAIL).path]: {
      codeHash: hashSignInCode(context, CALLER_EMAIL, SIGN_IN_CODE),
      expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS),
      attemptCount: 0,
      requestTimes: [],
    },
  };
}
