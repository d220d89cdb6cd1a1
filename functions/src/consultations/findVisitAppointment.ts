import type { Appointment, Consultation } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { findAppointment } from '../schedule/appointmentStore';

/** Returns the appointment `appointmentId`, or null when there is none or it is not for `patientId`. */
export async function findVisitAppointment(
  transaction: Transaction,
  context: ServerContext,
  { appointmentId, patientId }: Pick<Consultation, 'appointmentId' | 'patientId'>,
): Promise<Appointment | null> {
  if (appointmentId === null) return null;
  const appointment = await findAppointment(transaction, context, appointmentId);
  return appointment?.patientId === patientId ? appointment : null;
}
