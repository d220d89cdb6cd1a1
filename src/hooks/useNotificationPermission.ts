import { useEffect, useState } from 'react';
import { useDependencies } from '../dependencies/DependenciesContext';
import type { PermissionStatus } from '../platform/DevicePermissions';

/** `status` is undefined until the first check. It is checked again on returning from the device's settings. */
export function useNotificationPermission() {
  const { lifecycle, permissions } = useDependencies().device;
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    async function checkStatus() {
      const checkedStatus = await permissions.check('notifications');
      // Android reports a denial as `requestable`, so a denial that a request returned is kept.
      setStatus((previousStatus) =>
        previousStatus === 'denied' && checkedStatus === 'requestable' ? 'denied' : checkedStatus,
      );
    }
    checkStatus().catch(console.warn);
    return lifecycle.subscribe((state) => {
      if (state === 'active') checkStatus().catch(console.warn);
    });
  }, [lifecycle, permissions]);

  async function requestPermission() {
    setStatus(await permissions.request('notifications'));
  }

  return { status, requestPermission, openSettings: permissions.openSettings };
}
