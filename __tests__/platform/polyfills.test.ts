import { getWallClockTime, toInstant } from '@sorrel/domain';

jest.mock('react-native-get-random-values', () => ({}));

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const INSTANT = Date.parse('2027-02-01T23:30:00Z');

beforeAll(() => {
  for (const memberName of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(memberName)) Reflect.deleteProperty(Intl, memberName);
  }
  // Hermes has this method on Android only.
  Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
  require('../../src/platform/native/polyfills');
});

test.each([
  ['UTC', '23:30'],
  ['Europe/Madrid', '00:30'],
  ['Asia/Kolkata', '05:00'],
  ['America/St_Johns', '20:00'],
  ['America/Argentina/Buenos_Aires', '20:30'],
])('converts an instant to the wall-clock time in %s', (timeZone, expectedTime) => {
  expect(getWallClockTime(INSTANT, timeZone)).toBe(expectedTime);
});

test('detects a time that a clock change skips', () => {
  expect(toInstant('2027-03-28', '02:30', 'Europe/Madrid')).toBeNull();
});

test.each([
  ['en', ['other', 'one', 'other']],
  ['es-419', ['other', 'one', 'other']],
  ['pt-BR', ['one', 'one', 'other']],
])('selects the plural categories of 0, 1 and 2 in %s', (locale, expectedCategories) => {
  const pluralRules = new Intl.PluralRules(locale);

  expect([0, 1, 2].map((count) => pluralRules.select(count))).toEqual(expectedCategories);
});
