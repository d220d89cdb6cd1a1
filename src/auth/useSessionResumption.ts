import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshToken } from '../api/account';
import { useDependencies } from '../dependencies/DependenciesContext';
import type { Session } from './openSession';

/** On reconnecting and on returning to the foreground, sends the outbox and checks that Auth still accepts the user. */
export function useSessionResumption(session: Session | null): void {
  const { backend, device } = useDependencies();

  useEffect(() => {
    if (!session) return;

    const resumeSession = () => {
      session.outbox.resume();
      // A refusal ends the session through the account listener; a network failure changes nothing.
      refreshToken(backend, { forceRefresh: true }).catch(() => {});
    };
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (isOnline) resumeSession();
    });
    const unsubscribeFromLifecycle = device.lifecycle.subscribe((state) => {
      focusManager.setFocused(state !== 'background');
      if (state === 'active') resumeSession();
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
    };
  }, [backend, device, session]);
}
