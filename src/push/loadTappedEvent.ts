import { AppError, getErrorReason, type NotificationEvent } from '@sorrel/domain';
import pTimeout from 'p-timeout';
import { refreshToken } from '../api/account';
import type { Backend } from '../api/backend';
import { buildEventQuery, EVENT_PAGES_KEY } from '../api/notifications';
import { getSignedInUserId } from '../api/push';
import type { Page } from '../api/remoteQuery';
import type { RemoteCache } from '../offline/cache/RemoteCache';

const SESSION_CHECK_TIMEOUT_MS = 2_000;

async function isSessionExpired(backend: Backend): Promise<boolean> {
  try {
    await pTimeout(refreshToken(backend, { forceRefresh: true }), { milliseconds: SESSION_CHECK_TIMEOUT_MS });
    return (await getSignedInUserId(backend)) === null;
  } catch (error) {
    return getErrorReason(error) === 'unauthenticated';
  }
}

async function findCachedEvent(cache: RemoteCache, eventId: string): Promise<NotificationEvent | undefined> {
  const pages = await Promise.all(
    cache.listStoredKeys(EVENT_PAGES_KEY).map((key) => cache.restore<Page<NotificationEvent>>(key)),
  );
  return pages.flatMap((page) => page?.rows ?? []).find((event) => event.id === eventId);
}

/**
 * Returns the event from the cache or the server. Rejects with `not_allowed` when it is missing or another user's, and
 * with `unauthenticated` when the session has expired, which the app detects only after it has opened on its cache.
 */
export async function loadTappedEvent(
  backend: Backend,
  cache: RemoteCache,
  eventId: string,
): Promise<NotificationEvent> {
  if (await isSessionExpired(backend)) throw new AppError('unauthenticated', 'Auth refused to refresh the ID token');

  const event = (await findCachedEvent(cache, eventId)) ?? (await buildEventQuery(eventId).fetch(backend));
  if (!event) throw new AppError('not_allowed', `Notification event ${eventId} is missing or malformed`);
  return event;
}
