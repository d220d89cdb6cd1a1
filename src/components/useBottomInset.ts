import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../theme';

export const HasTabBarContext = createContext(false);

/** Returns the distance from the bottom of the window to the tab bar or to a screen's footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** Returns the height at the bottom of the screen that the home bar and the tab bar, if any, cover. */
export function useBottomInset(): number {
  return useBottomMargin() + (use(HasTabBarContext) ? TAB_BAR.height : 0);
}
