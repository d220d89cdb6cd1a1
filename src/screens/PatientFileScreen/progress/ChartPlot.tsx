import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { TEXT_VARIANTS, useTheme } from '../../../theme';
import { PLOT_HEIGHT, type ChartLayout } from './chartLayout';
import { styles } from './styles';

export const MAX_AXIS_FONT_SCALE = 1.4;
/** With more points than this, the markers would hide the line. */
const MAX_MARKER_COUNT = 30;

interface ChartPlotProps {
  layout: ChartLayout;
  selectedIndex: number | undefined;
  fontScale: number;
}

export function ChartPlot({ layout, selectedIndex, fontScale }: ChartPlotProps) {
  const { colors } = useTheme();
  const { width, plotLeft, points, valueTicks, timeLabels } = layout;
  const hasMarkers = points.length <= MAX_MARKER_COUNT;
  const selectedPoint = selectedIndex === undefined ? undefined : points[selectedIndex];
  const labelHeight = TEXT_VARIANTS.caption.lineHeight * fontScale;
  const labelProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: MAX_AXIS_FONT_SCALE } as const;
  const markerProps = { r: 4, fill: colors.surface, stroke: colors.primary, strokeWidth: 2 };

  return (
    <View style={[styles.plot, { height: PLOT_HEIGHT + labelHeight }]}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {valueTicks.map(({ y }) => (
          <Line key={y} x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.divider} />
        ))}
        <Path d={layout.areaPath} fill={colors.primary} fillOpacity={0.12} />
        <Path
          d={layout.linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={hasMarkers ? 2.5 : 1.5}
          strokeLinejoin="round"
        />
        {hasMarkers &&
          points.map(({ x, y }, index) => <Circle key={index} testID="chart-point" cx={x} cy={y} {...markerProps} />)}
        {selectedPoint && (
          <>
            <Path d={`M${selectedPoint.x},0V${PLOT_HEIGHT}`} stroke={colors.textSecondary} strokeDasharray="3 3" />
            <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={10} fill={colors.primary} fillOpacity={0.25} />
            <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={5.5} fill={colors.primary} />
          </>
        )}
      </Svg>
      {valueTicks.map(({ y, text }) => (
        <AppText key={y} {...labelProps} style={[styles.valueLabel, { top: y - labelHeight / 2 }]}>
          {text}
        </AppText>
      ))}
      {timeLabels.map(({ text, ...position }) => (
        <AppText key={position.left} {...labelProps} style={[styles.timeLabel, position]}>
          {text}
        </AppText>
      ))}
    </View>
  );
}
