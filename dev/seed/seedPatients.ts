import { addCalendarDays, type CalendarDate, type Patient } from '@sorrel/domain';
import { ARCHIVED_PATIENT_ID, SECOND_PATIENT_ROWS, type PatientRow } from './patientRows';
import type { SeedContext } from './SeedContext';
import { SECOND_PRACTICE, USER_IDS } from './seedPractices';

const DAYS_PER_YEAR = 365.25;

/** Returns the patients of `rows`, each with the row's age on `today`. */
export function buildPatients(practiceId: string, rows: PatientRow[], today: CalendarDate): Patient[] {
  return rows.map(([id, firstName, lastName, age, sex, assignee], rowIndex) => {
    const daysSinceBirthday = 20 + ((rowIndex * 83) % 320);
    return {
      id,
      practiceId,
      firstName,
      lastName,
      birthDate: addCalendarDays(today, -Math.round(age * DAYS_PER_YEAR) - daysSinceBirthday),
      sex,
      phone: rowIndex % 9 === 8 ? null : `+34 600 55${rowIndex % 10} ${142 + rowIndex * 21}`,
      email: rowIndex % 11 === 10 ? null : `${id.replaceAll('-', '.')}@example.com`,
      assignedUserId: assignee && USER_IDS[assignee],
      archived: id === ARCHIVED_PATIENT_ID,
    };
  });
}

export async function seedPatients({ firestore, patients, getDate }: SeedContext): Promise<void> {
  const secondPracticePatients = buildPatients(SECOND_PRACTICE.id, SECOND_PATIENT_ROWS, getDate(0));
  const batch = firestore.batch();
  for (const { id, ...fields } of [...patients, ...secondPracticePatients]) {
    batch.set(firestore.doc(`patients/${id}`), fields, { merge: true });
  }
  await batch.commit();
}
