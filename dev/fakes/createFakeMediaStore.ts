import { AppError, countMediaChunks, getMediaChunkRange } from '@sorrel/domain';
import { Buffer } from 'buffer';

import type { FileStorage } from '../../src/platform/FileStorage';
import type { MediaStore } from '../../src/platform/MediaStore';
import { validateMediaFile } from '../../src/platform/validateMediaFile';

interface StoredMedia {
  chunks: Buffer[];
  /** Set when the upload completes. */
  contentType?: string;
}

/** Keeps uploads in memory and serves them as `data:` URLs. It checks size and type, but not permissions. */
export function createFakeMediaStore(files: FileStorage): MediaStore {
  const mediaByKey = new Map<string, StoredMedia>();

  return {
    async upload(file, onProgress, signal) {
      const contentType = await validateMediaFile(files, file);
      const media = mediaByKey.get(file.key) ?? { chunks: [] };
      mediaByKey.set(file.key, media);

      const chunkCount = countMediaChunks(file.sizeBytes);
      while (media.chunks.length < chunkCount) {
        onProgress(media.chunks.length / chunkCount);
        const { offset, length } = getMediaChunkRange(file.sizeBytes, media.chunks.length);
        media.chunks.push(Buffer.from(await files.readBase64(file.localName, offset, length), 'base64'));
        if (signal?.aborted) throw new Error(`The upload of key "${file.key}" was aborted`);
      }
      media.contentType = contentType;
      onProgress(1);
      return contentType;
    },

    async getUrl(key) {
      const media = mediaByKey.get(key);
      if (!media?.contentType) throw new AppError('not_allowed', `Key "${key}" has no complete upload`);
      return `data:${media.contentType};base64,${Buffer.concat(media.chunks).toString('base64')}`;
    },

    async remove(key) {
      mediaByKey.delete(key);
    },
  };
}
