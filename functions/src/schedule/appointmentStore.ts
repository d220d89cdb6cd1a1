import {
  appointmentSchema,
  isAppointmentInScope,
  parseRecord,
  type Appointment,
  type AuditAction,
} from '@sorrel/domain';
import type { DocumentReference, Timestamp, Transaction } from 'firebase-admin/firestore';
import { addAuditEvent } from '../core/addAuditEvent';
import { assertAllowed, authorizeMember } from '../core/authorization';
import type { CallContext, ServerContext } from '../core/context';

type AppointmentChanges = Partial<Pick<Appointment, 'state' | 'cancelReason'> & { start: Timestamp }>;

export function getAppointmentReference(context: ServerContext, appointmentId: string): DocumentReference {
  return context.firestore.doc(`appointments/${appointmentId}`);
}

export async function findAppointment(
  transaction: Transaction,
  context: ServerContext,
  appointmentId: string,
): Promise<Appointment | null> {
  return parseRecord(appointmentSchema, await transaction.get(getAppointmentReference(context, appointmentId)));
}

/** Throws `not_allowed` unless `appointmentId` is in the caller's scope and the caller has `schedule.edit`. */
export async function getEditableAppointment(
  transaction: Transaction,
  context: CallContext,
  appointmentId: string,
): Promise<Appointment> {
  const appointment = await findAppointment(transaction, context, appointmentId);
  assertAllowed(appointment);
  const membership = await authorizeMember(transaction, context, appointment.practiceId, ['schedule.edit']);
  assertAllowed(isAppointmentInScope(membership, appointment));
  return appointment;
}

/** Adds `changes` and their audit event to `transaction`. */
export function updateAppointment(
  transaction: Transaction,
  context: CallContext,
  { id, practiceId, patientId }: Appointment,
  action: AuditAction,
  changes: AppointmentChanges,
): void {
  transaction.update(getAppointmentReference(context, id), changes);
  addAuditEvent(transaction, context, { action, practiceId, patientId, recordId: id });
}
