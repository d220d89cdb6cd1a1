import { useCallback, useEffect, useState } from 'react';
import type { EncryptedStorage } from './EncryptedStorage';

/**
 * State that persists under `name`: undefined while loading, and null when absent or unreadable.
 * The setter updates the state at once and rejects when the write fails.
 */
export function useStoredValue<Value>(storage: EncryptedStorage, name: string) {
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    storage.read<Value>(name).then(setValue, () => setValue(null));
  }, [storage, name]);

  const storeValue = useCallback(
    (nextValue: Value) => {
      setValue(nextValue);
      return storage.write(name, nextValue);
    },
    [storage, name],
  );

  return [value, storeValue] as const;
}
