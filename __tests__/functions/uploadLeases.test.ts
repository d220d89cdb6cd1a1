import { DAY_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { deleteAbandonedUpload } from '../../functions/src/media/uploadLeases';
import { createApi, createServerContext } from '../support/createApi';
import { PNG_BYTES, uploadMedia } from '../support/mediaFiles';
import { setUpIsolatedProject } from '../support/setUpIsolatedProject';
import { buildCallableDocuments, CALLER_ID } from './support/callableFixtures';

const KEY = 'chat-upload';
const MEDIA_PATH = `media/${KEY}`;
const LEASE_PATH = `uploadLeases/${KEY}`;
const UPLOAD_REQUEST = { key: KEY, parentType: 'conversation', parentId: 'home-conversation' };

const { connection, resetDocuments, readDocument } = setUpIsolatedProject();
const { firestore } = connection;
const context = createServerContext(connection);
const api = createApi(CALLER_ID, connection);

/** The emulator applies no TTL policy. */
function deleteLease() {
  return firestore.doc(LEASE_PATH).delete();
}

beforeEach(async () => {
  await resetDocuments(buildCallableDocuments());
  await uploadMedia(api, PNG_BYTES, UPLOAD_REQUEST);
});

test('deletes a chat upload that has neither a lease nor a message', async () => {
  await deleteLease();

  await deleteAbandonedUpload(context, KEY);

  expect(await readDocument(MEDIA_PATH)).toBeUndefined();
});

test('keeps the file of a message that no trigger has processed', async () => {
  const message = { senderId: CALLER_ID, kind: 'image', fileKey: KEY, createdAt: Timestamp.now() };
  await firestore.collection('conversations/home-conversation/messages').add(message);
  await deleteLease();

  await deleteAbandonedUpload(context, KEY);

  expect(await readDocument(MEDIA_PATH)).toMatchObject({ state: 'complete' });
});

test('each send attempt extends the lease to seven days from that attempt', async () => {
  const attemptedAt = Date.now() + 6 * DAY_MS;
  const laterApi = createApi(CALLER_ID, { ...connection, clock: createFakeClock(attemptedAt) });

  await uploadMedia(laterApi, PNG_BYTES, UPLOAD_REQUEST);

  expect(await readDocument(LEASE_PATH)).toEqual({ deleteAt: Timestamp.fromMillis(attemptedAt + 7 * DAY_MS) });
});

test('keeps an upload that was resumed between the expiry of its lease and the trigger', async () => {
  await deleteLease();
  await api.startMediaUpload({ ...UPLOAD_REQUEST, sizeBytes: PNG_BYTES.length });

  await deleteAbandonedUpload(context, KEY);

  expect(await readDocument(MEDIA_PATH)).toMatchObject({ state: 'complete' });
});

test('keeps a test file that reuses the key of a removed chat upload', async () => {
  await api.removeMedia({ key: KEY });
  await uploadMedia(api, PNG_BYTES, { key: KEY, parentType: 'test', parentId: 'new-test', patientId: 'home-patient' });
  await deleteLease();

  await deleteAbandonedUpload(context, KEY);

  expect(await readDocument(MEDIA_PATH)).toMatchObject({ parentType: 'test' });
});
