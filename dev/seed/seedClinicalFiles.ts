import { HISTORY_ROWS, MEASUREMENT_ROWS, PLAN_ROWS, PREGNANT_PATIENT_ID, TEST_ROWS } from './clinicalFileRows';
import type { SeedContext } from './SeedContext';

export async function seedClinicalFiles(context: SeedContext): Promise<void> {
  const { firestore, patients, userIds, getDate, getTimestamp } = context;
  const batch = firestore.batch();

  for (const [patientId, dayOffset, conditions, medications, allergies, habits] of HISTORY_ROWS) {
    batch.set(firestore.doc(`medicalHistories/${patientId}`), {
      patientId,
      sections: { conditions, medications, allergies, habits },
      pregnant: patientId === PREGNANT_PATIENT_ID,
      updatedAt: getTimestamp(dayOffset, '10:30'),
      updatedBy: patients.find(({ id }) => id === patientId)?.assignedUserId ?? userIds.owner,
    });
  }

  MEASUREMENT_ROWS.forEach(([patientId, dayOffset, weightKg, heightCm, waistCm, bodyFatPct], rowIndex) => {
    const fields = { patientId, takenAt: getTimestamp(dayOffset, '10:15'), weightKg, heightCm, waistCm, bodyFatPct };
    batch.set(firestore.doc(`measurements/${patientId}-${rowIndex}`), fields);
  });

  TEST_ROWS.forEach(([patientId, dayOffset, testName, ...valueRows], rowIndex) => {
    batch.set(firestore.doc(`tests/${patientId}-${rowIndex}`), {
      patientId,
      name: testName,
      takenOn: getDate(dayOffset),
      values: valueRows.map(([name, value, unit, referenceRange]) => ({ name, value, unit, referenceRange })),
      createdAt: getTimestamp(dayOffset + 1, '12:00'),
    });
  });

  PLAN_ROWS.forEach(({ dayOffset, contentLines, ...fields }, rowIndex) => {
    batch.set(firestore.doc(`plans/${fields.patientId}-${rowIndex}`), {
      ...fields,
      content: contentLines.join('\n'),
      startDate: getDate(dayOffset),
    });
  });

  await batch.commit();
}
