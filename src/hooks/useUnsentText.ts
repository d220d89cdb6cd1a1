import { useCallback } from 'react';
import { useSession } from '../auth/SessionProvider';
import { USER_STORAGE_NAMES } from '../constants/storageNames';
import { useStoredValue } from '../offline/useStoredValue';

/** The text of the composer `id`. It persists across screens and restarts until it is set to the empty string. */
export function useUnsentText(id: string): readonly [text: string, setText: (text: string) => void] {
  const { storage } = useSession();
  const storageName = USER_STORAGE_NAMES.unsentText + id;
  const [text, storeText] = useStoredValue<string>(storage, storageName);

  const setText = useCallback(
    (nextText: string) => {
      // After a failed write the text is still in state, and sending it reports the storage error.
      storeText(nextText).catch(() => {});
      if (nextText === '') storage.remove(storageName).catch(console.warn);
    },
    [storage, storageName, storeText],
  );

  return [text ?? '', setText];
}
