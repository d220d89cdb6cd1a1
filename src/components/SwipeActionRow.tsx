import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, getTint, RADIUS } from '../theme';
import { AppText } from './AppText';
import { GesturePressable } from './GesturePressable';
import { Icon, type IconName } from './Icon';
import { PressableContext, Touchable } from './Touchable';

interface SwipeActionRowProps extends PropsWithChildren {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** Reveals a destructive action when `children`, which must be opaque, are swiped toward the leading edge. */
export function SwipeActionRow({ label, icon, onPress, children }: SwipeActionRowProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function renderAction(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    function handlePress() {
      swipeable.close();
      onPress();
    }

    return (
      <View aria-hidden={!isOpen} style={styles.actionContainer}>
        <Touchable aria-label={label} onPress={handlePress} style={styles.action}>
          <Icon name={icon} color="danger" />
          <AppText variant="label" color="danger">
            {label}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <PressableContext value={GesturePressable}>
      <Swipeable
        overshootRight={false}
        renderRightActions={renderAction}
        onSwipeableWillOpen={() => setIsOpen(true)}
        onSwipeableWillClose={() => setIsOpen(false)}
      >
        {children}
      </Swipeable>
    </PressableContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actionContainer: { paddingLeft: 8 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 88,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
    backgroundColor: getTint(colors.danger),
  },
}));
