import { getCalendarDate, getWeekRange, type Appointment, type Instant } from '@sorrel/domain';
import { buildAppointmentQuery, buildWeekAppointmentsQuery } from '../api/appointments';
import type { Page } from '../api/remoteQuery';
import { usePractice } from '../auth/PracticeContext';
import { useCache } from './useCache';
import { useCallable } from './useCallable';

/** Returns a function that caches a list's row as its detail, so that the detail screen needs no request to render. */
export function useAppointmentCacheWriter(): (appointment: Appointment) => void {
  const cache = useCache();
  return (appointment) => cache.setData(buildAppointmentQuery(appointment.id), appointment);
}

/** Returns a function that applies accepted changes to each cached copy of `appointment`, ahead of its listener. */
function useCacheUpdater(appointment: Appointment) {
  const cache = useCache();
  const { membership, practice } = usePractice();

  return async function updateCache(changes: Partial<Appointment>): Promise<void> {
    const { id, state, start, patientId } = appointment;
    const weekRange = getWeekRange(getCalendarDate(start, practice.timezone), practice.timezone);
    const weekKey = buildWeekAppointmentsQuery(membership, weekRange).key;
    // A copy with another state or start already came from a listener, and may be newer than `changes`.
    const updateRow = (row: Appointment) =>
      row.id === id && row.state === state && row.start === start ? { ...row, ...changes } : row;
    const updatePage = (page: Page<Appointment>) => ({ ...page, rows: page.rows.map(updateRow) });

    await Promise.all([
      cache.updateData<Appointment | null>(buildAppointmentQuery(id).key, (row) => row && updateRow(row)),
      cache.updateData<Appointment[]>(weekKey, (rows) => rows.map(updateRow)),
      cache.updateData({ name: 'pendingAppointments' }, updatePage),
      cache.updateData({ name: 'visits', patientId }, updatePage),
    ]);
  };
}

export function useConfirmAppointment(appointment: Appointment) {
  const updateCache = useCacheUpdater(appointment);
  const { mutateAsync } = useCallable('confirmAppointment');
  return async function confirmAppointment(): Promise<void> {
    await mutateAsync({ appointmentId: appointment.id });
    await updateCache({ state: 'confirmed' });
  };
}

export function useMarkNoShow(appointment: Appointment) {
  const updateCache = useCacheUpdater(appointment);
  const { mutateAsync } = useCallable('markNoShow');
  return async function markNoShow(): Promise<void> {
    await mutateAsync({ appointmentId: appointment.id });
    await updateCache({ state: 'no_show' });
  };
}

export function useCancelAppointment(appointment: Appointment) {
  const updateCache = useCacheUpdater(appointment);
  const { mutateAsync } = useCallable('cancelAppointment');
  return async function cancelAppointment(reason: string): Promise<void> {
    await mutateAsync({ appointmentId: appointment.id, reason });
    await updateCache({ state: 'cancelled', cancelReason: reason });
  };
}

export function useRescheduleAppointment(appointment: Appointment) {
  const updateCache = useCacheUpdater(appointment);
  const { mutateAsync } = useCallable('rescheduleAppointment');
  return async function rescheduleAppointment(start: Instant): Promise<void> {
    await mutateAsync({ appointmentId: appointment.id, start });
    await updateCache({ start });
  };
}
