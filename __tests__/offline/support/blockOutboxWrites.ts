import { USER_STORAGE_NAMES } from '../../../src/constants/storageNames';

/** Keeps each write of an outbox item to the storage of `device` pending until the returned function is called. */
export function blockOutboxWrites({ storage }) {
  const { setItem } = storage;
  let unblockWrites;
  const unblocked = new Promise((resolve) => (unblockWrites = resolve));
  storage.setItem = async (key, value) => {
    if (key.includes(USER_STORAGE_NAMES.outboxItem)) await unblocked;
    await setItem(key, value);
  };
  return unblockWrites;
}
