import { buildUserPrefix, USER_STORAGE_NAMES } from '../../../src/constants/storageNames';
import { EncryptedStorage } from '../../../src/offline/EncryptedStorage';
import { waitUntil } from '../../support/waitUntil';

async function readStoredJson(device, user, namePrefix) {
  const storage = new EncryptedStorage(device, buildUserPrefix(user.id));
  const names = await storage.listNames(namePrefix);
  return JSON.stringify(await Promise.all(names.map((name) => storage.read(name))));
}

/** Returns the decrypted cache entries of `user` as one JSON string. */
export function readCacheJson(device, user) {
  return readStoredJson(device, user, USER_STORAGE_NAMES.cacheEntry);
}

export function waitForCachedText(device, user, expectedText) {
  return waitUntil(async () => expect(await readCacheJson(device, user)).toContain(expectedText));
}

export function waitForEvictedText(device, user, text) {
  return waitUntil(async () => expect(await readCacheJson(device, user)).not.toContain(text));
}
