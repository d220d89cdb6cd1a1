import { randomUUID } from 'node:crypto';
import { LIMITS, MEDIA_CHUNK_SIZE_BYTES, MINUTE_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulatorSettings';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createDocument, firestore, listDocuments, readDocument } from '../support/admin';
import { createApi } from '../support/createApi';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createPdfBytes, PNG_BYTES, uploadChunk, uploadChunks, uploadMedia, ZIP_BYTES } from '../support/mediaFiles';
import { testBackend } from '../support/testBackend';
import { waitUntil } from '../support/waitUntil';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${testBackend.ports.functions}/${PROJECT_ID}/us-central1`;
const THREE_CHUNK_PDF = createPdfBytes(2 * MEDIA_CHUNK_SIZE_BYTES + 1);
const NOT_ALLOWED = { reason: 'not_allowed' };

let practiceId, owner, assistant, associate, otherAssociate, patient;

beforeAll(async () => {
  const practice = await createSyncedPractice();
  ({ practiceId, owner } = practice);
  [assistant, associate, otherAssociate] = await Promise.all(
    ['assistant', 'associate', 'associate'].map((role) => practice.createMember(role)),
  );
  patient = await practice.createPatient({ assignedUserId: associate.id });
});

function buildRequest(sizeBytes) {
  return { key: randomUUID(), parentType: 'test', parentId: randomUUID(), patientId: patient.id, sizeBytes };
}

async function startUpload(bytes) {
  const request = buildRequest(bytes.length);
  await owner.api.startMediaUpload(request);
  return request;
}

async function uploadTestFile(bytes = PNG_BYTES) {
  const request = buildRequest(bytes.length);
  await uploadMedia(owner.api, bytes, request);
  return request;
}

function saveTest({ key, parentId, patientId }) {
  return owner.api.saveTestResult({
    testId: parentId,
    patientId,
    name: 'Lipids',
    takenOn: '2026-12-01',
    values: [],
    fileKey: key,
  });
}

async function fetchMedia(api, key) {
  return fetch(FUNCTIONS_URL + (await api.getMediaUrl({ key })).path);
}

async function expectStoredBytes(key, expectedBytes) {
  const response = await fetchMedia(owner.api, key);
  expect(response.status).toBe(200);
  expect(Buffer.from(await response.arrayBuffer()).equals(expectedBytes)).toBe(true);
}

async function countExpiringDocuments(key) {
  const documents = [await readDocument(`media/${key}`), ...(await listDocuments(`media/${key}/chunks`))];
  return documents.filter((document) => document.deleteAt instanceof Timestamp).length;
}

describe('upload', () => {
  test.each([
    [LIMITS.fileSizeBytes + 1, 'file_too_large'],
    [0, 'file_empty'],
  ])('rejects %i bytes with %s before any chunk', async (sizeBytes, reason) => {
    await expect(owner.api.startMediaUpload(buildRequest(sizeBytes))).rejects.toMatchObject({ reason });
  });

  test('takes the content type from the bytes, also when completion is repeated', async () => {
    const { key } = await uploadTestFile(PNG_BYTES);

    expect(await owner.api.completeMediaUpload({ key })).toEqual({ contentType: 'image/png' });
  });

  test('rejects a ZIP at its first chunk', async () => {
    const { key } = await startUpload(ZIP_BYTES);

    await expect(uploadChunk(owner.api, key, ZIP_BYTES, 0)).rejects.toMatchObject({ reason: 'file_type_unsupported' });
  });

  test.each([0, 1])('rejects chunk %i when it exceeds the declared size', async (chunkIndex) => {
    const { key } = await startUpload(createPdfBytes());

    await expect(uploadChunk(owner.api, key, THREE_CHUNK_PDF, chunkIndex)).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });
});

describe('expiry', () => {
  test('expires the chunks until completion, and the media until its test is saved', async () => {
    const request = await startUpload(THREE_CHUNK_PDF);
    const { key } = request;
    await uploadChunks(owner.api, key, THREE_CHUNK_PDF, 0);
    expect(await countExpiringDocuments(key)).toBe(4);

    await owner.api.completeMediaUpload({ key });
    expect(await countExpiringDocuments(key)).toBe(1);

    await saveTest(request);
    await owner.api.startMediaUpload(request);
    expect(await countExpiringDocuments(key)).toBe(0);
  });

  test('requires an expired chunk to be uploaded again', async () => {
    const request = await startUpload(THREE_CHUNK_PDF);
    const { key } = request;
    await uploadChunks(owner.api, key, THREE_CHUNK_PDF, 0);
    await (await firestore.collection(`media/${key}/chunks`).get()).docs[1].ref.delete();

    await expect(owner.api.completeMediaUpload({ key })).rejects.toMatchObject({ reason: 'upload_incomplete' });
    expect(await owner.api.startMediaUpload(request)).toEqual({ nextChunkIndex: 1 });
    await uploadMedia(owner.api, THREE_CHUNK_PDF, request);

    await expectStoredBytes(key, THREE_CHUNK_PDF);
  });

  test('deletes only the earlier chunks when an upload restarts after its media document expired', async () => {
    const request = await uploadTestFile(THREE_CHUNK_PDF);
    await firestore.doc(`media/${request.key}`).delete();

    await uploadMedia(owner.api, THREE_CHUNK_PDF, request);

    await waitUntil(async () =>
      expect((await listDocuments(`media/${request.key}/chunks`)).map(({ id }) => id)).toHaveLength(3),
    );
    await expectStoredBytes(request.key, THREE_CHUNK_PDF);
  });
});

describe('URL', () => {
  test('serves the detected type and disables sniffing and caching', async () => {
    const response = await fetchMedia(owner.api, (await uploadTestFile()).key);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/png',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test.each([
    ['issued five minutes ago', { clock: createFakeClock(Date.now() - 5 * MINUTE_MS) }],
    ['signed with another key', { getSigningKey: () => 'rotated-key' }],
  ])('rejects a URL %s', async (_name, contextOverrides) => {
    const response = await fetchMedia(createApi(owner.id, contextOverrides), (await uploadTestFile()).key);

    expect(response.status).toBe(403);
  });

  test('stops serving a removed file, and accepts a repeated removal', async () => {
    const { key } = await uploadTestFile();
    const { path } = await owner.api.getMediaUrl({ key });

    await owner.api.removeMedia({ key });
    await owner.api.removeMedia({ key });

    expect((await fetch(FUNCTIONS_URL + path)).status).toBe(404);
  });
});

describe('test file', () => {
  test('is private to its uploader until the test is saved', async () => {
    const { key } = await uploadTestFile();

    await expect(associate.api.getMediaUrl({ key })).rejects.toMatchObject(NOT_ALLOWED);
    await expect(associate.api.removeMedia({ key })).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('is readable only by members who may see the clinical file', async () => {
    const request = await uploadTestFile();
    const { key } = request;
    await saveTest(request);

    await expect(associate.api.getMediaUrl({ key })).resolves.toMatchObject({ sizeBytes: PNG_BYTES.length });
    await expect(assistant.api.getMediaUrl({ key })).rejects.toMatchObject(NOT_ALLOWED);
    await expect(otherAssociate.api.getMediaUrl({ key })).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('is no longer readable by colleagues once another file replaces it', async () => {
    const request = await uploadTestFile();
    await saveTest(request);
    const replacementKey = await uploadMedia(owner.api, PNG_BYTES, { ...request, key: randomUUID() });

    await saveTest({ ...request, key: replacementKey });

    await expect(associate.api.getMediaUrl({ key: request.key })).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('cannot be bound or attached to another test', async () => {
    const otherRequest = { ...(await uploadTestFile()), parentId: randomUUID() };

    await expect(owner.api.startMediaUpload(otherRequest)).rejects.toMatchObject(NOT_ALLOWED);
    await expect(saveTest(otherRequest)).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('cannot be removed or overwritten once the test is saved', async () => {
    const bytes = createPdfBytes();
    const request = await uploadTestFile(bytes);
    await saveTest(request);

    await expect(owner.api.removeMedia({ key: request.key })).rejects.toMatchObject({ reason: 'media_in_use' });
    await uploadChunk(owner.api, request.key, createPdfBytes(), 0);

    await expectStoredBytes(request.key, bytes);
  });
});

describe('chat attachment', () => {
  let parentId, key;

  beforeAll(async () => {
    const conversation = {
      practiceId,
      kind: 'direct',
      memberIds: [patient.id],
      staffIds: [assistant.id, associate.id],
    };
    parentId = (await createDocument('conversations', conversation)).id;
    key = await uploadMedia(assistant.api, PNG_BYTES, { parentType: 'conversation', parentId });
  });

  test('is readable only by the staff of its conversation', async () => {
    await expect(associate.api.getMediaUrl({ key })).resolves.toMatchObject({ contentType: 'image/png' });
    await expect(owner.api.getMediaUrl({ key })).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('neither expires nor can be removed once its message is sent', async () => {
    const message = { senderId: assistant.id, kind: 'image', fileKey: key, createdAt: Timestamp.now() };
    await createDocument(`conversations/${parentId}/messages`, message);

    await expect(assistant.api.removeMedia({ key })).rejects.toMatchObject({ reason: 'media_in_use' });
    expect(await countExpiringDocuments(key)).toBe(0);
  });
});
