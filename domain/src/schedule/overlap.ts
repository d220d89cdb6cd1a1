import type { Appointment } from '../records/appointment';
import { DAY_MS, MINUTE_MS, type Instant, type TimeRange } from '../time';

type AppointmentTime = Pick<Appointment, 'start' | 'durationMin'>;

/** The provider and time that the appointment `id` has, or would have after a change. */
export type AppointmentSlot = AppointmentTime & Pick<Appointment, 'id' | 'providerUserId'>;

export function getAppointmentEnd({ start, durationMin }: AppointmentTime): Instant {
  return start + durationMin * MINUTE_MS;
}

/** Intervals are half-open, so back-to-back appointments do not overlap. */
export function areAppointmentsOverlapping(first: AppointmentTime, second: AppointmentTime): boolean {
  return first.start < getAppointmentEnd(second) && second.start < getAppointmentEnd(first);
}

/** Returns the start times of the appointments that can overlap `range`. A synced calendar event can last 24 hours. */
export function getOverlapQueryRange(range: TimeRange): TimeRange {
  return { start: range.start - DAY_MS, end: range.end };
}

/** Returns the first other confirmed appointment of the same provider that overlaps `slot`. */
export function findOverlappingAppointment(
  slot: AppointmentSlot,
  appointments: Appointment[],
): Appointment | undefined {
  return appointments.find(
    (appointment) =>
      appointment.id !== slot.id &&
      appointment.state === 'confirmed' &&
      appointment.providerUserId === slot.providerUserId &&
      areAppointmentsOverlapping(appointment, slot),
  );
}
