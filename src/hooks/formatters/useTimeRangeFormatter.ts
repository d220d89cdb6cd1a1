import { getAppointmentEnd, getCalendarDate, type Appointment, type CalendarDate, type Instant } from '@sorrel/domain';
import { usePractice } from '../../auth/PracticeContext';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns a function that formats an appointment as `10:00–10:45`. A bound outside `date` also shows its own date. */
export function useTimeRangeFormatter(): (appointment: Appointment, date?: CalendarDate) => string {
  const { formatTime, formatDateTime } = useFormatters();
  const { timezone } = usePractice().practice;

  return function formatTimeRange(appointment, date = getCalendarDate(appointment.start, timezone)) {
    const formatBound = (instant: Instant) =>
      getCalendarDate(instant, timezone) === date ? formatTime(instant) : formatDateTime(instant, 'dayMonth');
    return `${formatBound(appointment.start)}–${formatBound(getAppointmentEnd(appointment))}`;
  };
}
