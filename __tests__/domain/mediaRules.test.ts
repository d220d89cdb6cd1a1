import { assertMediaSize, detectMediaType, LIMITS } from '@sorrel/domain';
import { detectContentType } from '../../functions/src/media/detectContentType';
import { createClipBytes, createPdfBytes, PNG_BYTES, ZIP_BYTES } from '../support/mediaFiles';

function createFileBytes(signature) {
  return Buffer.concat([Buffer.from(signature, 'latin1'), Buffer.alloc(64)]);
}

test.each([
  ['a PDF', 'application/pdf', 'test', createPdfBytes()],
  ['a PNG', 'image/png', 'test', PNG_BYTES],
  ['a JPEG', 'image/jpeg', 'conversation', createFileBytes('\xff\xd8\xff\xe0')],
  ['a GIF', 'image/gif', 'conversation', createFileBytes('GIF89a')],
  ['a WebP', 'image/webp', 'test', createFileBytes('RIFF\n\0\0\0WEBP')],
  ['a HEIC', 'image/heic', 'test', createFileBytes('\0\0\0\x18ftypheic')],
  ['a HEIF', 'image/heif', 'test', createFileBytes('\0\0\0\x18ftypmif1')],
  ['an M4A', 'audio/mp4', 'consultation', createClipBytes()],
  ['an M4A with a generic brand', 'audio/mp4', 'consultation', createClipBytes('isom')],
])('the phone and the server both detect %s as %s', async (_name, expectedType, parentType, bytes) => {
  expect(detectMediaType(bytes, parentType)).toBe(expectedType);
  await expect(detectContentType(bytes, parentType)).resolves.toBe(expectedType);
});

test.each([
  ['a ZIP', 'test', 'file_type_unsupported', ZIP_BYTES],
  ['a truncated ZIP', 'test', 'file_type_unsupported', Buffer.from('PK\x03\x04\x14\0\0\0\x08\0')],
  ['an SVG', 'conversation', 'file_type_unsupported', createFileBytes('<svg>')],
  ['a one-byte file', 'test', 'file_type_unsupported', Buffer.from('%')],
  ['an M4A', 'test', 'file_type_unsupported', createClipBytes()],
  ['a PDF', 'consultation', 'clip_type_unsupported', createPdfBytes()],
])('the phone and the server both reject %s for a %s', async (_name, parentType, reason, bytes) => {
  expect(() => detectMediaType(bytes, parentType)).toThrow(expect.objectContaining({ reason }));
  await expect(detectContentType(bytes, parentType)).rejects.toMatchObject({ reason });
});

test.each([1, LIMITS.fileSizeBytes])('accepts a size of %i bytes', (sizeBytes) => {
  expect(() => assertMediaSize(sizeBytes)).not.toThrow();
});
