import { MAIN_APPOINTMENT_ROWS, SECOND_APPOINTMENT_ROWS, type AppointmentRow } from './appointmentRows';
import type { SeedContext } from './SeedContext';
import { SECOND_PRACTICE } from './seedPractices';

function buildAppointment(context: SeedContext, practiceId: string, row: AppointmentRow) {
  const [dayOffset, time, durationMin, patientId, provider, type, state, source, cancelReason = null] = row;
  return {
    id: dayOffset === 0 ? `today-${patientId}` : `day${dayOffset}-${patientId}`,
    practiceId,
    patientId,
    providerUserId: context.userIds[provider],
    start: context.getTimestamp(dayOffset, time),
    durationMin,
    type,
    state,
    source,
    cancelReason,
  };
}

export async function seedAppointments(context: SeedContext): Promise<void> {
  const appointments = [
    ...MAIN_APPOINTMENT_ROWS.map((row) => buildAppointment(context, context.practiceId, row)),
    ...SECOND_APPOINTMENT_ROWS.map((row) => buildAppointment(context, SECOND_PRACTICE.id, row)),
  ];
  const batch = context.firestore.batch();
  for (const { id, ...fields } of appointments) {
    batch.set(context.firestore.doc(`appointments/${id}`), fields, { merge: true });
  }
  await batch.commit();
}
