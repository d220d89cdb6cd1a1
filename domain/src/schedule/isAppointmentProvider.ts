import { hasPermission } from '../access';
import type { Membership } from '../records/membership';

/** True for a member who can be booked: an owner, an associate, or an assistant who may record consultations. */
export function isAppointmentProvider(membership: Membership): boolean {
  return membership.role !== 'assistant' || hasPermission(membership, 'clinical.edit');
}
