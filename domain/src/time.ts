import { TZDate } from '@date-fns/tz';

/** Epoch milliseconds. */
export type Instant = number;
/** `YYYY-MM-DD`, with no time zone. Values sort chronologically as strings. */
export type CalendarDate = string;
/** `HH:mm` on the 24-hour clock, with no time zone. */
export type WallClockTime = string;

/** A half-open interval: `start` is included and `end` is excluded. */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getNow(): Instant;
}

export const systemClock: Clock = { getNow: () => Date.now() };

function formatUtcDate(instant: Instant): CalendarDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  const instant = Date.parse(text);
  return Number.isFinite(instant) && formatUtcDate(instant) === text;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addCalendarDays(date, -daysSinceMonday);
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDays(date: CalendarDate): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addCalendarDays(weekStart, dayIndex));
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return new TZDate(instant, timeZone).toISOString().slice(0, 10);
}

export function getWallClockTime(instant: Instant, timeZone: string): WallClockTime {
  return new TZDate(instant, timeZone).toISOString().slice(11, 16);
}

/** A `time` that a clock change skips resolves to the instant one offset change later. */
function resolveWallClock(date: CalendarDate, time: WallClockTime, timeZone: string): Instant {
  const fields = new Date(`${date}T${time}:00Z`);
  const [year, monthIndex, day] = [fields.getUTCFullYear(), fields.getUTCMonth(), fields.getUTCDate()];
  return new TZDate(year, monthIndex, day, fields.getUTCHours(), fields.getUTCMinutes(), timeZone).getTime();
}

/** Returns the instant of `date` at `time` in `timeZone`, or null when a clock change skips that time. */
export function toInstant(date: CalendarDate, time: WallClockTime, timeZone: string): Instant | null {
  const instant = resolveWallClock(date, time, timeZone);
  return getWallClockTime(instant, timeZone) === time ? instant : null;
}

/** Returns the range from the start of `firstDate` to the end of `lastDate` in `timeZone`. */
export function getDateRange(firstDate: CalendarDate, lastDate: CalendarDate, timeZone: string): TimeRange {
  return {
    start: resolveWallClock(firstDate, '00:00', timeZone),
    end: resolveWallClock(addCalendarDays(lastDate, 1), '00:00', timeZone),
  };
}

export function getDayRange(date: CalendarDate, timeZone: string): TimeRange {
  return getDateRange(date, date, timeZone);
}

export function getWeekRange(date: CalendarDate, timeZone: string): TimeRange {
  const weekStart = getWeekStart(date);
  return getDateRange(weekStart, addCalendarDays(weekStart, 6), timeZone);
}

/** Returns the number of completed years between `birthDate` and `date`. */
export function calculateAge(birthDate: CalendarDate, date: CalendarDate): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}
