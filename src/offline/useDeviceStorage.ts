import { useMemo } from 'react';
import { DEVICE_PREFIX } from '../constants/storageNames';
import { useDependencies } from '../dependencies/DependenciesContext';
import { EncryptedStorage } from './EncryptedStorage';

/** Returns the storage of values that remain after sign-out. */
export function useDeviceStorage(): EncryptedStorage {
  const { device } = useDependencies();
  return useMemo(() => new EncryptedStorage(device, DEVICE_PREFIX), [device]);
}
