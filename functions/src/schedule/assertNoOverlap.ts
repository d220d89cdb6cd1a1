import {
  AppError,
  appointmentSchema,
  findOverlappingAppointment,
  getAppointmentEnd,
  getOverlapQueryRange,
  parseRecords,
  type AppointmentSlot,
} from '@sorrel/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';

/**
 * Throws `appointment_overlap` if the provider has another confirmed appointment, in any practice, during `slot`.
 * Firestore transactions are serializable, queries included, so a concurrent write into the queried range conflicts
 * with `transaction` even when the query returned no document.
 */
export async function assertNoOverlap(
  transaction: Transaction,
  context: ServerContext,
  slot: AppointmentSlot,
): Promise<void> {
  const range = getOverlapQueryRange({ start: slot.start, end: getAppointmentEnd(slot) });
  const query = context.firestore
    .collection('appointments')
    .where('providerUserId', '==', slot.providerUserId)
    .where('state', '==', 'confirmed')
    .where('start', '>=', Timestamp.fromMillis(range.start))
    .where('start', '<', Timestamp.fromMillis(range.end));
  const appointments = parseRecords(appointmentSchema, (await transaction.get(query)).docs);

  const conflict = findOverlappingAppointment(slot, appointments);
  if (!conflict) return;
  throw new AppError('appointment_overlap', `Appointment ${slot.id} overlaps a confirmed appointment`, {
    start: conflict.start,
    end: getAppointmentEnd(conflict),
  });
}
