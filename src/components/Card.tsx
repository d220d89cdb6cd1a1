import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, useTheme, type Tone } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** The color of the state stripe on the leading edge. */
  stripeTone?: Tone;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, stripeTone, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.card, stripeTone && styles.stripedCard, style]}
    >
      {stripeTone && <View style={[styles.stripe, { backgroundColor: colors[stripeTone] }]} />}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 14, gap: 8, borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  stripedCard: { paddingLeft: 18 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 6 },
}));
