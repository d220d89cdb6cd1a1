import { AppError } from '../AppError';
import { LIMITS } from '../limits';

export const MEDIA_CHUNK_SIZE_BYTES = 256 * 1024;
/** The number of leading bytes that `detectMediaType` reads. */
export const MEDIA_SIGNATURE_SIZE_BYTES = 12;

export const MEDIA_PARENT_TYPES = ['test', 'consultation', 'conversation'] as const;
export type MediaParentType = (typeof MEDIA_PARENT_TYPES)[number];

const DOCUMENT_CONTENT_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
  'image/heic',
  'image/heif',
] as const;
export type MediaContentType = (typeof DOCUMENT_CONTENT_TYPES)[number] | 'audio/mp4';

/** An M4A file with a generic MP4 brand, such as `isom`, is detected as `video/mp4`. */
const DETECTED_CLIP_TYPES = ['audio/x-m4a', 'audio/mp4', 'video/mp4'];

/** Patterns for the leading bytes, decoded as Latin-1. */
const SIGNATURES = Object.entries({
  'application/pdf': /^%PDF/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/gif': /^GIF8/,
  'image/webp': /^RIFF[\s\S]{4}WEBP/,
  'image/heic': /^[\s\S]{4}ftyphei[cx]/,
  'image/heif': /^[\s\S]{4}ftypmif1/,
  'audio/mp4': /^[\s\S]{4}ftyp(M4A|iso|mp4)/,
});

export function assertMediaSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new AppError('file_empty', 'sizeBytes is 0');
  if (sizeBytes > LIMITS.fileSizeBytes) {
    throw new AppError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${LIMITS.fileSizeBytes}`);
  }
}

/** Returns the content type to store for `detectedType`. Throws when `parentType` does not accept that type. */
export function resolveMediaType(detectedType: string | undefined, parentType: MediaParentType): MediaContentType {
  const message = `Detected type ${detectedType} is not accepted for parentType ${parentType}`;
  if (parentType === 'consultation') {
    if (DETECTED_CLIP_TYPES.some((type) => type === detectedType)) return 'audio/mp4';
    throw new AppError('clip_type_unsupported', message);
  }
  const contentType = DOCUMENT_CONTENT_TYPES.find((type) => type === detectedType);
  if (!contentType) throw new AppError('file_type_unsupported', message);
  return contentType;
}

/** The phone's type check, which needs no connection. The server repeats it with a full parser. */
export function detectMediaType(leadingBytes: Uint8Array, parentType: MediaParentType): MediaContentType {
  const signature = String.fromCharCode(...leadingBytes.subarray(0, MEDIA_SIGNATURE_SIZE_BYTES));
  return resolveMediaType(SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0], parentType);
}

export function countMediaChunks(sizeBytes: number): number {
  return Math.ceil(sizeBytes / MEDIA_CHUNK_SIZE_BYTES);
}

/** Returns the byte range of chunk `chunkIndex` in a file of `sizeBytes`. `length` is 0 past the end of the file. */
export function getMediaChunkRange(sizeBytes: number, chunkIndex: number): { offset: number; length: number } {
  const offset = Math.min(chunkIndex * MEDIA_CHUNK_SIZE_BYTES, sizeBytes);
  return { offset, length: Math.min(MEDIA_CHUNK_SIZE_BYTES, sizeBytes - offset) };
}
