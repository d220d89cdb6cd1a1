import { DAY_MS, toInstant } from '@sorrel/domain';
import fc from 'fast-check';
import { buildRunParameters } from '../support/buildRunParameters';
import { createFormatters } from '../../src/i18n/createFormatters';
import {
  buildChartLayout,
  findNearestPointIndex,
  PLOT_HEIGHT,
} from '../../src/screens/PatientFileScreen/progress/chartLayout';

fc.configureGlobal(buildRunParameters(100, 2_000));

const TIME_ZONE = 'Pacific/Auckland';
const SETTINGS = {
  width: 322,
  fontScale: 1,
  timeZone: TIME_ZONE,
  formatters: createFormatters('en-GB', TIME_ZONE, true),
};

/** `valuesByTime` has `YYYY-MM-DDTHH:mm` keys in `TIME_ZONE`. */
function buildLayout(valuesByTime) {
  const series = Object.entries(valuesByTime).map(([time, value]) => ({
    takenAt: toInstant(...time.split('T'), TIME_ZONE),
    value,
  }));
  return buildChartLayout(series, SETTINGS);
}

test('spaces points by elapsed time', () => {
  const [first, second, last] = buildLayout({
    '2026-05-01T10:00': 80,
    '2026-05-02T10:00': 79,
    '2026-05-11T10:00': 78,
  }).points;

  expect((second.x - first.x) / (last.x - first.x)).toBeCloseTo(0.1);
});

test('puts a month label at midnight in the time zone of the practice', () => {
  const { points, timeLabels } = buildLayout({
    '2026-02-10T10:00': 80,
    '2026-05-01T00:00': 79,
    '2026-07-20T10:00': 78,
  });

  const label = timeLabels.find(({ text }) => text === 'May');
  expect(label.left + label.width / 2).toBeCloseTo(points[1].x);
});

test('centers a flat series vertically', () => {
  const { points } = buildLayout({ '2026-05-01T10:00': 70, '2026-06-01T10:00': 70 });

  expect(points.map(({ y }) => y)).toEqual([PLOT_HEIGHT / 2, PLOT_HEIGHT / 2]);
});

test('labels two entries of one day with their times', () => {
  const { timeLabels } = buildLayout({ '2026-05-01T00:30': 70, '2026-05-01T18:00': 71 });

  expect(timeLabels.map(({ text }) => text)).toEqual(['00:30', '18:00']);
});

test('selects between two entries of one day in a long series by the vertical position', () => {
  const { points } = buildLayout({ '2025-05-01T10:00': 75, '2026-05-01T10:00': 70, '2026-05-01T18:00': 72 });

  expect(findNearestPointIndex(points, points[2].x + 3, points[1].y)).toBe(1);
  expect(findNearestPointIndex(points, points[1].x - 3, points[2].y)).toBe(2);
});

test('keeps up to 500 points inside the plot, under distinct labels that do not overlap', () => {
  const entryLists = fc.array(fc.record({ time: fc.nat(1000), value: fc.integer({ min: 20, max: 4000 }) }), {
    minLength: 2,
    maxLength: 500,
    size: 'max',
  });
  const spanDayCounts = fc.oneof(fc.nat(5), fc.nat(400), fc.nat(9000));

  fc.assert(
    fc.property(entryLists, spanDayCounts, fc.constantFrom(1, 1.4), (entries, spanDayCount, fontScale) => {
      const series = entries
        .map(({ time, value }) => ({
          takenAt: Date.UTC(2001, 2, 7) + (time * spanDayCount * DAY_MS) / 1000,
          value: value / 10,
        }))
        .sort((first, second) => first.takenAt - second.takenAt);

      const { points, timeLabels, valueTicks, plotLeft, width } = buildChartLayout(series, {
        ...SETTINGS,
        width: 252,
        fontScale,
      });

      expect(points.every(({ x, y }) => x > plotLeft && x < width && y > 0 && y < PLOT_HEIGHT)).toBe(true);
      expect(new Set(valueTicks.map(({ text }) => text)).size).toBe(Math.max(valueTicks.length, 2));
      expect(timeLabels.length).toBeGreaterThanOrEqual(points[0].x === points.at(-1).x ? 1 : 2);
      timeLabels.slice(1).forEach(({ left }, index) => {
        expect(left).toBeGreaterThanOrEqual(timeLabels[index].left + timeLabels[index].width);
      });
    }),
  );
});
