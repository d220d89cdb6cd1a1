import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../NetworkMonitor';
import { nativeLifecycle } from './nativeLifecycle';

// The reachability check polls a third-party host, and its result is not used.
configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkMonitor = {
  subscribe(onChange) {
    let wasOnline: boolean | undefined;
    const unsubscribeFromNetwork = addEventListener(({ isConnected }) => {
      // An unknown state (null) counts as online, so that requests are attempted.
      const isOnline = isConnected !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      onChange(isOnline);
    });
    // iOS delivers no network events to a suspended app.
    const unsubscribeFromLifecycle = nativeLifecycle.subscribe((state) => {
      if (state === 'active') void refresh();
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
    };
  },
};
