import type { Appointment } from './records/appointment';
import type { Membership, Permission } from './records/membership';
import type { Patient } from './records/patient';

// firestore.rules enforces the same conditions on reads.

const PATIENT_LIST_PERMISSIONS: Permission[] = [
  'schedule.view',
  'schedule.edit',
  'clinical.view',
  'clinical.edit',
  'payments.view',
  'chat',
];

export function buildMembershipId(practiceId: string, userId: string): string {
  return `${practiceId}_${userId}`;
}

/** Only the `permissions` array grants a permission; a role implies none. */
export function hasPermission(membership: Membership, permission: Permission): boolean {
  return membership.permissions.includes(permission);
}

export function canListPatients(membership: Membership): boolean {
  return PATIENT_LIST_PERMISSIONS.some((permission) => hasPermission(membership, permission));
}

export function canEditPatients(membership: Membership): boolean {
  return hasPermission(membership, 'schedule.edit') || hasPermission(membership, 'clinical.edit');
}

/** Owners and assistants reach every record of the practice; an associate reaches only their own. */
export function hasPracticeWideScope(membership: Membership): boolean {
  return membership.role !== 'associate';
}

function isInScope(membership: Membership, practiceId: string, responsibleUserId: string | null): boolean {
  if (membership.practiceId !== practiceId) return false;
  return hasPracticeWideScope(membership) || responsibleUserId === membership.userId;
}

export function isPatientInScope(
  membership: Membership,
  patient: Pick<Patient, 'practiceId' | 'assignedUserId'>,
): boolean {
  return isInScope(membership, patient.practiceId, patient.assignedUserId);
}

export function isAppointmentInScope(
  membership: Membership,
  appointment: Pick<Appointment, 'practiceId' | 'providerUserId'>,
): boolean {
  return isInScope(membership, appointment.practiceId, appointment.providerUserId);
}
