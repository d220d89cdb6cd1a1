import { randomUUID } from 'node:crypto';
import { connectAdmin } from '../../dev/backend/connectAdmin';
import { testBackend } from './testBackend';

export const { auth, firestore } = connectAdmin(testBackend.ports);

afterAll(() => firestore.terminate());

/** Writes a document as another product's server would. Returns `fields` with the document's id. */
export async function createDocument(collectionPath, { id = randomUUID(), ...fields }) {
  await firestore.collection(collectionPath).doc(id).set(fields);
  return { id, ...fields };
}

export async function readDocument(documentPath) {
  return (await firestore.doc(documentPath).get()).data();
}

/** Returns the documents of `collectionPath` whose fields equal each value in `filters`. */
export async function listDocuments(collectionPath, filters = {}) {
  let query = firestore.collection(collectionPath);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
  return (await query.get()).docs.map((document) => ({ id: document.id, ...document.data() }));
}
