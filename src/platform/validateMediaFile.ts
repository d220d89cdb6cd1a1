import { assertMediaSize, detectMediaType, MEDIA_SIGNATURE_SIZE_BYTES, type MediaContentType } from '@sorrel/domain';
import { Buffer } from 'buffer';
import type { FileStorage } from './FileStorage';
import type { MediaUpload } from './MediaStore';

async function readSignature(files: FileStorage, localName: string): Promise<Buffer> {
  return Buffer.from(await files.readBase64(localName, 0, MEDIA_SIGNATURE_SIZE_BYTES), 'base64');
}

export async function isPdfFile(files: FileStorage, localName: string): Promise<boolean> {
  return (await readSignature(files, localName)).toString('latin1').startsWith('%PDF');
}

/** Checks the size and leading bytes of a local file without a request. Returns its true content type. */
export async function validateMediaFile(
  files: FileStorage,
  file: Pick<MediaUpload, 'localName' | 'sizeBytes' | 'parentType'>,
): Promise<MediaContentType> {
  assertMediaSize(file.sizeBytes);
  return detectMediaType(await readSignature(files, file.localName), file.parentType);
}
