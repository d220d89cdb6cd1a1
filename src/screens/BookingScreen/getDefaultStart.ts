import { MINUTE_MS, type CalendarDate, type Instant } from '@sorrel/domain';
import { toWallClockStart, type WallClockStart } from '../../components/appointments/StartTimeFields';

const DEFAULT_TIME = '09:00';
const HALF_HOUR_MS = 30 * MINUTE_MS;

/** Returns `DEFAULT_TIME` on `date`, or the next half hour if `date` is today and that time has passed. */
export function getDefaultStart(date: CalendarDate | undefined, now: Instant, timeZone: string): WallClockStart {
  const { date: today, time: currentTime } = toWallClockStart(now, timeZone);
  const startDate = date ?? today;
  if (startDate !== today || currentTime < DEFAULT_TIME) return { date: startDate, time: DEFAULT_TIME };
  return toWallClockStart((Math.floor(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS, timeZone);
}
