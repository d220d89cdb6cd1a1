import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';

/** `fraction` is from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.control, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
