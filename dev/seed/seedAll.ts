import { addCalendarDays, getCalendarDate, toInstant } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { AdminConnection } from '../backend/connectAdmin';
import { MAIN_PATIENT_ROWS } from './patientRows';
import { seedAppointments } from './seedAppointments';
import { seedAuditEvents } from './seedAuditEvents';
import { seedChats } from './seedChats';
import { seedClinicalFiles } from './seedClinicalFiles';
import { seedCommunity } from './seedCommunity';
import { seedConsultations } from './seedConsultations';
import type { SeedContext } from './SeedContext';
import { seedFormResponses } from './seedFormResponses';
import { buildPatients, seedPatients } from './seedPatients';
import { seedPayments } from './seedPayments';
import { MAIN_PRACTICE, seedPractices, USER_IDS } from './seedPractices';

function createSeedContext(admin: AdminConnection): SeedContext {
  const { id: practiceId, timezone } = MAIN_PRACTICE;
  const now = Date.now();
  const today = getCalendarDate(now, timezone);
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);

  return {
    ...admin,
    practiceId,
    userIds: USER_IDS,
    patients: buildPatients(practiceId, MAIN_PATIENT_ROWS, today),
    now,
    getDate,
    getTimestamp(dayOffset, time) {
      const instant = toInstant(getDate(dayOffset), time, timezone);
      if (instant === null) throw new Error(`time ${time} does not exist on ${getDate(dayOffset)} in ${timezone}`);
      return Timestamp.fromMillis(instant);
    },
  };
}

/** Writes the sample practices, dated from today. Ids are fixed, so a second run adds no duplicates. */
export async function seedAll(admin: AdminConnection): Promise<void> {
  const context = createSeedContext(admin);
  await seedPractices(context);
  await seedPatients(context);
  await seedAppointments(context);
  await seedClinicalFiles(context);
  await seedConsultations(context);
  await seedChats(context);
  await seedFormResponses(context);
  await seedPayments(context);
  await seedCommunity(context);
  await seedAuditEvents(context);
}
