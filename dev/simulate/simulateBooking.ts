import { randomInt } from 'node:crypto';
import {
  appointmentSchema,
  areAppointmentsOverlapping,
  DAY_MS,
  getCalendarDate,
  getPatientName,
  getWallClockTime,
  MINUTE_MS,
  parseRecords,
  patientSchema,
  type Instant,
  type Patient,
} from '@sorrel/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { AdminConnection } from '../backend/connectAdmin';
import { MAIN_PRACTICE, USER_IDS } from '../seed/seedPractices';

const DURATION_MINUTES = 30;
const SLOT_MS = DURATION_MINUTES * MINUTE_MS;
const OPENING_TIME = '09:00';
const CLOSING_TIME = '20:00';

async function selectRandomPatient(firestore: Firestore): Promise<Patient> {
  const { docs } = await firestore
    .collection('patients')
    .where('practiceId', '==', MAIN_PRACTICE.id)
    .where('assignedUserId', '==', USER_IDS.owner)
    .where('archived', '==', false)
    .get();
  const patients = parseRecords(patientSchema, docs);
  const patient = patients.length > 0 && patients[randomInt(patients.length)];
  if (!patient) throw new Error(`Practice "${MAIN_PRACTICE.id}" has no active patient assigned to "${USER_IDS.owner}"`);
  return patient;
}

/** Returns the start of the owner's next free slot within opening hours. */
async function findFreeStart(firestore: Firestore): Promise<Instant> {
  const now = Date.now();
  const { docs } = await firestore
    .collection('appointments')
    .where('practiceId', '==', MAIN_PRACTICE.id)
    .where('providerUserId', '==', USER_IDS.owner)
    .where('start', '>=', Timestamp.fromMillis(now - DAY_MS))
    .get();
  const appointments = parseRecords(appointmentSchema, docs).filter(({ state }) => state !== 'cancelled');

  for (let start = Math.ceil(now / SLOT_MS) * SLOT_MS; ; start += SLOT_MS) {
    const time = getWallClockTime(start, MAIN_PRACTICE.timezone);
    const slot = { start, durationMin: DURATION_MINUTES };
    const isBusy = appointments.some((appointment) => areAppointmentsOverlapping(appointment, slot));
    if (time >= OPENING_TIME && time < CLOSING_TIME && !isBusy) return start;
  }
}

/** Writes a pending booking with the owner, as the patient-facing product would. Returns a line that describes it. */
export async function simulateBooking({ firestore }: AdminConnection): Promise<string> {
  const { id: practiceId, timezone } = MAIN_PRACTICE;
  const [patient, start] = await Promise.all([selectRandomPatient(firestore), findFreeStart(firestore)]);
  await firestore.collection('appointments').add({
    practiceId,
    patientId: patient.id,
    providerUserId: USER_IDS.owner,
    start: Timestamp.fromMillis(start),
    durationMin: DURATION_MINUTES,
    type: 'Follow-up',
    state: 'pending',
    source: 'patient_booking',
  });
  const startText = `${getCalendarDate(start, timezone)} at ${getWallClockTime(start, timezone)}`;
  return `${getPatientName(patient)} requested an appointment on ${startText} (${timezone}).`;
}
