import { hasPermission, idField, membershipSchema, parseRecord, userSchema } from '@sorrel/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';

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

/**
 * Updates the membership's `displayName` and its user's `communityMembers` document.
 * `previousUserId` identifies the user when the membership has been deleted or is malformed.
 */
export async function syncMembershipDerivedFields(
  { firestore }: ServerContext,
  membershipId: string,
  previousUserId?: string,
): Promise<void> {
  const reference = firestore.doc(`memberships/${membershipId}`);
  await firestore.runTransaction(async (transaction) => {
    const membership = parseRecord(membershipSchema, await transaction.get(reference));
    const userId = membership?.userId ?? previousUserId;
    if (!idField.isValidSync(userId)) return;

    const [userDocument, communityMember] = await Promise.all([
      transaction.get(firestore.doc(`users/${userId}`)),
      transaction.get(firestore.doc(`communityMembers/${userId}`)),
    ]);
    const displayName = parseRecord(userSchema, userDocument)?.displayName ?? '';
    if (membership && membership.displayName !== displayName) transaction.update(reference, { displayName });

    const grantsCommunity = membership !== null && hasPermission(membership, 'community');
    updateCommunityMember(transaction, communityMember, membershipId, grantsCommunity);
  });
}
