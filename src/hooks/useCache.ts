import { useMemo } from 'react';
import type { RemoteQuery, RemoteQueryKey } from '../api/remoteQuery';
import { addAccessScope, getAccessScope } from '../offline/cache/accessScope';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';

/** Returns imperative access to the active practice's cached data. */
export function useCache() {
  const { cache } = useSession();
  const { membership } = usePractice();

  return useMemo(() => {
    const listKeys = (filter: Partial<RemoteQueryKey>) =>
      cache.listStoredKeys({ ...filter, accessScope: getAccessScope(membership) });

    return {
      /** Fetches and caches `query`, unless its result in memory is newer than `maxAgeMs`. */
      fetchQuery<Data>(query: RemoteQuery<Data>, maxAgeMs = 0): Promise<Data> {
        return cache.queryClient.fetchQuery({
          ...cache.buildOptions(addAccessScope(query, membership)),
          staleTime: maxAgeMs,
        });
      },

      setData<Data>(query: RemoteQuery<Data>, data: Data): void {
        cache.setData(addAccessScope(query, membership).key, data);
      },

      /** Returns every stored result whose key contains `filter`. Makes no request. */
      async listData<Data>(filter: Partial<RemoteQueryKey>): Promise<Data[]> {
        const results = await Promise.all(listKeys(filter).map((key) => cache.restore<Data>(key)));
        return results.filter((data) => data !== undefined);
      },

      /** Applies a change that the server has accepted to every stored result whose key contains `filter`. */
      async updateData<Data>(filter: Partial<RemoteQueryKey>, applyChange: (data: Data) => Data): Promise<void> {
        await Promise.all(
          listKeys(filter).map(async (key) => {
            const data = await cache.restore<Data>(key);
            if (data !== undefined) cache.setData(key, applyChange(data));
          }),
        );
      },
    };
  }, [cache, membership]);
}
