import type { MeasurementPoint } from '@sorrel/domain';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { listTimeTicks, type TimeAxisSettings } from './timeTicks';

export const PLOT_HEIGHT = 116;
/** Keeps a selected marker inside the drawing. */
const PLOT_INSET = 10;
const VALUE_INTERVAL_COUNT = 3;
const MAX_VALUE_TICK_COUNT = 4;
/** In the field's unit. It centers a flat series and keeps a change of 0.1 from filling the plot. */
const MIN_VALUE_SPAN = 2;
/** An upper estimate for the caption font at normal text size. */
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 6;
/** Selection follows the horizontal position; the vertical one separates entries of the same day. */
const VERTICAL_DISTANCE_WEIGHT = 0.25;

interface ChartSettings extends TimeAxisSettings {
  width: number;
  fontScale: number;
}

interface ChartPoint extends MeasurementPoint {
  x: number;
  y: number;
}

interface TimeLabel {
  text: string;
  left: number;
  width: number;
}

export type ChartLayout = ReturnType<typeof buildChartLayout>;

function buildValueScale(points: MeasurementPoint[]) {
  const values = points.map(({ value }) => value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, MIN_VALUE_SPAN - (highest - lowest)) / 2;
  return scaleLinear([lowest - padding, highest + padding], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]).nice(
    VALUE_INTERVAL_COUNT,
  );
}

/** Returns every n-th of `labels`, for the smallest n from `stride` on at which no two overlap. */
function removeOverlappingLabels(labels: TimeLabel[], stride = 1): TimeLabel[] {
  const keptLabels = labels.filter((_, index) => index % stride === 0);
  const hasOverlap = keptLabels.some(
    ({ left, width }, index) => left + width > (keptLabels[index + 1]?.left ?? Infinity),
  );
  return hasOverlap ? removeOverlappingLabels(labels, stride + 1) : keptLabels;
}

/** Returns the geometry of a chart of `series`, which is sorted oldest first and is not empty. */
export function buildChartLayout(series: MeasurementPoint[], settings: ChartSettings) {
  const { width, fontScale, formatters } = settings;
  const estimateLabelWidth = (text: string) => text.length * CHARACTER_WIDTH * fontScale + LABEL_GAP;

  const getY = buildValueScale(series);
  const valueTicks = getY
    .ticks(VALUE_INTERVAL_COUNT)
    .filter((_, index, ticks) => ticks.length <= MAX_VALUE_TICK_COUNT || index % 2 === 0)
    .map((value) => ({ y: getY(value), text: formatters.formatDecimal(value) }));
  const plotLeft = Math.max(...valueTicks.map(({ text }) => estimateLabelWidth(text))) + LABEL_GAP;

  const instants = series.map(({ takenAt }) => takenAt);
  const [start, end] = [Math.min(...instants), Math.max(...instants)];
  const getX = scaleLinear([start, end], [plotLeft + PLOT_INSET, width - PLOT_INSET]);
  const timeLabels = listTimeTicks(start, end, settings).map(({ instant, label }) => {
    const labelWidth = estimateLabelWidth(label) + LABEL_GAP;
    const left = Math.max(0, Math.min(getX(instant) - labelWidth / 2, width - labelWidth));
    return { text: label, left, width: labelWidth };
  });

  const points: ChartPoint[] = series.map((point) => ({ ...point, x: getX(point.takenAt), y: getY(point.value) }));
  const coordinates = points.map(({ x, y }): [number, number] => [x, y]);
  return {
    width,
    plotLeft,
    points,
    valueTicks,
    timeLabels: removeOverlappingLabels(timeLabels),
    linePath: line()(coordinates) ?? '',
    areaPath: area().y0(PLOT_HEIGHT - PLOT_INSET)(coordinates) ?? '',
  };
}

export function findNearestPointIndex(points: ChartPoint[], touchX: number, touchY: number): number {
  const distances = points.map(({ x, y }) => Math.hypot(x - touchX, (y - touchY) * VERTICAL_DISTANCE_WEIGHT));
  return distances.indexOf(Math.min(...distances));
}
