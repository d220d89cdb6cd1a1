import { randomUUID } from 'node:crypto';
import { LIMITS, MEDIA_CHUNK_SIZE_BYTES } from '@sorrel/domain';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeMediaStore } from '../../dev/fakes/createFakeMediaStore';
import { firestore } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createTestClient } from '../support/createTestClient';
import { createPdfBytes, PNG_BYTES, ZIP_BYTES } from '../support/mediaFiles';

const device = createFakeDevice();
let client;
let patient;
let fetchSpy;

beforeAll(async () => {
  const practice = await createSyncedPractice();
  patient = await practice.createPatient();
  client = await createTestClient(device, { user: practice.owner });
});
afterAll(() => client.stop());

beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});
afterEach(() => {
  jest.restoreAllMocks();
  client.proxy.setMode('connected');
});

function createUpload(bytes) {
  const key = randomUUID();
  device.files.entries.set(key, bytes);
  return {
    key,
    localName: key,
    sizeBytes: bytes.length,
    parentType: 'test',
    parentId: randomUUID(),
    patientId: patient.id,
  };
}

async function downloadBytes(mediaStore, key) {
  const response = await fetch(await mediaStore.getUrl(key));
  return Buffer.from(await response.arrayBuffer());
}

function listSentChunkIndexes() {
  return fetchSpy.mock.calls
    .filter(([url]) => url.endsWith('/uploadMediaChunk'))
    .map(([, request]) => JSON.parse(request.body).data.chunkIndex);
}

describe.each([
  ['fake', () => createFakeMediaStore(device.files)],
  ['real', () => client.dependencies.mediaStore],
])('the %s MediaStore', (_name, getMediaStore) => {
  let mediaStore;

  beforeAll(() => {
    mediaStore = getMediaStore();
  });

  async function abortAfterSecondChunk(upload) {
    const controller = new AbortController();
    const result = mediaStore.upload(upload, (fraction) => fraction > 0 && controller.abort(), controller.signal);
    await expect(result).rejects.toThrow('aborted');
  }

  test('returns the uploaded bytes', async () => {
    const bytes = createPdfBytes(MEDIA_CHUNK_SIZE_BYTES + 1);
    const upload = createUpload(bytes);

    await mediaStore.upload(upload, jest.fn());

    expect(bytes.equals(await downloadBytes(mediaStore, upload.key))).toBe(true);
  });

  test('detects the content type from the bytes, also when the upload is repeated', async () => {
    const upload = createUpload(PNG_BYTES);

    await expect(mediaStore.upload(upload, jest.fn())).resolves.toBe('image/png');
    await expect(mediaStore.upload(upload, jest.fn())).resolves.toBe('image/png');
  });

  test.each([
    ['file_empty', () => Buffer.alloc(0)],
    ['file_type_unsupported', () => ZIP_BYTES],
    ['file_too_large', () => createPdfBytes(LIMITS.fileSizeBytes + 1)],
  ])('rejects with %s before any request', async (reason, createBytes) => {
    await expect(mediaStore.upload(createUpload(createBytes()), jest.fn())).rejects.toMatchObject({ reason });

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('resumes an aborted upload at the first missing chunk', async () => {
    const upload = createUpload(createPdfBytes(4 * MEDIA_CHUNK_SIZE_BYTES));
    const onProgress = jest.fn();
    await abortAfterSecondChunk(upload);

    await mediaStore.upload(upload, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.5, 0.75, 1]);
  });

  test('gives no URL for an unfinished upload', async () => {
    const upload = createUpload(createPdfBytes(3 * MEDIA_CHUNK_SIZE_BYTES));

    await abortAfterSecondChunk(upload);

    await expect(mediaStore.getUrl(upload.key)).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test('gives no URL after removal, which is safe to repeat', async () => {
    const upload = createUpload(PNG_BYTES);
    await mediaStore.upload(upload, jest.fn());

    await mediaStore.remove(upload.key);
    await mediaStore.remove(upload.key);

    await expect(mediaStore.getUrl(upload.key)).rejects.toMatchObject({ reason: 'not_allowed' });
  });
});

describe('the requests of the real MediaStore', () => {
  test('a 20 MB PDF resumes after a cut connection without resending a chunk, and downloads unchanged', async () => {
    const { mediaStore } = client.dependencies;
    const bytes = createPdfBytes(LIMITS.fileSizeBytes);
    const upload = createUpload(bytes);
    const interruptedUpload = mediaStore.upload(upload, (fraction) => fraction === 0.5 && client.proxy.setMode('cut'));
    await expect(interruptedUpload).rejects.toMatchObject({ reason: 'unreachable' });
    client.proxy.setMode('connected');
    fetchSpy.mockClear();

    await mediaStore.upload(upload, jest.fn());

    expect(listSentChunkIndexes()).toEqual(Array.from({ length: 40 }, (_, index) => 40 + index));
    expect(bytes.equals(await downloadBytes(mediaStore, upload.key))).toBe(true);
  });

  test('reads at most four chunks ahead of the requests', async () => {
    const readSpy = jest.spyOn(device.files, 'readBase64');

    await client.dependencies.mediaStore.upload(createUpload(createPdfBytes(6 * MEDIA_CHUNK_SIZE_BYTES)), jest.fn());

    const chunkRequestOrders = fetchSpy.mock.invocationCallOrder.filter((_, index) =>
      fetchSpy.mock.calls[index][0].endsWith('/uploadMediaChunk'),
    );
    const heldByteCounts = chunkRequestOrders.map((requestOrder, sentChunkCount) => {
      const earlierReads = readSpy.mock.calls.filter(
        (_, index) => readSpy.mock.invocationCallOrder[index] < requestOrder,
      );
      return (
        earlierReads.reduce((sum, [, , byteCount]) => sum + byteCount, 0) - sentChunkCount * MEDIA_CHUNK_SIZE_BYTES
      );
    });
    expect(heldByteCounts).toHaveLength(6);
    expect(Math.max(...heldByteCounts)).toBeLessThanOrEqual(4 * MEDIA_CHUNK_SIZE_BYTES);
  });

  test('resends a chunk that expired during the upload instead of rejecting with upload_incomplete', async () => {
    const bytes = createPdfBytes(2 * MEDIA_CHUNK_SIZE_BYTES);
    const upload = createUpload(bytes);
    const { readBase64 } = device.files;
    jest.spyOn(device.files, 'readBase64').mockImplementation(async (name, byteOffset, byteCount) => {
      const isAfterFirstChunk = listSentChunkIndexes().length === 1;
      if (isAfterFirstChunk) await firestore.recursiveDelete(firestore.collection(`media/${upload.key}/chunks`));
      return readBase64(name, byteOffset, byteCount);
    });

    await expect(client.dependencies.mediaStore.upload(upload, jest.fn())).resolves.toBe('application/pdf');

    expect(listSentChunkIndexes()).toEqual([0, 1, 0, 1]);
  });
});
