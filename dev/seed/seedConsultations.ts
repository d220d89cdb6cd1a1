import {
  appendAddendum,
  buildConsultationId,
  getPatientName,
  mapMeasurementFields,
  type MeasurementValues,
} from '@sorrel/domain';
import { MEASUREMENT_ROWS } from './clinicalFileRows';
import { CONSULTATION_ROWS, type ConsultationRow } from './consultationRows';
import type { SeedContext } from './SeedContext';
import { MAIN_PRACTICE } from './seedPractices';

/** Returns the values of the measurement seeded for the same patient and day; all null when there is none. */
function getMeasurementValues(row: ConsultationRow): MeasurementValues {
  const [, , weightKg = null, heightCm = null, waistCm = null, bodyFatPct = null] =
    MEASUREMENT_ROWS.find(([patientId, dayOffset]) => patientId === row.patientId && dayOffset === row.dayOffset) ?? [];
  return { weightKg, heightCm, waistCm, bodyFatPct };
}

async function seedConsultation(context: SeedContext, row: ConsultationRow): Promise<void> {
  const { firestore, practiceId } = context;
  const { dayOffset, time, appointmentId = null, isDraft = false, addendum, ...fields } = row;
  const patient = context.patients.find(({ id }) => id === row.patientId);
  if (!patient?.assignedUserId) throw new Error(`Patient ${row.patientId} is not seeded or has no assignedUserId`);

  const authorId = patient.assignedUserId;
  const authorName: string = (await firestore.doc(`users/${authorId}`).get()).get('displayName');
  const timestamp = context.getTimestamp(dayOffset, time);
  const measurementValues = getMeasurementValues(row);
  const notes = addendum
    ? appendAddendum(row.notes, {
        text: addendum,
        authorName,
        createdAt: context.getTimestamp(dayOffset + 1, '09:15').toMillis(),
        timeZone: MAIN_PRACTICE.timezone,
        language: 'en',
      })
    : row.notes;

  const consultationId = buildConsultationId(appointmentId ?? `visit${dayOffset}-${patient.id}`, authorId);
  await firestore.doc(`consultations/${consultationId}`).set({
    ...fields,
    notes,
    practiceId,
    appointmentId,
    patientName: getPatientName(patient),
    authorId,
    authorName,
    measurementInputs: mapMeasurementFields((field) => String(measurementValues[field] ?? '')),
    audioKeys: [],
    createdAt: timestamp,
    updatedAt: timestamp,
    revision: 1,
    ...(isDraft ? { state: 'draft', signedAt: null } : { state: 'signed', signedAt: timestamp, measurementValues }),
  });
}

export async function seedConsultations(context: SeedContext): Promise<void> {
  await Promise.all(CONSULTATION_ROWS.map((row) => seedConsultation(context, row)));
}
