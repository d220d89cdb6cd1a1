import { assertMediaSize, detectMediaType, MEDIA_SIGNATURE_SIZE_BYTES, type MediaContentType } from '@sorrel/domain';
import { Buffer } from 'buffer';
import type { FileStorage } from './FileStorage';
import type { MediaUpload } from './MediaStore';

/** Checks the size and leading bytes of a local file without a request. Returns its true content type. */
export async function validateMediaFile(
  files: FileStorage,
  file: Pick<MediaUpload, 'localName' | 'sizeBytes' | 'parentType'>,
): Promise<MediaContentType> {
  assertMediaSize(file.sizeBytes);
  const signature = await files.readBase64(file.localName, 0, MEDIA_SIGNATURE_SIZE_BYTES);
  return detectMediaType(Buffer.from(signature, 'base64'), file.parentType);
}
