import { addCalendarDays, getDateRange, getDayRange, getWeekRange, type CalendarDate, type TimeRange } from '../time';

export type PaymentPeriod =
  | { kind: 'today' | 'this_week' | 'this_month' | 'last_month' }
  | { kind: 'custom'; firstDate: CalendarDate; lastDate: CalendarDate };

const MAX_MONTH_DAY_COUNT = 31;

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

function getMonthRange(date: CalendarDate, timeZone: string): TimeRange {
  const monthStart = getMonthStart(date);
  const nextMonthStart = getMonthStart(addCalendarDays(monthStart, MAX_MONTH_DAY_COUNT));
  return getDateRange(monthStart, addCalendarDays(nextMonthStart, -1), timeZone);
}

/** `today` is the current date in `timeZone`. A custom period includes both of its dates, given in either order. */
export function getPaymentPeriodRange(period: PaymentPeriod, today: CalendarDate, timeZone: string): TimeRange {
  switch (period.kind) {
    case 'today':
      return getDayRange(today, timeZone);
    case 'this_week':
      return getWeekRange(today, timeZone);
    case 'this_month':
      return getMonthRange(today, timeZone);
    case 'last_month':
      return getMonthRange(addCalendarDays(getMonthStart(today), -1), timeZone);
    case 'custom':
      return period.firstDate <= period.lastDate
        ? getDateRange(period.firstDate, period.lastDate, timeZone)
        : getDateRange(period.lastDate, period.firstDate, timeZone);
  }
}
