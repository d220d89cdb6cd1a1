import { toInstant } from '@sorrel/domain';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { buildUserPrefix } from '../../src/constants/storageNames';
import { CacheStorage } from '../../src/offline/cache/CacheStorage';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { createDocument, listDocuments } from './admin';
import { createSyncedPractice } from './createSyncedPractice';
import { renderPatientFile } from './patientScreens';
import { selectTab } from './userActions';

/** The app's current time. It is in the past, so the server accepts entries of that date. */
export const NOW = toInstant('2025-12-15', '09:00', 'Europe/Madrid');

export const AUGUST_ENTRY = { takenAt: '2025-08-03T10:15', weightKg: 79.1, heightCm: 165, waistCm: 94 };
export const DECEMBER_ENTRY = { takenAt: '2025-12-11T00:30', weightKg: 72.4, bodyFatPct: 33.5 };

/** Creates a practice and a patient with `measurements`, whose `takenAt` is in the form that `toTimestamp` takes. */
export async function createMeasuredPatient(measurements = [], patientFields = {}) {
  const testPractice = await createSyncedPractice();
  const { id: patientId } = await testPractice.createPatient(patientFields);
  await Promise.all(
    measurements.map(({ takenAt, ...values }) =>
      createDocument('measurements', { ...values, patientId, takenAt: testPractice.toTimestamp(takenAt) }),
    ),
  );
  return { ...testPractice, patientId };
}

/** Renders the app at `NOW` and opens the segment named `segmentName` in the default patient's file. */
export async function openSegment(user, segmentName) {
  const app = await renderPatientFile(user, { clock: createFakeClock(NOW) });
  await selectTab(segmentName);
  return app;
}

export async function openMeasurements(measurements, patientFields) {
  const fixture = await createMeasuredPatient(measurements, patientFields);
  const app = await openSegment(fixture.owner, 'Measurements');
  return { ...fixture, app, listStored: () => listDocuments('measurements', { patientId: fixture.patientId }) };
}

/** Removes the stored results of the queries named `queryName`, as the cache's size limit does. */
export async function evictStoredQueries(device, user, queryName) {
  const cacheStorage = new CacheStorage(new EncryptedStorage(device, buildUserPrefix(user.id)));
  await cacheStorage.load();
  await cacheStorage.remove(cacheStorage.listKeys().filter(({ name }) => name === queryName));
}
