import type { MeasurementPoint } from '@sorrel/domain';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { usePractice } from '../../../auth/PracticeContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { GUTTER } from '../../../theme';
import { buildChartLayout, findNearestPointIndex } from './chartLayout';
import { ChartPlot, MAX_AXIS_FONT_SCALE } from './ChartPlot';
import { CHART_CARD_PADDING } from './styles';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps {
  /** Sorted oldest first. */
  series: MeasurementPoint[];
  selectedIndex: number | undefined;
  onSelect(index: number | undefined): void;
  /** The text alternative of the whole chart. */
  description: string;
  /** The text alternative of the selected point, or of the latest one. */
  pointDescription: string;
}

/** A tap or a horizontal drag selects a point. A screen reader steps through the points as it adjusts a slider. */
export function LineChart({ series, selectedIndex, onSelect, description, pointDescription }: LineChartProps) {
  const timeZone = usePractice().practice.timezone;
  const formatters = useFormatters();
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, MAX_AXIS_FONT_SCALE);
  // The estimate lets the first frame draw the chart before `onLayout` reports the width.
  const [width, setWidth] = useState(window.width - 2 * (GUTTER + CHART_CARD_PADDING));
  const layout = useMemo(
    () => buildChartLayout(series, { width, fontScale, timeZone, formatters }),
    [series, width, fontScale, timeZone, formatters],
  );

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent) {
    onSelect(findNearestPointIndex(layout.points, nativeEvent.locationX, nativeEvent.locationY));
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = (selectedIndex ?? series.length - 1) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (series[nextIndex]) onSelect(nextIndex);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={description}
      aria-valuetext={pointDescription}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={selectAdjacentPoint}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedPoint}
      onResponderRelease={selectTouchedPoint}
      // The scroll view has taken the gesture, so the touch was not a selection.
      onResponderTerminate={() => onSelect(undefined)}
    >
      <ChartPlot layout={layout} selectedIndex={selectedIndex} fontScale={fontScale} />
    </View>
  );
}
