import { View } from 'react-native';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Choice';
import { Touchable } from './Touchable';

const TRACK_PADDING = 4;

/** A pill that switches between two or three short options. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.4}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
}));
