import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Keeps the item of `selectedValue` centered in a horizontal ScrollView that spans the window.
 * Each item passes its `onLayout` event to `recordItemLayout`.
 */
export function useCenteredSelection<Value extends string | number>(selectedValue: Value | null) {
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [itemCenters, setItemCenters] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = selectedValue === null ? undefined : itemCenters[selectedValue];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2), animated: !isMotionReduced });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  function recordItemLayout(itemValue: Value, event: LayoutChangeEvent) {
    const { x, width } = event.nativeEvent.layout;
    setItemCenters((centers) => ({ ...centers, [itemValue]: x + width / 2 }));
  }

  return { scrollViewRef, recordItemLayout };
}
