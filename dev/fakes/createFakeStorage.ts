import type { KeyValueStorage } from '../../src/platform/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While `isFull` is true, `setItem` rejects. */
  setFull(isFull: boolean): void;
}

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  let isDiskFull = false;

  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      if (isDiskFull) throw new Error('No space left on device');
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    setFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
