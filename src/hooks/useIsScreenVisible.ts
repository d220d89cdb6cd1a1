import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsAppCovered } from './appLock';

/** True while the screen is focused, the app is in the foreground and the app lock does not cover it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isAppCovered = useIsAppCovered();
  return isFocused && isInForeground && !isAppCovered;
}
