import { bytesToHex, hexToBytes, randomBytes } from '@noble/ciphers/utils.js';
import { ACCESSIBLE, getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';

import type { KeyStore } from '../KeyStore';

const SERVICE = 'sorrel.storage';
const ACCOUNT = 'encryption-key';
const KEY_SIZE_BYTES = 32;

let cachedKey: Promise<Uint8Array> | null = null;

async function readOrCreateKey(): Promise<Uint8Array> {
  // Resolves with false only for a missing entry. A locked or unreadable entry rejects, and is left as it is.
  const credentials = await getGenericPassword({ service: SERVICE });
  if (credentials) return hexToBytes(credentials.password);

  const key = randomBytes(KEY_SIZE_BYTES);
  const result = await setGenericPassword(ACCOUNT, bytesToHex(key), {
    service: SERVICE,
    // Background fetch reads the key while the screen is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`The keychain did not store the entry for service ${SERVICE}`);
  return key;
}

export const nativeKeyStore: KeyStore = {
  getEncryptionKey() {
    cachedKey ??= readOrCreateKey().catch((error: unknown) => {
      cachedKey = null;
      throw error;
    });
    return cachedKey;
  },
};
