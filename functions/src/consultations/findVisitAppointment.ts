import { appointmentSchema, parseRecord, type Appointment, type Consultation } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';

/** Returns the appointment `appointmentId`, or null when there is none or it is not for `patientId`. */
export async function findVisitAppointment(
  transaction: Transaction,
  context: ServerContext,
  { appointmentId, patientId }: Pick<Consultation, 'appointmentId' | 'patientId'>,
): Promise<Appointment | null> {
  if (appointmentId === null) return null;
  const document = await transaction.get(context.firestore.doc(`appointments/${appointmentId}`));
  const appointment = parseRecord(appointmentSchema, document);
  return appointment?.patientId === patientId ? appointment : null;
}
