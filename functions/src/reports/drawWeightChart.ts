import type { MeasurementPoint } from '@sorrel/domain';
import type { PdfWriter } from './createPdfWriter';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT } from './pdfTheme';
import type { ReportLocale } from './reportLocale';

const VALUE_AXIS_WIDTH = 32;
const DATE_AXIS_HEIGHT = 18;
const PLOT_LEFT = CONTENT_LEFT + VALUE_AXIS_WIDTH;
const PLOT_WIDTH = CONTENT_RIGHT - PLOT_LEFT;
const PLOT_HEIGHT = 140;
const PLOT_MARGIN_TOP = 6;
const TICK_STEPS_KG = [0.5, 1, 2, 5, 10, 20, 50];
const MAX_TICK_INTERVAL_COUNT = 5;
/** Above this count, point markers would overlap and obscure the line. */
const MAX_MARKER_COUNT = 60;

/** Returns an axis of round values that strictly contains `values`, so that equal values have a non-zero range. */
function buildValueAxis(values: number[]) {
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const minStep = (maxValue - minValue) / MAX_TICK_INTERVAL_COUNT;
  const step = TICK_STEPS_KG.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep);
  const start = (Math.ceil(minValue / step) - 1) * step;
  const end = (Math.floor(maxValue / step) + 1) * step;
  const ticks = Array.from({ length: (end - start) / step + 1 }, (_, tickIndex) => start + tickIndex * step);
  return { start, end, ticks };
}

/** Draws `points`, which are oldest first, on a linear time axis. Draws nothing for fewer than two points. */
export function drawWeightChart(writer: PdfWriter, locale: ReportLocale, points: MeasurementPoint[]): void {
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) return;

  const { document } = writer;
  writer.drawHeading(locale.labels.weightChart, PLOT_MARGIN_TOP + PLOT_HEIGHT + DATE_AXIS_HEIGHT);
  const plotBottom = document.y + PLOT_MARGIN_TOP + PLOT_HEIGHT;
  const axis = buildValueAxis(points.map((point) => point.value));
  const durationMs = Math.max(lastPoint.takenAt - firstPoint.takenAt, 1);
  const scaleTime = (takenAt: number) => PLOT_LEFT + ((takenAt - firstPoint.takenAt) / durationMs) * PLOT_WIDTH;
  const scaleValue = (value: number) => plotBottom - ((value - axis.start) / (axis.end - axis.start)) * PLOT_HEIGHT;

  for (const tick of axis.ticks) {
    const y = scaleValue(tick);
    writer.drawDivider(y, PLOT_LEFT);
    writer.drawSingleLine(locale.formatDecimal(tick), 'caption', {
      y: y - 6,
      width: VALUE_AXIS_WIDTH - 8,
      align: 'right',
    });
  }

  const dateTicks = [
    { align: 'left', instant: firstPoint.takenAt },
    { align: 'center', instant: (firstPoint.takenAt + lastPoint.takenAt) / 2 },
    { align: 'right', instant: lastPoint.takenAt },
  ] as const;
  for (const { align, instant } of dateTicks) {
    const dateLabel = locale.formatInstant(instant);
    writer.drawSingleLine(dateLabel, 'caption', { x: PLOT_LEFT, y: plotBottom + 6, align });
  }

  const coordinates = points.map((point) => ({ x: scaleTime(point.takenAt), y: scaleValue(point.value) }));
  document.moveTo(PLOT_LEFT, scaleValue(firstPoint.value));
  for (const { x, y } of coordinates.slice(1)) document.lineTo(x, y);
  document.lineWidth(1.5).lineJoin('round').stroke(COLORS.primary);
  if (coordinates.length <= MAX_MARKER_COUNT) {
    for (const { x, y } of coordinates) document.circle(x, y, 2.5).fill(COLORS.primary);
  }
  document.y = plotBottom + DATE_AXIS_HEIGHT;
}
