import { buildMembershipId, membershipSchema, parseRecord, type Membership, type Role } from '@sorrel/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import { Timestamp, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';

export interface Access {
  role: Role;
  permissions: readonly string[];
}

interface NewMember {
  practiceId: string;
  account: UserRecord;
  access: Access;
  /** Defaults to the name in the user's profile, and then to the account's. */
  displayName: string | undefined;
}

/** A missing account is not created: the holder of a mistyped `email` could then sign in with an emailed code. */
export async function getAccount(auth: Auth, email: string): Promise<UserRecord> {
  const [account] = (await auth.getUsers([{ email }])).users;
  if (!account) throw new Error(`No Firebase Authentication account has the email address ${email}`);
  return account;
}

export function getMembershipReference(
  firestore: Firestore,
  practiceId: string,
  account: UserRecord,
): DocumentReference {
  return firestore.doc(`memberships/${buildMembershipId(practiceId, account.uid)}`);
}

export async function getMembership(
  transaction: Transaction,
  firestore: Firestore,
  practiceId: string,
  account: UserRecord,
): Promise<Membership> {
  const document = await transaction.get(getMembershipReference(firestore, practiceId, account));
  const membership = parseRecord(membershipSchema, document);
  if (!membership) throw new Error(`${account.email} is not a member of practice ${practiceId}`);
  return membership;
}

/** Creates the membership and completes the user's profile. Call it after the last other read of `transaction`. */
export async function createMembership(
  transaction: Transaction,
  firestore: Firestore,
  member: NewMember,
): Promise<void> {
  const { practiceId, account, access } = member;
  const membership = await transaction.get(getMembershipReference(firestore, practiceId, account));
  if (membership.exists) throw new Error(`${account.email} is already a member of practice ${practiceId}`);

  const profile = await transaction.get(firestore.doc(`users/${account.uid}`));
  const displayName = member.displayName || profile.get('displayName') || account.displayName;
  if (!displayName) throw new Error(`--display-name is required, because ${account.email} has no stored name`);

  const createdAt = profile.get('createdAt') ?? Timestamp.now();
  transaction.set(profile.ref, { email: account.email, displayName, createdAt }, { merge: true });
  transaction.create(membership.ref, { practiceId, userId: account.uid, ...access });
}

/** The query is part of `transaction`, so two concurrent commands cannot each remove one of the last two owners. */
export async function assertAnotherOwnerExists(
  transaction: Transaction,
  firestore: Firestore,
  { id, practiceId }: Membership,
): Promise<void> {
  const owners = await transaction.get(
    firestore.collection('memberships').where('practiceId', '==', practiceId).where('role', '==', 'owner'),
  );
  if (owners.docs.every((owner) => owner.id === id)) {
    throw new Error(`Practice ${practiceId} would have no owner. Add another owner first.`);
  }
}
