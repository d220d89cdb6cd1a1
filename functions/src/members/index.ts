import { membershipSchema, parseRecord } from '@sorrel/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { syncMembershipDerivedFields } from './syncMembershipDerivedFields';

export function createMembersFunctions(context: ServerContext) {
  return {
    syncMembership: onDocumentWritten({ document: 'memberships/{membershipId}', retry: true }, ({ data, params }) => {
      const previousMembership = data && parseRecord(membershipSchema, data.before);
      return syncMembershipDerivedFields(context, params.membershipId, previousMembership);
    }),

    syncUserDisplayName: onDocumentWritten({ document: 'users/{userId}', retry: true }, async ({ data, params }) => {
      const displayName: unknown = data?.after.get('displayName');
      if (data?.before.get('displayName') === displayName) return;
      const memberships = await context.firestore.collection('memberships').where('userId', '==', params.userId).get();
      const staleMemberships = memberships.docs.filter((membership) => membership.get('displayName') !== displayName);
      await Promise.all(staleMemberships.map(({ id }) => syncMembershipDerivedFields(context, id)));
    }),
  };
}
