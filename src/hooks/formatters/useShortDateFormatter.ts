import { DAY_MS, type CalendarDate, type Instant } from '@sorrel/domain';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../time';

const MAX_AGE_WITHOUT_YEAR_MS = 300 * DAY_MS;

/** Returns a formatter for past dates that omits the year while the date is recent enough to be unambiguous. */
export function useShortDateFormatter(): (value: Instant | CalendarDate) => string {
  const { formatDate } = useFormatters();
  const today = useToday();

  return function formatShortDate(value) {
    const ageMs = Date.parse(today) - new Date(value).getTime();
    return formatDate(value, ageMs > MAX_AGE_WITHOUT_YEAR_MS ? 'medium' : 'dayMonth');
  };
}
