import { getCalendarDate, type Appointment, type CalendarDate } from '@sorrel/domain';

export type AppointmentsByDate = Map<CalendarDate, Appointment[]>;
export type AgendaRow = Appointment | { id: string; date: CalendarDate; appointmentCount: number };

/** Groups `appointments` by their start date in `timeZone`. Dates and appointments are in chronological order. */
export function groupAppointmentsByDate(appointments: Appointment[], timeZone: string): AppointmentsByDate {
  const appointmentsByDate: AppointmentsByDate = new Map();
  for (const appointment of [...appointments].sort((first, second) => first.start - second.start)) {
    const date = getCalendarDate(appointment.start, timeZone);
    appointmentsByDate.set(date, [...(appointmentsByDate.get(date) ?? []), appointment]);
  }
  return appointmentsByDate;
}

export function omitCancelled(appointments: Appointment[]): Appointment[] {
  return appointments.filter(({ state }) => state !== 'cancelled');
}

/** Returns a heading and the appointments for each of `dates` that has any. */
export function buildRowsWithHeadings(
  appointmentsByDate: AppointmentsByDate,
  dates = [...appointmentsByDate.keys()],
): AgendaRow[] {
  return dates.flatMap((date) => {
    const appointments = appointmentsByDate.get(date);
    if (!appointments) return [];
    return [{ id: `heading/${date}`, date, appointmentCount: omitCancelled(appointments).length }, ...appointments];
  });
}
