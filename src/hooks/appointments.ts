import {
  canTransitionAppointment,
  getAppointmentEnd,
  getDayRange,
  getOverlapQueryRange,
  getWeekRange,
  hasPracticeWideScope,
  isAppointmentProvider,
  MINUTE_MS,
  type Appointment,
  type CalendarDate,
  type Instant,
} from '@sorrel/domain';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildAppointmentQuery,
  buildPastVisitsQuery,
  buildPendingAppointmentsQuery,
  buildPendingCountQuery,
  buildProviderAppointmentsQuery,
  buildUpcomingVisitsQuery,
  buildWeekAppointmentsQuery,
} from '../api/appointments';
import { usePermission, usePractice } from '../auth/PracticeContext';
import { useMembers } from './practices';
import { useClockValue, useToday } from './time';
import { usePagedQuery } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

/** True until the appointment reaches a final state. */
export function isAppointmentActive({ state }: Appointment): boolean {
  return canTransitionAppointment(state, 'cancelled');
}

function useTodayStart(): Instant {
  return getDayRange(useToday(), usePractice().practice.timezone).start;
}

export function useAppointment(appointmentId: string) {
  return useRemoteQuery(buildAppointmentQuery(appointmentId));
}

/** Returns the appointments of the week that contains `date`. */
export function useWeekAppointments(date: CalendarDate) {
  const { membership, practice } = usePractice();
  return useRemoteQuery(buildWeekAppointmentsQuery(membership, getWeekRange(date, practice.timezone)));
}

/**
 * Returns the pending appointments from the start of today, paged, and their total `count`. When they exceed the
 * loaded rows the server counts them: once a minute, and after each change to those rows or to `weekAppointments`.
 */
export function usePendingAppointments(weekAppointments: Appointment[] | undefined) {
  const { membership } = usePractice();
  const todayStart = useTodayStart();
  const pageQuery = usePagedQuery((rowLimit) => buildPendingAppointmentsQuery(membership, todayStart, rowLimit));
  const { hasMore } = pageQuery;
  const { data: serverCount = 0, refetch: refetchCount } = useRemoteQuery(
    buildPendingCountQuery(membership, todayStart),
    { isEnabled: hasMore },
  );
  const rows = useMemo(
    () => pageQuery.data?.filter(({ state, start }) => state === 'pending' && start >= todayStart),
    [pageQuery.data, todayStart],
  );

  const minuteId = useClockValue((now) => hasMore && String(Math.floor(now / MINUTE_MS)));
  useEffect(() => {
    if (hasMore) void refetchCount();
  }, [hasMore, minuteId, rows, weekAppointments, refetchCount]);

  const rowCount = rows?.length ?? 0;
  return { ...pageQuery, data: rows, count: hasMore ? Math.max(serverCount, rowCount) : rowCount };
}

/** Returns the pending and confirmed appointments of `providerUserId` that cover any part of `date`. */
export function useBusyAppointments(providerUserId: string, date: CalendarDate) {
  const { membership, practice } = usePractice();
  const dayRange = getDayRange(date, practice.timezone);
  const query = useRemoteQuery(
    buildProviderAppointmentsQuery(membership, providerUserId, getOverlapQueryRange(dayRange)),
  );
  const data = query.data?.filter((row) => isAppointmentActive(row) && getAppointmentEnd(row) > dayRange.start);
  return { ...query, data };
}

/** Returns the patient's appointments from the start of today. Requests nothing without `schedule.view`. */
export function useUpcomingVisits(patientId: string) {
  const { membership } = usePractice();
  const todayStart = useTodayStart();
  return usePagedQuery((rowLimit) => buildUpcomingVisitsQuery(membership, patientId, todayStart, rowLimit), {
    isEnabled: usePermission('schedule.view'),
    // The patient file's header reads this before the selected segment mounts.
    isLowPriority: true,
  });
}

export function usePastVisits(patientId: string) {
  const { membership } = usePractice();
  const todayStart = useTodayStart();
  return usePagedQuery((rowLimit) => buildPastVisitsQuery(membership, patientId, todayStart, rowLimit));
}

/** Returns the providers whose appointments are in the user's scope: the user first, then colleagues by name. */
export function useProviderOptions() {
  const { t } = useTranslation();
  const { membership } = usePractice();
  const members = useMembers().data;
  return useMemo(() => {
    const colleagues = (members ?? [])
      .filter((member) => hasPracticeWideScope(membership) && member.userId !== membership.userId)
      .sort((first, second) => first.displayName.localeCompare(second.displayName));
    return [membership, ...colleagues]
      .filter(isAppointmentProvider)
      .map(({ userId, displayName }) => ({ value: userId, label: displayName || t('colleague') }));
  }, [members, membership, t]);
}
