import { randomUUID } from 'node:crypto';

/** Uploads `bytes` for `testId` through the app's media store, leaves no local copy and returns the media key. */
export async function uploadTestFile({ device, mediaStore }, bytes, { testId, patientId }) {
  const key = randomUUID();
  device.files.entries.set(key, bytes);
  const upload = { key, localName: key, sizeBytes: bytes.length, parentType: 'test', parentId: testId, patientId };
  await mediaStore.upload(upload, () => {});
  device.files.entries.delete(key);
  return key;
}
