import { AppError, getMediaChunkRange, type UploadMediaChunkRequest } from '@sorrel/domain';
import { detectContentType } from './detectContentType';
import { getOwnUpload } from './mediaAuthorization';
import type { MediaContext } from './MediaContext';
import { getUploadExpiry } from './mediaRecord';

export async function uploadMediaChunk(
  context: MediaContext,
  { key, chunkIndex, base64 }: UploadMediaChunkRequest,
): Promise<void> {
  const media = await getOwnUpload(context, key);
  // A request that timed out on the phone can arrive after the upload has completed.
  if (media.state === 'complete') return;

  const bytes = Buffer.from(base64, 'base64');
  const expectedLength = getMediaChunkRange(media.sizeBytes, chunkIndex).length;
  if (expectedLength === 0 || bytes.length !== expectedLength) {
    throw new AppError('invalid_request', `Chunk ${chunkIndex} has ${bytes.length} bytes; expected ${expectedLength}`);
  }
  if (chunkIndex === 0) await detectContentType(bytes, media.parentType);

  await context.blobStore.createChunk(media, chunkIndex, bytes, getUploadExpiry(context));
}
