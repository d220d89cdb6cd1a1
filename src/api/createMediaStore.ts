import { countMediaChunks, getMediaChunkRange } from '@sorrel/domain';
import type { FileStorage } from '../platform/FileStorage';
import type { MediaStore } from '../platform/MediaStore';
import { validateMediaFile } from '../platform/validateMediaFile';
import type { Backend } from './backend';
import { callFunction } from './callFunction';

/** Lets a chunk complete on a 50 kbit/s uplink. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** Stores files through the media callables, holding one chunk in memory at a time. */
export function createMediaStore(backend: Backend, files: FileStorage): MediaStore {
  return {
    async upload(file, onProgress, signal) {
      const { localName, ...request } = file;
      const { key, sizeBytes } = request;
      await validateMediaFile(files, file);

      const chunkCount = countMediaChunks(sizeBytes);
      const { nextChunkIndex } = await callFunction(backend, 'startMediaUpload', request);
      for (let chunkIndex = nextChunkIndex; chunkIndex < chunkCount; chunkIndex += 1) {
        onProgress(chunkIndex / chunkCount);
        const { offset, length } = getMediaChunkRange(sizeBytes, chunkIndex);
        const base64 = await files.readBase64(localName, offset, length);
        await callFunction(backend, 'uploadMediaChunk', { key, chunkIndex, base64 }, UPLOAD_TIMEOUT_MS);
        if (signal?.aborted) throw new Error(`The upload of key "${key}" was aborted after chunk ${chunkIndex}`);
      }

      const { contentType } = await callFunction(backend, 'completeMediaUpload', { key }, UPLOAD_TIMEOUT_MS);
      onProgress(1);
      return contentType;
    },

    async getUrl(key) {
      const { path } = await callFunction(backend, 'getMediaUrl', { key });
      return backend.functionsUrl + path;
    },

    async remove(key) {
      await callFunction(backend, 'removeMedia', { key });
    },
  };
}
