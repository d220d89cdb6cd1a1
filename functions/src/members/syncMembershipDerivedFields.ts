import {
  hasPermission,
  membershipSchema,
  parseRecord,
  practiceSchema,
  userSchema,
  type Membership,
} from '@sorrel/domain';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { isValidId } from '../core/isValidId';

/** A `communityMembers` document lists the user's memberships that grant `community`, and exists only while one does. */
function updateCommunityMember(
  transaction: Transaction,
  communityMember: DocumentSnapshot,
  membershipId: string,
  grantsCommunity: boolean,
): void {
  const storedIds: string[] = communityMember.get('membershipIds') ?? [];
  if (storedIds.includes(membershipId) === grantsCommunity) return;

  const membershipIds = grantsCommunity ? [...storedIds, membershipId] : storedIds.filter((id) => id !== membershipId);
  if (membershipIds.length > 0) transaction.set(communityMember.ref, { membershipIds });
  else transaction.delete(communityMember.ref);
}

/** Reads and then writes, so call it after the last other read of `transaction`. */
async function saveFormerMemberName(
  transaction: Transaction,
  practiceReference: DocumentReference,
  userId: string,
  displayName: string,
): Promise<void> {
  const practice = parseRecord(practiceSchema, await transaction.get(practiceReference));
  if (!practice || !displayName || practice.formerMemberNames[userId] === displayName) return;
  transaction.update(practiceReference, { [`formerMemberNames.${userId}`]: displayName });
}

/**
 * Updates the membership's `displayName`, its user's `communityMembers` document and its practice's `formerMemberNames`.
 * `previousMembership` identifies the user and the practice when the membership has been deleted or is malformed.
 */
export async function syncMembershipDerivedFields(
  { firestore }: ServerContext,
  membershipId: string,
  previousMembership?: Membership | null,
): Promise<void> {
  const reference = firestore.doc(`memberships/${membershipId}`);
  await firestore.runTransaction(async (transaction) => {
    const membership = parseRecord(membershipSchema, await transaction.get(reference));
    const userId = membership?.userId ?? previousMembership?.userId;
    if (!userId || !isValidId(userId)) return;

    const [userDocument, communityMember] = await Promise.all([
      transaction.get(firestore.doc(`users/${userId}`)),
      transaction.get(firestore.doc(`communityMembers/${userId}`)),
    ]);
    const displayName = parseRecord(userSchema, userDocument)?.displayName ?? '';
    if (membership && membership.displayName !== displayName) transaction.update(reference, { displayName });
    if (!membership && previousMembership && isValidId(previousMembership.practiceId)) {
      const practiceReference = firestore.doc(`practices/${previousMembership.practiceId}`);
      await saveFormerMemberName(transaction, practiceReference, userId, displayName || previousMembership.displayName);
    }

    const grantsCommunity = membership !== null && hasPermission(membership, 'community');
    updateCommunityMember(transaction, communityMember, membershipId, grantsCommunity);
  });
}
