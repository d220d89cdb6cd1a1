import {
  appointmentSchema,
  canReceiveNotification,
  isAppointmentInScope,
  isNotifiableBooking,
  parseRecord,
} from '@sorrel/domain';
import type { ServerContext } from '../core/context';
import { notifyMembers } from './notifyMembers';

export async function notifyBooking(context: ServerContext, appointmentId: string): Promise<void> {
  const sourcePath = `appointments/${appointmentId}`;
  const appointment = parseRecord(appointmentSchema, await context.firestore.doc(sourcePath).get());
  const now = context.clock.getNow();
  if (!appointment || !isNotifiableBooking(appointment, now)) return;

  await notifyMembers(context, {
    sourcePath,
    practiceId: appointment.practiceId,
    kind: 'booking',
    targetType: 'appointment',
    targetId: appointmentId,
    createdAt: now,
    isRecipient: (membership) =>
      canReceiveNotification(membership, 'booking') && isAppointmentInScope(membership, appointment),
  });
}
