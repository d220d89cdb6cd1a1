import { addCalendarDays, getAppointmentEnd, getCalendarDate, isSameYear } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../../auth/PracticeContext';
import { isAppointmentActive, useUpcomingVisits } from '../../../hooks/appointments';
import { useClockValue, useToday } from '../../../hooks/time';
import { useFormatters } from '../../../i18n/useFormatters';

/** Describes the patient's first pending or confirmed appointment that has not ended. Undefined when there is none. */
export function useNextVisitLabel(patientId: string): string | undefined {
  const { t } = useTranslation('appointment');
  const { formatDate, formatTime } = useFormatters();
  const { timezone } = usePractice().practice;
  const today = useToday();
  const visits = useUpcomingVisits(patientId).data?.filter(isAppointmentActive) ?? [];
  const nextVisitId = useClockValue((now) => visits.find((visit) => getAppointmentEnd(visit) > now)?.id ?? '');
  const nextVisit = visits.find(({ id }) => id === nextVisitId);
  if (!nextVisit) return undefined;

  const date = getCalendarDate(nextVisit.start, timezone);
  const time = formatTime(nextVisit.start);
  if (date === today) return t('visits.nextToday', { time });
  if (date === addCalendarDays(today, 1)) return t('visits.nextTomorrow', { time });
  return t('visits.nextOnDate', { date: formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'medium'), time });
}
