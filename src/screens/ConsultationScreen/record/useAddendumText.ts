import { useLayoutEffect, useRef, useState } from 'react';
import { useSession } from '../../../auth/SessionProvider';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { USER_STORAGE_NAMES } from '../../../constants/storageNames';
import { useStoredValue } from '../../../offline/useStoredValue';

/** The persisted text of an addendum. While a write has failed, `storeError` is set and leaving the screen asks first. */
export function useAddendumText(consultationId: string) {
  const { storage } = useSession();
  const storageName = `${USER_STORAGE_NAMES.unsentText}addendum_${consultationId}`;
  const [storedText, storeText] = useStoredValue<string>(storage, storageName);
  const [storeError, setStoreError] = useState<unknown>(null);
  const text = storedText ?? '';
  // A keystroke and several dictated segments can arrive between two renders.
  const latestTextRef = useRef(text);
  useLayoutEffect(() => {
    latestTextRef.current = text;
  }, [text]);
  useLeaveGuard(storeError !== null && text !== '');

  function updateText(getNextText: (currentText: string) => string) {
    const nextText = getNextText(latestTextRef.current);
    latestTextRef.current = nextText;
    storeText(nextText).then(() => setStoreError(null), setStoreError);
    if (nextText === '') storage.remove(storageName).catch(console.warn);
  }

  return { text, storeError, updateText };
}
