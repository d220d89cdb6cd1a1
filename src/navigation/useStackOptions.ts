import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useStackOptions(): StackNavigationOptions {
  return { headerShown: false, cardStyle: { flex: 1 }, animation: useReducedMotion() ? 'fade' : undefined };
}
