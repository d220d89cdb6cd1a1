import { hasPermission } from '../access';
import type { Appointment } from '../records/appointment';
import type { Membership, Permission } from '../records/membership';
import type { NotificationKind } from '../records/notificationEvent';
import { DAY_MS, type Instant } from '../time';

const MAX_UNREAD_AGE_MS = 7 * DAY_MS;

const REQUIRED_PERMISSIONS: Record<NotificationKind, Permission> = {
  booking: 'schedule.view',
  message: 'chat',
  form_completed: 'clinical.view',
};

/** True when `membership` has the permission that opens a target of `kind`. It does not check the target's scope. */
export function canReceiveNotification(membership: Membership, kind: NotificationKind): boolean {
  return hasPermission(membership, REQUIRED_PERMISSIONS[kind]);
}

/** True for a patient's own booking that awaits confirmation, or is confirmed and has not started. */
export function isNotifiableBooking({ source, state, start }: Appointment, now: Instant): boolean {
  return source === 'patient_booking' && (state === 'pending' || (state === 'confirmed' && start > now));
}

/** True for a record stored long after `occurredAt`, as in an import. Its event starts read and sends no push. */
export function isHistoricalEvent(occurredAt: Instant, now: Instant): boolean {
  return now - occurredAt > MAX_UNREAD_AGE_MS;
}
