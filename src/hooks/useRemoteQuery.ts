import type { RemoteQuery } from '../api/remoteQuery';
import { addAccessScope } from '../offline/cache/accessScope';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { useCachedQuery, type QuerySettings, type QueryState } from '../offline/cache/useCachedQuery';

/** Returns the result of `query` in the active practice: the stored one first, then live while mounted. */
export function useRemoteQuery<Data>(query: RemoteQuery<Data>, settings?: QuerySettings): QueryState<Data> {
  return useCachedQuery(useSession().cache, addAccessScope(query, usePractice().membership), settings);
}
