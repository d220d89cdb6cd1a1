import { useCallback, useEffect, useState } from 'react';
import type { EncryptedStorage } from './EncryptedStorage';

/**
 * State that persists under `name`: undefined while loading, and null when absent or unreadable.
 * The setter updates the state at once and rejects when the write fails.
 */
export function useStoredValue<Value>(storage: EncryptedStorage, name: string) {
  const [entry, setEntry] = useState<{ name: string; value: Value | null }>();

  useEffect(() => {
    void storage
      .read<Value>(name)
      .catch(() => null)
      // A value set during the read is newer than the stored one.
      .then((value) => setEntry((current) => (current?.name === name ? current : { name, value })));
  }, [storage, name]);

  const storeValue = useCallback(
    (nextValue: Value) => {
      setEntry({ name, value: nextValue });
      return storage.write(name, nextValue);
    },
    [storage, name],
  );

  return [entry?.name === name ? entry.value : undefined, storeValue] as const;
}
