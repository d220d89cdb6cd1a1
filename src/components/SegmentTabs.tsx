import { ScrollView, View } from 'react-native';
import { createThemedStyles, GUTTER, MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Choice';
import { Touchable } from './Touchable';
import { useCenteredSelection } from './useCenteredSelection';

const TAB_PADDING = 9;

/** A scrolling row of tabs that keeps the selected one centered. */
export function SegmentTabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const { scrollViewRef, recordItemLayout } = useCenteredSelection(value);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={(event) => recordItemLayout(option.value, event)}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: { paddingHorizontal: GUTTER - TAB_PADDING },
  tab: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, paddingHorizontal: TAB_PADDING },
  underline: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primary,
  },
}));
