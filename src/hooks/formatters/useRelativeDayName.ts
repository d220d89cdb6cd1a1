import { addCalendarDays, getCalendarDate, type Instant } from '@sorrel/domain';
import { usePractice } from '../../auth/PracticeContext';
import { useToday } from '../time';

/** Returns the translation key of the day that contains `instant`, or null when that day is shown as a date. */
export function useRelativeDayName(instant: Instant): 'today' | 'yesterday' | null {
  const today = useToday();
  const date = getCalendarDate(instant, usePractice().practice.timezone);
  if (date === today) return 'today';
  return date === addCalendarDays(today, -1) ? 'yesterday' : null;
}
