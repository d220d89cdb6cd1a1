import type { Membership } from '@sorrel/domain';
import { useEffect } from 'react';
import { buildOwnMembershipsQuery } from '../api/practices';
import { useCachedQuery, type QueryState } from '../offline/cache/useCachedQuery';
import { getAccessScope } from './accessScope';
import { useSession } from './SessionProvider';

/** Listens to the user's memberships and evicts whatever was cached under access that the user no longer has. */
export function useOwnMemberships(): QueryState<Membership[]> {
  const { cache, userId } = useSession();
  const memberships = useCachedQuery(cache, buildOwnMembershipsQuery(userId));

  useEffect(() => {
    if (!memberships.data) return;
    const currentScopes = memberships.data.map(getAccessScope);
    void cache.evict(({ accessScope }) => typeof accessScope === 'string' && !currentScopes.includes(accessScope));
  }, [cache, memberships.data]);

  return memberships;
}
