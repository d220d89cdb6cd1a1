import type { Instant } from '@sorrel/domain';
import { useSyncExternalStore } from 'react';
import { useDependencies } from '../dependencies/DependenciesContext';

const POLL_INTERVAL_MS = 250;

function subscribeToTimer(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `deadline`, or 0 after it. Time spent in the background counts. */
export function useRemainingSeconds(deadline: Instant): number {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToTimer, () => Math.max(0, Math.ceil((deadline - clock.getNow()) / 1000)));
}
