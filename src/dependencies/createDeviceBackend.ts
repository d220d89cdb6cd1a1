import { createBackend, type Backend, type FirebaseSettings } from '../api/backend';
import { createAuthPersistence } from '../api/createAuthPersistence';
import { DEVICE_PREFIX } from '../constants/storageNames';
import { EncryptedStorage } from '../offline/EncryptedStorage';
import type { Device } from '../platform/Device';

/** Returns a backend that keeps its Auth tokens in the encrypted storage of `device`. */
export function createDeviceBackend(settings: FirebaseSettings, device: Device): Backend {
  return createBackend(settings, createAuthPersistence(new EncryptedStorage(device, DEVICE_PREFIX)));
}
