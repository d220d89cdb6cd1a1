import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { setNetworkEnabled } from '../api/backend';
import { useDependencies } from '../dependencies/DependenciesContext';

/** Forwards the device's network state to Firestore and to `onlineManager`, which the rest of the app reads. */
export function useNetworkMonitor(): void {
  const { backend, device } = useDependencies();
  useEffect(
    () =>
      device.network.subscribe((isOnline) => {
        void setNetworkEnabled(backend, isOnline);
        onlineManager.setOnline(isOnline);
      }),
    [backend, device],
  );
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
