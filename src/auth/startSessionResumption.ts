import { MINUTE_MS } from '@sorrel/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { refreshToken } from '../api/account';
import type { AppDependencies } from '../dependencies/AppDependencies';
import type { Session } from './openSession';

const TOKEN_CHECK_INTERVAL_MS = MINUTE_MS;

/**
 * On reconnecting and on returning to the foreground, sends the outbox and checks that Auth still accepts the user.
 * Returns the stop function.
 */
export function startSessionResumption(
  { backend, device }: AppDependencies,
  getSession: () => Session | null,
): () => void {
  // A refusal ends the session through the account listener; a network failure changes nothing.
  const checkToken = (forceRefresh: boolean) => void refreshToken(backend, { forceRefresh }).catch(() => {});

  function resumeSession() {
    getSession()?.outbox.resume();
    checkToken(true);
  }

  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (isOnline) resumeSession();
  });
  const unsubscribeFromLifecycle = device.lifecycle.subscribe((state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') resumeSession();
  });
  // The SDK's own refresh ignores some refusals. This makes no request while the ID token is valid.
  const timer = setInterval(() => checkToken(false), TOKEN_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromLifecycle();
    clearInterval(timer);
  };
}
