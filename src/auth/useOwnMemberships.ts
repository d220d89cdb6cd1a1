import type { Membership } from '@sorrel/domain';
import { useLayoutEffect } from 'react';
import { buildOwnMembershipsQuery } from '../api/practices';
import { useCachedQuery, type QueryState } from '../offline/cache/useCachedQuery';
import { getAccessScope } from '../offline/cache/accessScope';
import type { RemoteCache } from '../offline/cache/RemoteCache';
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

/** Removes `membership` from the result of `useOwnMemberships` until the server next reports the list. */
export function evictOwnMembership(cache: RemoteCache, membership: Membership): void {
  const { key } = buildOwnMembershipsQuery(membership.userId);
  const otherMemberships = cache.queryClient
    .getQueryData<Membership[]>([key])
    ?.filter(({ id }) => id !== membership.id);
  if (otherMemberships) cache.setData(key, otherMemberships);
}
