import type { NotificationEvent } from '@sorrel/domain';
import { useCallback } from 'react';
import { buildInboxQuery, buildUnreadEventsQuery, markAllEventsRead } from '../api/notifications';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { usePagedQuery, type PagedQueryState } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

function useUnreadEvents(): NotificationEvent[] {
  return useRemoteQuery(buildUnreadEventsQuery(useSession().userId)).data?.rows ?? [];
}

/** When offline with no cached inbox, returns the unread events that the bell has cached. */
export function useInbox(): PagedQueryState<NotificationEvent> {
  const { userId } = useSession();
  const unreadEvents = useUnreadEvents();
  const inbox = usePagedQuery((rowLimit) => buildInboxQuery(userId, rowLimit));
  if (inbox.data || inbox.error?.reason !== 'offline' || unreadEvents.length === 0) return inbox;
  return { ...inbox, data: [...unreadEvents].sort((first, second) => second.createdAt - first.createdAt) };
}

/** Returns the number of unread events, up to 100. */
export function useUnreadEventCount(): number {
  return useUnreadEvents().length;
}

/** Returns a function that marks every event read, loaded or not, and removes the displayed notifications. */
export function useMarkAllEventsRead(): () => Promise<void> {
  const { backend, device } = useDependencies();
  const { userId } = useSession();
  return useCallback(async () => {
    await markAllEventsRead(backend, userId);
    await device.notifier.cancelAll();
  }, [backend, device, userId]);
}
