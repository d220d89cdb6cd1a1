import { getErrorReason, HOUR_MS, isNetworkError, type AppError } from '@sorrel/domain';
import { onlineManager, partialMatchKey, QueryClient, queryOptions } from '@tanstack/react-query';
import type { Backend } from '../../api/backend';
import type { RemoteQuery, RemoteQueryKey } from '../../api/remoteQuery';
import { toAppError } from '../../api/runRequest';
import { Observable } from '../Observable';
import { RetryScheduler } from '../outbox/RetryScheduler';
import type { CacheStorage } from './CacheStorage';
import { shareUnchangedRows } from './shareUnchangedRows';

const PROBE_DELAY_MS = 5_000;

/** One user's server data: a react-query client in memory, backed by `CacheStorage`. */
export class RemoteCache {
  /** The latest failure to read or write a stored entry. The data in memory is unaffected. */
  readonly storageError = new Observable<AppError | null>(null);
  /** False from a failed read until the server responds, as on a network that is connected but passes no data. */
  readonly isServerReachable = new Observable(true);

  readonly queryClient = new QueryClient({
    defaultOptions: {
      // `runRequest` rejects when offline. The default network mode would pause the request and send it later.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        gcTime: 2 * HOUR_MS,
        structuralSharing: shareUnchangedRows,
      },
      mutations: { networkMode: 'always' },
    },
  });

  private readonly reachabilityProbe = new RetryScheduler(() => this.probeServer());
  private lastFailedQuery: RemoteQuery<unknown> | null = null;
  private accessScopes: string[] | null = null;
  private isClosed = false;

  constructor(
    private readonly backend: Backend,
    private readonly storage: CacheStorage,
  ) {}

  /** Returns react-query options that show the stored result first and then fetch. */
  buildOptions<Data>(query: RemoteQuery<Data>) {
    return queryOptions<Data, AppError>({
      queryKey: [query.key],
      queryFn: async () => {
        await this.restore(query.key);
        try {
          return this.receiveData(query.key, await query.fetch(this.backend));
        } catch (error) {
          if (getErrorReason(error) === 'not_allowed') this.evictDenied(query, toAppError(error));
          if (isNetworkError(error) && onlineManager.isOnline()) this.reportUnreachable(query);
          throw error;
        }
      },
    });
  }

  /** Writes the live results of `query` into the cache. Returns the unsubscribe function. */
  subscribe<Data>(query: RemoteQuery<Data>): (() => void) | undefined {
    return query.subscribe?.(
      this.backend,
      (data) => this.receiveData(query.key, data),
      (error) => {
        if (error.reason === 'not_allowed') this.evictDenied(query, error);
      },
    );
  }

  setData<Data>(key: RemoteQueryKey, data: Data): Data {
    if (this.isClosed || !this.isInScope(key)) return data;
    const previousData = this.queryClient.getQueryData([key]);
    const isChanged = this.queryClient.setQueryData([key], data) !== previousData;
    if (!key.isTransient && (isChanged || !this.storage.isStored(key))) this.storeData(key, data);
    return data;
  }

  /** Returns the result of `key` from memory or storage, or undefined when it has none. Makes no request. */
  async restore<Data>(key: RemoteQueryKey): Promise<Data | undefined> {
    this.storage.markUsed(key);
    if (this.queryClient.getQueryData([key]) === undefined) {
      const storedData = await this.storage.read<Data>(key).catch(this.reportStorageError);
      // A listener may have delivered newer data during the read.
      if (this.queryClient.getQueryData([key]) === undefined)
        this.queryClient.setQueryData<unknown>([key], storedData, { updatedAt: 0 });
    }
    return this.queryClient.getQueryData<Data>([key]);
  }

  listStoredKeys(filter: Partial<RemoteQueryKey>): RemoteQueryKey[] {
    return this.storage.listKeys().filter((key) => partialMatchKey([key], [filter]));
  }

  /** Removes the entries that `isEvicted` selects from memory and storage. */
  async evict(isEvicted: (key: RemoteQueryKey) => boolean): Promise<void> {
    this.queryClient.removeQueries({ predicate: ({ queryKey }) => isEvicted(queryKey[0] as RemoteQueryKey) });
    await this.storage.remove(this.storage.listKeys().filter(isEvicted)).catch(this.reportStorageError);
  }

  /** Evicts the entries of every scope other than `accessScopes`, and ignores results that arrive for them later. */
  retainScopes(accessScopes: string[]): Promise<void> {
    this.accessScopes = accessScopes;
    return this.evict((key) => !this.isInScope(key));
  }

  /** Empties the memory cache and stops storing the results of requests that are still in flight. */
  close(): void {
    this.isClosed = true;
    this.reachabilityProbe.stop();
    this.queryClient.clear();
  }

  private isInScope({ accessScope }: RemoteQueryKey): boolean {
    return typeof accessScope !== 'string' || (this.accessScopes?.includes(accessScope) ?? true);
  }

  private storeData(key: RemoteQueryKey, data: unknown): void {
    // A mounted query such as the memberships is read once per launch, yet an offline launch depends on its entry.
    for (const { queryKey } of this.queryClient.getQueryCache().findAll({ type: 'active' })) {
      this.storage.markUsed(queryKey[0] as RemoteQueryKey);
    }
    this.storage.write(key, data).catch(this.reportStorageError);
  }

  private reportUnreachable(query: RemoteQuery<unknown>): void {
    this.lastFailedQuery = query;
    this.isServerReachable.set(false);
    this.reachabilityProbe.scheduleRun(PROBE_DELAY_MS);
  }

  /** Repeats the failed read, because a listener that did not detect the outage reports nothing when it ends. */
  private async probeServer(): Promise<void> {
    if (this.isServerReachable.get()) return;
    await this.lastFailedQuery?.fetch(this.backend).catch((error: unknown) => {
      if (isNetworkError(error)) throw error;
    });
    this.isServerReachable.set(true);
  }

  private receiveData<Data>(key: RemoteQueryKey, data: Data): Data {
    this.isServerReachable.set(true);
    return this.setData(key, data);
  }

  /** Replaces the data with `error` in place, because removing a query does not update the screens that observe it. */
  private evictDenied(query: RemoteQuery<unknown>, error: AppError): void {
    if (this.isClosed) return;
    const filter = query.evictOnDenial ?? query.key;
    for (const cachedQuery of this.queryClient.getQueryCache().findAll({ queryKey: [filter] })) {
      cachedQuery.setState({ data: undefined, status: 'error', error });
    }
    this.storage.remove(this.listStoredKeys(filter)).catch(this.reportStorageError);
  }

  private readonly reportStorageError = (error: unknown): void => this.storageError.set(toAppError(error));
}
