import { v4 as createUuid } from 'uuid';
import { DEVICE_STORAGE_NAMES } from '../constants/storageNames';
import type { EncryptedStorage } from '../offline/EncryptedStorage';

interface PushState {
  /** Kept after sign-out, so that the next sign-in reuses a device document that an offline sign-out left behind. */
  token: string;
  /** The user whose pushes are delivered, or null when the device is not registered. */
  userId: string | null;
  /** The ids of the latest displayed messages, oldest first. A message whose deletion failed is received again. */
  displayedIds: string[];
}

/** Returns null when the state is absent or unreadable. */
export function readPushState(deviceStorage: EncryptedStorage): Promise<PushState | null> {
  return deviceStorage.read<PushState>(DEVICE_STORAGE_NAMES.pushRegistration).catch(() => null);
}

export function writePushState(deviceStorage: EncryptedStorage, state: PushState): Promise<void> {
  return deviceStorage.write(DEVICE_STORAGE_NAMES.pushRegistration, state);
}

/** Returns the token that this device last registered with, or a new one. */
export async function getDeviceToken(deviceStorage: EncryptedStorage): Promise<string> {
  return (await readPushState(deviceStorage))?.token ?? createUuid();
}
