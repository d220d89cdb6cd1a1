import { createFormatters } from '../../src/i18n/createFormatters';

const MADRID_HALF_PAST_MIDNIGHT = Date.parse('2027-02-01T23:30:00Z');

test.each([
  ['en-US', 'Tuesday, February 2'],
  ['en-GB', 'Tuesday 2 February'],
  ['es-AR', 'martes, 2 de febrero'],
  ['pt-BR', 'terça-feira, 2 de fevereiro'],
])('formats an instant as its date in the practice time zone in %s', (languageTag, expectedText) => {
  const { formatDate } = createFormatters(languageTag, 'Europe/Madrid', true);

  expect(formatDate(MADRID_HALF_PAST_MIDNIGHT, 'long')).toBe(expectedText);
});

test('abbreviates the Portuguese weekdays to three letters with their accents', () => {
  const { formatDate } = createFormatters('pt-BR', 'UTC', true);

  const weekdays = [1, 2, 3, 4, 5, 6, 7].map((day) => formatDate(`2027-02-0${day}`, 'weekday'));

  expect(weekdays).toEqual(['seg', 'ter', 'qua', 'qui', 'sex', 'sáb', 'dom']);
});

test('does not shift a calendar date by the time zone', () => {
  const { formatDate } = createFormatters('en-GB', 'America/Argentina/Buenos_Aires', true);

  expect(formatDate('1990-03-01')).toBe('1 Mar 1990');
});

test.each([
  [true, '00:30'],
  [false, '12:30\u00a0AM'],
])('formats a time with is24Hour %s', (is24Hour, expectedText) => {
  const { formatTime } = createFormatters('en-US', 'Europe/Madrid', is24Hour);

  expect(formatTime(MADRID_HALF_PAST_MIDNIGHT)).toBe(expectedText);
});

test.each([
  [25000, 'CLP', 'CLP\u00a025,000'],
  [19.99, 'USD', '$19.99'],
  [1.25, 'KWD', 'KWD\u00a01.250'],
])('formats %d %s with the digits of its currency', (amount, currency, expectedText) => {
  expect(createFormatters('en-US', 'UTC', true).formatMoney(amount, currency)).toBe(expectedText);
});
