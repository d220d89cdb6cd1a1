import { tzOffset } from '@date-fns/tz';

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

export function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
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

function calculateOffsetMs(instant: Instant, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
}

const midnightOffsetCache = new Map<string, number>();

/** Returns the offset of `timeZone` at UTC midnight, `dayIndex` days after the epoch. */
function getMidnightOffsetMs(dayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${dayIndex}`;
  const offsetMs = midnightOffsetCache.get(key) ?? calculateOffsetMs(dayIndex * DAY_MS, timeZone);
  midnightOffsetCache.set(key, offsetMs);
  return offsetMs;
}

/**
 * Memoized per UTC day, because on Hermes `tzOffset` runs a slow `Intl` polyfill. No zone changes its offset twice
 * within 24 hours, so a day that starts and ends with the same offset has that offset throughout.
 */
function getOffsetMs(instant: Instant, timeZone: string): number {
  const dayIndex = Math.floor(instant / DAY_MS);
  const offsetMs = getMidnightOffsetMs(dayIndex, timeZone);
  return offsetMs === getMidnightOffsetMs(dayIndex + 1, timeZone) ? offsetMs : calculateOffsetMs(instant, timeZone);
}

/** Returns the epoch milliseconds whose UTC fields equal the wall-clock fields of `instant` in `timeZone`. */
function toWallClockMs(instant: Instant, timeZone: string): number {
  return instant + getOffsetMs(instant, timeZone);
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return formatUtcDate(toWallClockMs(instant, timeZone));
}

export function getWallClockTime(instant: Instant, timeZone: string): WallClockTime {
  return new Date(toWallClockMs(instant, timeZone)).toISOString().slice(11, 16);
}

/**
 * A `time` that a clock change repeats resolves to its first occurrence; one that it skips resolves to the instant one
 * offset change later. `TZDate` is not used because the occurrence that it selects depends on the system time zone.
 */
function resolveWallClock(date: CalendarDate, time: WallClockTime, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const withPreviousOffset = wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withNextOffset = wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const candidates = [withPreviousOffset, withNextOffset];
  return candidates.find((instant) => toWallClockMs(instant, timeZone) === wallClockMs) ?? withPreviousOffset;
}

/** Returns the instant of `date` at `time` in `timeZone`, or null when a clock change skips that time. */
export function toInstant(date: CalendarDate, time: WallClockTime, timeZone: string): Instant | null {
  const instant = resolveWallClock(date, time, timeZone);
  return getCalendarDate(instant, timeZone) === date && getWallClockTime(instant, timeZone) === time ? instant : null;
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
