import { ScrollView, View } from 'react-native';
import { createThemedStyles, getTint, GUTTER, MIN_TARGET_SIZE, RADIUS } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Choice';
import { Touchable } from './Touchable';
import { useCenteredSelection } from './useCenteredSelection';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** True keeps the chips on one scrolling line that extends across the parent's gutters. By default they wrap. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  const { scrollViewRef, recordItemLayout } = useCenteredSelection(value);
  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onLayout={isScrollable ? (event) => recordItemLayout(option.value, event) : undefined}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  });

  if (!isScrollable)
    return (
      <View role="radiogroup" style={styles.wrappingRow}>
        {chips}
      </View>
    );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollingRow: { gap: 8, paddingHorizontal: GUTTER },
  target: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: 4 },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: getTint(colors.primary) },
}));
