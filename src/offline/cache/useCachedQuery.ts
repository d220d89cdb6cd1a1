import type { AppError } from '@sorrel/domain';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { RemoteQuery, RemoteQueryKey } from '../../api/remoteQuery';
import type { RemoteCache } from './RemoteCache';
import { scheduleListener } from './scheduleListener';

export interface QueryState<Data> {
  /** Undefined until the cache or the server supplies a result. A network failure never clears it. */
  data: Data | undefined;
  error: AppError | null;
  refetch(): Promise<void>;
}

export interface QuerySettings {
  /** False makes no request, for example when the membership lacks the permission. */
  isEnabled?: boolean;
  /** True sends the request after those for the screen's main content. */
  isLowPriority?: boolean;
}

function hashWithoutScope(key: RemoteQueryKey): string {
  return hashKey([{ ...key, accessScope: undefined }]);
}

/** Returns the cached result of `query` and keeps it live while the component is mounted. */
export function useCachedQuery<Data>(
  cache: RemoteCache,
  query: RemoteQuery<Data>,
  { isEnabled = true, isLowPriority = false }: QuerySettings = {},
): QueryState<Data> {
  const {
    data,
    error,
    refetch: refetchQuery,
  } = useQuery(
    {
      ...cache.buildOptions(query),
      enabled: isEnabled,
      // A membership change gives every query a new key. Keeping the data until its first fetch settles keeps open
      // forms mounted.
      placeholderData: (previousData, previousQuery) => {
        if (!isEnabled || !previousQuery || cache.queryClient.getQueryState([query.key])?.errorUpdateCount) return;
        const previousKey = previousQuery.queryKey[0] as RemoteQueryKey;
        return hashWithoutScope(previousKey) === hashWithoutScope(query.key) ? previousData : undefined;
      },
    },
    cache.queryClient,
  );
  const [refetchCount, setRefetchCount] = useState(0);

  const startListener = useEffectEvent(() =>
    scheduleListener(() => cache.subscribe(query), data === undefined && !isLowPriority),
  );
  const keyHash = hashKey([query.key]);
  // An error ends a Firestore listener, so each refetch also restarts it.
  useEffect(() => (isEnabled ? startListener() : undefined), [cache, keyHash, query.rowLimit, isEnabled, refetchCount]);

  const refetch = useCallback(async () => {
    setRefetchCount((count) => count + 1);
    await refetchQuery();
  }, [refetchQuery]);

  return useMemo(() => ({ data, error, refetch }), [data, error, refetch]);
}
