import { buildNameSortKey, buildSearchTokens, getPatientName } from '@sorrel/domain';
import { readDocument } from './admin';
import { createTestPractice, DEFAULT_PATIENT } from './createTestPractice';

/** Like `createTestPractice`, but records are written with their derived fields, so a test waits for no trigger. */
export async function createSyncedPractice(practiceFields = {}) {
  const testPractice = await createTestPractice(practiceFields);

  function createPatient(fields = {}) {
    const patient = { ...DEFAULT_PATIENT, phone: null, ...fields };
    return testPractice.createPatient({
      ...patient,
      searchTokens: buildSearchTokens(patient),
      nameSortKey: buildNameSortKey(patient),
    });
  }

  async function createAppointment(fields = {}) {
    const patientId = fields.patientId ?? (await createPatient()).id;
    const patientName = getPatientName(await readDocument(`patients/${patientId}`));
    return testPractice.createAppointment({ patientId, patientName, ...fields });
  }

  return {
    ...testPractice,
    createPatient,
    createAppointment,
  };
}
