import { buildMembershipId, DEFAULT_PERMISSIONS, type Role } from '@sorrel/domain';
import type { SeedContext } from './SeedContext';
import { TEST_LOGINS } from './testLogins';

export const MAIN_PRACTICE = {
  id: 'riverside',
  name: 'Riverside Nutrition',
  timezone: 'Europe/Madrid',
  currency: 'EUR',
  calendarConnected: true,
  paymentsConnected: true,
};

export const SECOND_PRACTICE = {
  id: 'hillview',
  name: 'Hillview Sports Clinic',
  timezone: 'Europe/Lisbon',
  currency: 'EUR',
  calendarConnected: false,
  paymentsConnected: false,
};

export const USER_IDS: Record<Role, string> = {
  owner: 'irene-castro',
  assistant: 'marco-silva',
  associate: 'priya-nair',
};

const DISPLAY_NAMES: Record<Role, string> = {
  owner: 'Irene Castro',
  assistant: 'Marco Silva',
  associate: 'Priya Nair',
};

/** Leaves an existing account unchanged, because setting its password would end its sessions. */
async function createMissingAccounts({ auth }: SeedContext): Promise<void> {
  const accounts = TEST_LOGINS.map(({ role, email, password }) => ({ uid: USER_IDS[role], email, password }));
  const { users } = await auth.getUsers(accounts.map(({ uid }) => ({ uid })));
  const missingAccounts = accounts.filter(({ uid }) => !users.some((user) => user.uid === uid));
  await Promise.all(missingAccounts.map((account) => auth.createUser(account)));
}

/** Writes both practices, and each test login's account, profile and memberships. */
export async function seedPractices(context: SeedContext): Promise<void> {
  const { firestore } = context;
  const batch = firestore.batch();

  function addMembership(practiceId: string, role: Role): void {
    const userId = USER_IDS[role];
    const reference = firestore.doc(`memberships/${buildMembershipId(practiceId, userId)}`);
    batch.set(reference, { practiceId, userId, role, permissions: DEFAULT_PERMISSIONS[role] }, { merge: true });
  }

  for (const { id, ...fields } of [MAIN_PRACTICE, SECOND_PRACTICE]) {
    batch.set(firestore.doc(`practices/${id}`), fields, { merge: true });
  }
  for (const { role, email } of TEST_LOGINS) {
    const profile = { email, displayName: DISPLAY_NAMES[role], createdAt: context.getTimestamp(-400, '09:00') };
    batch.set(firestore.doc(`users/${USER_IDS[role]}`), profile, { merge: true });
    addMembership(MAIN_PRACTICE.id, role);
  }
  addMembership(SECOND_PRACTICE.id, 'owner');

  await Promise.all([createMissingAccounts(context), batch.commit()]);
}
