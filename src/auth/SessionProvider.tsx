import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { QueryClientProvider } from '@tanstack/react-query';
import { createMessage } from '../api/chat';
import { createRequiredContext } from '../dependencies/createRequiredContext';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useNetworkMonitor } from '../offline/connectivity';
import { useDeviceStorage } from '../offline/useDeviceStorage';
import type { Session } from './openSession';
import { SessionController } from './SessionController';

interface ActiveSession extends Session {
  /** True when the session was opened at launch, without entering credentials. */
  isRestored: boolean;
  signOut(): Promise<void>;
}

interface SessionProviderProps {
  /** `expiredEmail` is set when the previous session expired. */
  renderSignedOut(expiredEmail: string | null): ReactNode;
  /** Rendered while a user is signed in. */
  children: ReactNode;
}

const [SessionContext, useSession] = createRequiredContext<ActiveSession>('SessionProvider');
export { useSession };

export function SessionProvider({ renderSignedOut, children }: SessionProviderProps) {
  const dependencies = useDependencies();
  const deviceStorage = useDeviceStorage();
  const { showBoundary } = useErrorBoundary();
  const controller = useMemo(
    () => new SessionController({ ...dependencies, createMessage }, deviceStorage),
    [dependencies, deviceStorage],
  );
  const state = useSyncExternalStore(controller.state.subscribe, controller.state.get);
  const session = useMemo(
    () =>
      state.status === 'signedIn'
        ? { ...state.session, isRestored: state.isRestored, signOut: () => controller.signOut() }
        : null,
    [controller, state],
  );

  useNetworkMonitor();
  useEffect(() => controller.start(showBoundary), [controller, showBoundary]);

  if (state.status === 'signedOut') return renderSignedOut(state.expiredEmail);
  if (!session) return null;
  return (
    <SessionContext key={session.userId} value={session}>
      <QueryClientProvider client={session.cache.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
