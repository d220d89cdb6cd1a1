import { createContext, use, type ComponentType } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** A swipeable row provides gesture-handler's `Pressable`, because React Native's also fires after a swipe. */
export const PressableContext = createContext<ComponentType<PressableProps>>(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control. It has the `button` role by default and dims while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  const PressableComponent = use(PressableContext);
  return (
    <PressableComponent {...pressableProps} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
