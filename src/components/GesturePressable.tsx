import type { PressableProps } from 'react-native';
import { Pressable, type PressableProps as GesturePressableProps } from 'react-native-gesture-handler';

/**
 * The value of `PressableContext` inside a swipe gesture. React Native maps `aria-*` props in its own components only,
 * so they are mapped here for gesture-handler's native button.
 */
export function GesturePressable(props: PressableProps) {
  return (
    <Pressable
      {...(props as GesturePressableProps)}
      accessibilityLabel={props['aria-label']}
      accessibilityState={{
        busy: props['aria-busy'],
        selected: props['aria-selected'],
        disabled: props.disabled ?? false,
      }}
    />
  );
}
