import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ACTION_BUTTON_SIZE, createThemedStyles, GUTTER, RADIUS } from '../theme';
import { Icon, type IconName } from './Icon';
import { useBottomInset } from './useBottomInset';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** The round button for a screen's main action. Pass `hasActionButton` to the list under it. */
export function ActionButton({ label, onPress, icon = 'plus' }: ActionButtonProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: withTiming(scale.get(), { duration: 100 }) }] }));

  return (
    <Animated.View style={[styles.container, { bottom: bottomInset + 14 }, scaleStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        onPressIn={() => scale.set(0.9)}
        onPressOut={() => scale.set(1)}
        style={styles.button}
      >
        <Icon name={icon} size={28} color="onPrimary" />
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', right: GUTTER },
  button: {
    width: ACTION_BUTTON_SIZE,
    height: ACTION_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 10px -3px ${colors.scrim}`,
  },
}));
