import type { Membership } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { buildMembersQuery, buildPracticeQuery } from '../api/practices';
import { addAccessScope } from '../offline/cache/accessScope';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { useCachedQuery } from '../offline/cache/useCachedQuery';
import { useRemoteQuery } from './useRemoteQuery';

/** Returns the practice of any of the user's memberships. It does not require an active practice. */
export function useMembershipPractice(membership: Membership) {
  return useCachedQuery(useSession().cache, addAccessScope(buildPracticeQuery(membership.practiceId), membership));
}

export function useMembers() {
  return useRemoteQuery(buildMembersQuery(usePractice().practice.id));
}

/** Returns a function from user id to display name. An unknown user gets a generic name. */
export function useMemberNames(): (userId: string | null) => string {
  const { t } = useTranslation();
  const members = useMembers().data;
  const { formerMemberNames } = usePractice().practice;
  return useCallback(
    (userId) =>
      members?.find((member) => member.userId === userId)?.displayName ||
      (userId && formerMemberNames[userId]) ||
      t('colleague'),
    [formerMemberNames, members, t],
  );
}
