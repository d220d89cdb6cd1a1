import { randomBytes, randomUUID } from 'node:crypto';
import { countMediaChunks, getMediaChunkRange } from '@sorrel/domain';

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
export const ZIP_BYTES = Buffer.concat([Buffer.from('PK\x05\x06'), Buffer.alloc(18)]);

export function createPdfBytes(sizeBytes = 100) {
  const header = Buffer.from('%PDF-1.7\n');
  return Buffer.concat([header, randomBytes(sizeBytes - header.length)]);
}

/** Returns an MP4 `ftyp` box with the four-character major `brand`. */
export function createClipBytes(brand = 'M4A ') {
  return Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0isommp42`);
}

export function uploadChunk(api, key, bytes, chunkIndex) {
  const { offset, length } = getMediaChunkRange(bytes.length, chunkIndex);
  return api.uploadMediaChunk({ key, chunkIndex, base64: bytes.toString('base64', offset, offset + length) });
}

export async function uploadChunks(api, key, bytes, startIndex) {
  for (let chunkIndex = startIndex; chunkIndex < countMediaChunks(bytes.length); chunkIndex += 1) {
    await uploadChunk(api, key, bytes, chunkIndex);
  }
}

/** Starts or resumes an upload with the `startMediaUpload` fields in `request`, completes it and returns its key. */
export async function uploadMedia(api, bytes, { key = randomUUID(), ...request }) {
  const { nextChunkIndex } = await api.startMediaUpload({ key, sizeBytes: bytes.length, ...request });
  await uploadChunks(api, key, bytes, nextChunkIndex);
  await api.completeMediaUpload({ key });
  return key;
}
