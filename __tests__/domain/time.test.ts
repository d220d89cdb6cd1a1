import { tzScan } from '@date-fns/tz';
import {
  addCalendarDays,
  calculateAge,
  getCalendarDate,
  getDayRange,
  getWallClockTime,
  getWeekRange,
  getWeekStart,
  HOUR_MS,
  isCalendarDate,
  listWeekDays,
  MINUTE_MS,
  toInstant,
} from '@sorrel/domain';
import fc from 'fast-check';
import { buildRunParameters } from '../support/buildRunParameters';

const MADRID = 'Europe/Madrid';

test('lists 00:30 in Madrid on that day, although it is the day before in Chicago', () => {
  const instant = Date.parse('2027-02-01T23:30Z');

  expect([getCalendarDate(instant, MADRID), getWallClockTime(instant, MADRID)]).toEqual(['2027-02-02', '00:30']);
  expect(getCalendarDate(instant, 'America/Chicago')).toBe('2027-02-01');
});

test('applies the offset of the chosen date across a clock change', () => {
  expect(toInstant('2027-03-26', '10:00', MADRID)).toBe(Date.parse('2027-03-26T09:00Z'));
  expect(toInstant('2027-03-29', '10:00', MADRID)).toBe(Date.parse('2027-03-29T08:00Z'));
});

test.each([
  ['2027-03-28', '02:30', MADRID],
  ['2027-09-05', '00:00', 'America/Santiago'],
  ['2011-12-30', '10:00', 'Pacific/Apia'],
])('returns null for %s %s, which a clock change skips in %s', (date, time, timeZone) => {
  expect(toInstant(date, time, timeZone)).toBeNull();
});

test.each([
  ['2027-03-28T01:00Z', MADRID, ['01:59', '03:00']],
  ['2027-03-26T00:00Z', 'Asia/Jerusalem', ['01:59', '03:00']],
  ['2027-10-02T15:30Z', 'Australia/Lord_Howe', ['01:59', '02:30']],
])('changes the offset exactly at %s in %s', (changeTime, timeZone, expectedTimes) => {
  const instant = Date.parse(changeTime);

  expect([getWallClockTime(instant - 1, timeZone), getWallClockTime(instant, timeZone)]).toEqual(expectedTimes);
});

test('resolves a repeated time to its first occurrence', () => {
  expect(toInstant('2027-10-31', '02:30', MADRID)).toBe(Date.parse('2027-10-31T00:30Z'));
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('gives %s in Madrid %i hours', (date, hourCount) => {
  const { start, end } = getDayRange(date, MADRID);

  expect(end - start).toBe(hourCount * HOUR_MS);
});

test('puts a Sunday in the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
  expect(listWeekDays('2027-01-03').at(-1)).toBe('2027-01-03');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '01/03/1990', ''])('rejects "%s" as a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('increments the age on the birthday', () => {
  expect(calculateAge('1990-03-01', '2027-02-28')).toBe(36);
  expect(calculateAge('1990-03-01', '2027-03-01')).toBe(37);
});

describe('in every time zone', () => {
  const instants = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2037, 0) });

  /** Checks `property` in each zone, on random instants and on both sides of each of its clock changes in 2027. */
  function assertInEveryZone(property) {
    for (const timeZone of Intl.supportedValuesOf('timeZone')) {
      // The Swedish date format is YYYY-MM-DD.
      const formatDate = new Intl.DateTimeFormat('sv-SE', { timeZone }).format;
      const changes = tzScan(timeZone, { start: new Date('2027-01-01'), end: new Date('2028-01-01') });
      const examples = changes.flatMap(({ date }) => [
        [timeZone, date.getTime() - 2 * HOUR_MS],
        [timeZone, date.getTime()],
      ]);
      fc.assert(
        fc.property(fc.constant(timeZone), instants, (_, instant) => property(instant, timeZone, formatDate)),
        { examples, ...buildRunParameters(examples.length + 5, examples.length + 200) },
      );
    }
  }

  test('a day range spans exactly the instants of its date', () => {
    assertInEveryZone((instant, timeZone, formatDate) => {
      const date = getCalendarDate(instant, timeZone);
      const { start, end } = getDayRange(date, timeZone);

      const expectedDates = [addCalendarDays(date, -1), date, date, date, addCalendarDays(date, 1)];
      expect([start - 1, start, instant, end - 1, end].map(formatDate)).toEqual(expectedDates);
    });
  });

  test('a week range contains the instant and spans exactly Monday to Sunday', () => {
    assertInEveryZone((instant, timeZone, formatDate) => {
      const { start, end } = getWeekRange(getCalendarDate(instant, timeZone), timeZone);

      const weekdays = [start - 1, start, end - 1, end].map((bound) => new Date(formatDate(bound)).getUTCDay());
      expect(weekdays).toEqual([0, 1, 0, 1]);
      expect(formatDate(end)).toBe(addCalendarDays(formatDate(start), 7));
      expect(start <= instant && instant < end).toBe(true);
    });
  });

  test('a displayed date and time converts back to its instant or an earlier occurrence', () => {
    assertInEveryZone((instant, timeZone) => {
      const time = getWallClockTime(instant, timeZone);
      const result = toInstant(getCalendarDate(instant, timeZone), time, timeZone);

      expect(getWallClockTime(result, timeZone)).toBe(time);
      expect(result).toBeLessThanOrEqual(instant);
      expect(result).toBeGreaterThan(instant - 3 * HOUR_MS - MINUTE_MS);
    });
  });
});
