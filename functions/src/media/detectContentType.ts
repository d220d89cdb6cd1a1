import { resolveMediaType, type MediaContentType, type MediaParentType } from '@sorrel/domain';

/** Returns the content type of the file that starts with `firstChunk`. Throws when `parentType` does not accept it. */
export async function detectContentType(firstChunk: Buffer, parentType: MediaParentType): Promise<MediaContentType> {
  const { fileTypeFromBuffer } = await import('file-type');
  const fileType = await fileTypeFromBuffer(firstChunk);
  return resolveMediaType(fileType?.mime, parentType);
}
