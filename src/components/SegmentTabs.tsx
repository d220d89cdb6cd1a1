import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, GUTTER, MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Choice';
import { Touchable } from './Touchable';

const TAB_PADDING = 9;

/** A scrolling row of tabs that keeps the selected one centered. */
export function SegmentTabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const selectedCenter = value === null ? undefined : tabCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2), animated: !isMotionReduced });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  function recordTabCenter(tabValue: Value, { x, width }: LayoutRectangle) {
    setTabCenters((centers) => ({ ...centers, [tabValue]: x + width / 2 }));
  }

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
              onLayout={(event) => recordTabCenter(option.value, event.nativeEvent.layout)}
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
