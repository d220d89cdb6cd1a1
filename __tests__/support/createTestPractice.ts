import { randomUUID } from 'node:crypto';
import { buildMembershipId, DAY_MS, DEFAULT_PERMISSIONS, toInstant } from '@sorrel/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { auth, createDocument, firestore } from './admin';
import { createApi } from './createApi';

const DISPLAY_NAMES = { owner: 'Irene Castro', assistant: 'Marco Silva', associate: 'Priya Nair' };

export const DEFAULT_PATIENT = {
  firstName: 'Lucía',
  lastName: 'Fernández',
  birthDate: '1985-06-14',
  sex: 'female',
  archived: false,
};

/** Creates an Auth account and its `users` document, with no membership. */
export async function createTestUser({ displayName = 'Dana Brooks', ...fields } = {}) {
  const id = randomUUID();
  const email = `${id}@sorrel.test`;
  const password = 'test-password';
  await Promise.all([
    auth.createUser({ uid: id, email, password }),
    createDocument('users', { id, email, displayName, createdAt: Timestamp.now(), ...fields }),
  ]);
  return { id, email, password, displayName, api: createApi(id) };
}

/** Creates a practice with an owner. Patients and appointments lack derived fields, as the other products write them. */
export async function createTestPractice(practiceFields = {}) {
  const practice = await createDocument('practices', {
    name: 'Riverside Nutrition',
    timezone: 'Europe/Madrid',
    currency: 'EUR',
    calendarConnected: false,
    paymentsConnected: false,
    ...practiceFields,
  });
  const practiceId = practice.id;

  /** `time` is epoch milliseconds, or `YYYY-MM-DDTHH:mm` in the practice's time zone. */
  function toTimestamp(time) {
    return Timestamp.fromMillis(typeof time === 'number' ? time : toInstant(...time.split('T'), practice.timezone));
  }

  /** Adds a new user to the practice, or `user` when given. */
  async function createMember(role, { permissions = DEFAULT_PERMISSIONS[role], user, ...userFields } = {}) {
    const member = user ?? (await createTestUser({ displayName: DISPLAY_NAMES[role], ...userFields }));
    const membershipId = buildMembershipId(practiceId, member.id);
    // The derived data is written here because two triggers would otherwise contend for it, which takes seconds.
    const membership = { practiceId, userId: member.id, role, permissions, displayName: member.displayName };
    const batch = firestore.batch().set(firestore.doc(`memberships/${membershipId}`), membership);
    if (permissions.includes('community')) {
      batch.set(
        firestore.doc(`communityMembers/${member.id}`),
        { membershipIds: FieldValue.arrayUnion(membershipId) },
        { merge: true },
      );
    }
    await batch.commit();
    return { ...member, membershipId };
  }

  const owner = await createMember('owner');

  function createPatient(fields = {}) {
    return createDocument('patients', {
      practiceId,
      ...DEFAULT_PATIENT,
      ...fields,
    });
  }

  async function createAppointment({ start = Date.now() + DAY_MS, ...fields } = {}) {
    return createDocument('appointments', {
      practiceId,
      patientId: fields.patientId ?? (await createPatient()).id,
      providerUserId: owner.id,
      start: toTimestamp(start),
      durationMin: 30,
      type: 'Follow-up',
      state: 'confirmed',
      source: 'staff',
      ...fields,
    });
  }

  return { practice, practiceId, owner, toTimestamp, createMember, createPatient, createAppointment };
}
