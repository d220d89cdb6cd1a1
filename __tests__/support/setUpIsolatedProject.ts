import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getEmulatorFirestore } from '../../dev/backend/getEmulatorFirestore';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings';
// Sets the environment variables that direct the Admin SDK to the emulators.
import './admin';
import { testBackend } from './testBackend';

/** Connects to an emulator project of the test file's own, in which no trigger runs. */
export function setUpIsolatedProject() {
  const projectId = `demo-isolated-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getEmulatorFirestore(app);
  const emulatorUrl = `http://${LOOPBACK_HOST}:${testBackend.ports.firestore}`;
  const documentsPath = `v1/projects/${projectId}/databases/(default)/documents`;

  async function sendEmulatorRequest(method, urlPath, body) {
    const headers = { Authorization: 'Bearer owner' };
    const response = await fetch(`${emulatorUrl}/${urlPath}`, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${urlPath} failed with status ${response.status}`);
    return response.json();
  }

  /** Deletes every document of the project, then writes `fieldsByPath`. */
  async function resetDocuments(fieldsByPath = {}) {
    await sendEmulatorRequest('DELETE', `emulator/${documentsPath}`);
    const batch = firestore.batch();
    for (const [documentPath, fields] of Object.entries(fieldsByPath)) batch.set(firestore.doc(documentPath), fields);
    await batch.commit();
  }

  /** Returns the update time of every document in every collection and subcollection, by path. */
  async function readUpdateTimes() {
    const structuredQuery = { from: [{ allDescendants: true }], select: { fields: [{ fieldPath: '__name__' }] } };
    const results = await sendEmulatorRequest('POST', `${documentsPath}:runQuery`, { structuredQuery });
    const documents = results.flatMap((result) => result.document ?? []);
    return Object.fromEntries(documents.map(({ name, updateTime }) => [name.split('/documents/')[1], updateTime]));
  }

  async function readDocument(documentPath) {
    return (await firestore.doc(documentPath).get()).data();
  }

  afterAll(async () => {
    await resetDocuments();
    await firestore.terminate();
  });

  return { projectId, connection: { auth: getAuth(app), firestore }, resetDocuments, readUpdateTimes, readDocument };
}
