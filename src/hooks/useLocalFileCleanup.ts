import { DAY_MS, getErrorReason, type Membership } from '@sorrel/domain';
import { focusManager, onlineManager, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAccessScope } from '../offline/cache/accessScope';
import { useSession } from '../auth/SessionProvider';
import { buildReportDirectory, buildUploadDirectory } from '../constants/localFileNames';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useDownloadCache } from './files';

/** A denied fetch dispatches `error`, and a denied listener dispatches `setState`. */
function isDenial(event: QueryCacheNotifyEvent): boolean {
  const isErrorAction = event.type === 'updated' && ['error', 'setState'].includes(event.action.type);
  return isErrorAction && getErrorReason(event.query.state.error) === 'not_allowed';
}

/**
 * Deletes downloaded copies to which the user has lost access, and the temporary files of a terminated app.
 * Call it once per session, with the user's `memberships` (undefined while they load).
 */
export function useLocalFileCleanup(memberships: Membership[] | undefined): void {
  const { device, clock } = useDependencies();
  const { userId, cache, outbox } = useSession();
  const downloadCache = useDownloadCache();

  useEffect(() => {
    const { items, unreadableIds } = outbox.store;
    const isOutboxEmpty = items.get().length === 0 && unreadableIds.get().length === 0;
    if (isOutboxEmpty) device.files.removeDirectory(buildUploadDirectory(userId)).catch(console.warn);
    device.files.removeDirectory(buildReportDirectory(userId)).catch(console.warn);
  }, [device, outbox, userId]);

  useEffect(() => {
    if (memberships) downloadCache.retainScopes(memberships.map(getAccessScope)).catch(console.warn);
  }, [downloadCache, memberships]);

  // Losing a patient or a conversation changes no membership, so the server is asked daily and after each denial.
  useEffect(() => {
    const verifyAccess = (maxAgeMs: number) =>
      downloadCache.verifyAccess(clock.getNow() - maxAgeMs).catch(console.warn);
    void verifyAccess(DAY_MS);
    const unsubscribeFunctions = [
      focusManager.subscribe((isFocused) => isFocused && verifyAccess(DAY_MS)),
      onlineManager.subscribe((isOnline) => isOnline && verifyAccess(DAY_MS)),
      cache.queryClient.getQueryCache().subscribe((event) => isDenial(event) && verifyAccess(0)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [cache, clock, downloadCache]);
}
