import type { Appointment } from '../records/appointment';
import type { Consultation } from '../records/consultation';
import type { Instant } from '../time';

/**
 * Returns the instant that dates the measurements of `consultation`, which may be signed days after the visit.
 * Returns undefined when the start is unknown or after `now`.
 */
export function getVisitStart(
  consultation: Consultation | null | undefined,
  appointment: Appointment | null | undefined,
  now: Instant,
): Instant | undefined {
  const start = appointment?.start ?? consultation?.createdAt ?? null;
  return start !== null && start <= now ? start : undefined;
}
