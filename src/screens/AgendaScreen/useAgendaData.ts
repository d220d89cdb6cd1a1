import { listWeekDays } from '@sorrel/domain';
import { useMemo, useState } from 'react';
import { usePractice } from '../../auth/PracticeContext';
import { usePendingAppointments, useWeekAppointments } from '../../hooks/appointments';
import { usePatientFilePrefetch } from '../../hooks/usePatientFilePrefetch';
import { buildRowsWithHeadings, groupAppointmentsByDate, type AgendaRow } from './agendaRows';
import type { AgendaSelection } from './useAgendaSelection';

/** Reads what the selection lists and, once that has rendered, prefetches what the user will need offline. */
export function useAgendaData({ date, period, providerUserId, isPendingFilterOn }: AgendaSelection) {
  const { timezone } = usePractice().practice;
  const weekQuery = useWeekAppointments(date);
  const pendingQuery = usePendingAppointments(weekQuery.data);

  // Stays true while another week loads, so that the prefetch keeps its listener on the current week.
  const [isAgendaPainted, setIsAgendaPainted] = useState(false);
  if (!isAgendaPainted && weekQuery.data) setIsAgendaPainted(true);
  usePatientFilePrefetch(isAgendaPainted);

  const appointmentsByDate = useMemo(() => {
    const appointments = weekQuery.data?.filter((row) => !providerUserId || row.providerUserId === providerUserId);
    return appointments && groupAppointmentsByDate(appointments, timezone);
  }, [weekQuery.data, providerUserId, timezone]);

  function buildRows(): AgendaRow[] | undefined {
    if (isPendingFilterOn) {
      return pendingQuery.data && buildRowsWithHeadings(groupAppointmentsByDate(pendingQuery.data, timezone));
    }
    if (!appointmentsByDate) return undefined;
    if (period === 'week') return buildRowsWithHeadings(appointmentsByDate, listWeekDays(date));
    return appointmentsByDate.get(date) ?? [];
  }

  return {
    listQuery: { ...(isPendingFilterOn ? pendingQuery : weekQuery), data: buildRows() },
    appointmentsByDate,
    pendingCount: pendingQuery.count,
  };
}
