import type { Appointment } from '../records/appointment';
import { DAY_MS, type Instant } from '../time';

const MAX_UNREAD_AGE_MS = 7 * DAY_MS;

/** True for a patient's own booking that awaits confirmation, or is confirmed and has not started. */
export function isNotifiableBooking({ source, state, start }: Appointment, now: Instant): boolean {
  return source === 'patient_booking' && (state === 'pending' || (state === 'confirmed' && start > now));
}

/** True for a record stored long after `occurredAt`, as in an import. Its event starts read and sends no push. */
export function isHistoricalEvent(occurredAt: Instant, now: Instant): boolean {
  return now - occurredAt > MAX_UNREAD_AGE_MS;
}
