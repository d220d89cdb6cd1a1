import type { Membership } from '@sorrel/domain';
import { useLayoutEffect } from 'react';
import { buildOwnMembershipsQuery } from '../api/practices';
import { useCachedQuery, type QueryState } from '../offline/cache/useCachedQuery';
import { getAccessScope } from '../offline/cache/accessScope';
import { useSession } from './SessionProvider';

/** Listens to the user's memberships and evicts whatever was cached under access that the user no longer has. */
export function useOwnMemberships(): QueryState<Membership[]> {
  const { cache, userId } = useSession();
  const memberships = useCachedQuery(cache, buildOwnMembershipsQuery(userId));

  // A layout effect, so that the cache accepts a new scope before any screen's effect writes to it.
  useLayoutEffect(() => {
    if (memberships.data) void cache.retainScopes(memberships.data.map(getAccessScope));
  }, [cache, memberships.data]);

  return memberships;
}
