import { useSyncExternalStore } from 'react';
import { useSession } from '../auth/SessionProvider';
import { useIsOnline } from '../offline/connectivity';
import { useOutboxSelector } from './outbox';

/** Returns each condition that keeps this device and the server from having the same data. */
export function useSyncStatus() {
  const { cache, outbox } = useSession();
  return {
    isOnline: useIsOnline(),
    isServerReachable: useSyncExternalStore(cache.isServerReachable.subscribe, cache.isServerReachable.get),
    refusedCount: useOutboxSelector((items) => items.filter((item) => item.refusal).length),
    unreadableIds: useSyncExternalStore(outbox.store.unreadableIds.subscribe, outbox.store.unreadableIds.get),
    storageError: useSyncExternalStore(cache.storageError.subscribe, cache.storageError.get),
  };
}
