import { useEffect } from 'react';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useIsOnline } from '../offline/connectivity';
import { RetryScheduler } from '../offline/outbox/RetryScheduler';
import { useDeviceStorage } from '../offline/useDeviceStorage';
import { getDeviceToken } from '../push/pushState';

/** Registers this device for the user's pushes. Retries with backoff, on reconnecting and on entering the foreground. */
export function usePushRegistration(): void {
  const { device, pushGateway } = useDependencies();
  const deviceStorage = useDeviceStorage();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    let isMounted = true;
    const scheduler = new RetryScheduler(async () => {
      const token = await getDeviceToken(deviceStorage);
      // Sign-out unmounts this hook, and a later `register` call would undo its `unregister` call.
      if (isMounted) await pushGateway.register(token);
    });
    scheduler.startRun();
    const unsubscribe = device.lifecycle.subscribe((state) => {
      if (state === 'active') scheduler.startRun();
    });

    return () => {
      isMounted = false;
      scheduler.stop();
      unsubscribe();
    };
  }, [device, deviceStorage, isOnline, pushGateway]);
}
