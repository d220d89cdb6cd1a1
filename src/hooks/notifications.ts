import type { NotificationEvent } from '@sorrel/domain';
import { useCallback, useEffect, useRef } from 'react';
import { buildEventQuery, buildInboxQuery, buildUnreadEventsQuery, markAllEventsRead } from '../api/notifications';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { usePagedQuery, type PagedQueryState } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

const NO_EVENTS: NotificationEvent[] = [];

/** Returns up to 100 unread events, from all of the user's practices. */
function useUnreadEvents(): NotificationEvent[] {
  return useRemoteQuery(buildUnreadEventsQuery(useSession().userId)).data?.rows ?? NO_EVENTS;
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

/** Removes the displayed notification of each event that becomes read, on this device or another. */
export function useReadNotificationRemoval(): void {
  const { notifier } = useDependencies().device;
  const unreadEvents = useUnreadEvents();
  const previousEvents = useRef(unreadEvents);

  useEffect(() => {
    const unreadIds = new Set(unreadEvents.map(({ id }) => id));
    for (const { id } of previousEvents.current) {
      if (!unreadIds.has(id)) notifier.cancel(id).catch(console.warn);
    }
    previousEvents.current = unreadEvents;
  }, [notifier, unreadEvents]);
}

/** Suppresses the pushes for the messages of `conversationId` while `isVisible` is true. */
export function useMessagePushSuppression(conversationId: string, isVisible: boolean): void {
  const { backend, pushGateway } = useDependencies();

  useEffect(() => {
    if (!isVisible) return;
    // The payload does not identify the conversation, so its event is read.
    return pushGateway.suppressPushes(
      async ({ kind, opaqueId }) =>
        kind === 'message' && (await buildEventQuery(opaqueId).fetch(backend))?.targetId === conversationId,
    );
  }, [backend, conversationId, isVisible, pushGateway]);
}
