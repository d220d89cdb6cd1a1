import { membershipSchema, practiceSchema } from '@sorrel/domain';
import { collection, query, where } from 'firebase/firestore';
import { defineDocumentQuery, defineListQuery } from './remoteQuery';

export function buildOwnMembershipsQuery(userId: string) {
  return defineListQuery({ name: 'ownMemberships' }, membershipSchema, (firestore) =>
    query(collection(firestore, 'memberships'), where('userId', '==', userId)),
  );
}

export function buildPracticeQuery(practiceId: string) {
  return defineDocumentQuery({ name: 'practice', practiceId }, practiceSchema, `practices/${practiceId}`);
}

export function buildMembersQuery(practiceId: string) {
  return defineListQuery({ name: 'members' }, membershipSchema, (firestore) =>
    query(collection(firestore, 'memberships'), where('practiceId', '==', practiceId)),
  );
}
