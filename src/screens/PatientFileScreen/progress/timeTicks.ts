import { DAY_MS, getCalendarDate, getDayRange, type CalendarDate, type Instant } from '@sorrel/domain';
import { scaleUtc } from 'd3-scale';
import type { Formatters } from '../../../i18n/createFormatters';

const TARGET_TICK_COUNT = 5;
/** Two labels remain when a narrow chart omits every second one. */
const MIN_TICK_COUNT = 3;
const MAX_SPAN_WITHOUT_YEAR_MS = 300 * DAY_MS;

export interface TimeAxisSettings {
  timeZone: string;
  formatters: Formatters;
}

function listTickDates(start: Instant, end: Instant, timeZone: string): CalendarDate[] {
  // d3 has no time zone support, so the ticks are chosen among calendar dates represented as UTC midnights.
  const domain = [start, end].map((instant) => Date.parse(getCalendarDate(instant, timeZone)));
  return scaleUtc()
    .domain(domain)
    .ticks(TARGET_TICK_COUNT)
    .filter((tick) => tick.getTime() % DAY_MS === 0)
    .map((tick) => getCalendarDate(tick.getTime(), 'UTC'))
    .filter((date) => getDayRange(date, timeZone).start >= start);
}

/**
 * Returns ticks at the starts of days, months or years in `timeZone`. A range with fewer than `MIN_TICK_COUNT` of
 * those gets a tick at `start` and at `end`.
 */
export function listTimeTicks(start: Instant, end: Instant, { timeZone, formatters }: TimeAxisSettings) {
  const dates = listTickDates(start, end, timeZone);
  const needsYear = end - start > MAX_SPAN_WITHOUT_YEAR_MS;
  if (dates.length < MIN_TICK_COUNT) {
    const instants = start === end ? [start] : [start, end];
    const isSingleDay = getCalendarDate(start, timeZone) === getCalendarDate(end, timeZone);
    return instants.map((instant) => ({
      instant,
      label: isSingleDay
        ? formatters.formatTime(instant)
        : formatters.formatDate(instant, needsYear ? 'shortMonthYear' : 'dayMonth'),
    }));
  }

  function formatTick(date: CalendarDate): string {
    if (dates.every((tickDate) => tickDate.endsWith('-01-01'))) return date.slice(0, 4);
    if (!dates.every((tickDate) => tickDate.endsWith('-01'))) return formatters.formatDate(date, 'dayMonth');
    return formatters.formatDate(date, needsYear ? 'shortMonthYear' : 'month');
  }

  return dates.map((date) => ({ instant: getDayRange(date, timeZone).start, label: formatTick(date) }));
}
