import type { NotificationEvent } from '@sorrel/domain';
import type { AppDependencies } from '../dependencies/AppDependencies';
import { Observable } from '../offline/Observable';

/** A tapped push, or an event that is waiting for its practice to become active. */
export type PendingTap = { eventId: string } | { event: NotificationEvent };

const pendingTaps = new WeakMap<AppDependencies, Observable<PendingTap | null>>();

/** Returns the app's unhandled tap. It is not React state, because a practice switch or a sign-in remounts the tree. */
export function getPendingTap(dependencies: AppDependencies): Observable<PendingTap | null> {
  const pendingTap = pendingTaps.get(dependencies) ?? new Observable<PendingTap | null>(null);
  pendingTaps.set(dependencies, pendingTap);
  return pendingTap;
}
