import { AppError, countMediaChunks, getErrorReason, getMediaChunkRange } from '@sorrel/domain';
import type { FileStorage } from '../platform/FileStorage';
import type { MediaStore } from '../platform/MediaStore';
import { validateMediaFile } from '../platform/validateMediaFile';
import type { Backend } from './backend';
import { callFunction } from './callFunction';

/** Lets a chunk complete on a 50 kbit/s uplink. */
const UPLOAD_TIMEOUT_MS = 60_000;
const MAX_ATTEMPT_COUNT = 3;

/** Stores files through the media callables, holding one chunk in memory at a time. */
export function createMediaStore(backend: Backend, files: FileStorage): MediaStore {
  async function sendMissingChunks(...[file, onProgress, signal]: Parameters<MediaStore['upload']>): Promise<void> {
    const { localName, key, sizeBytes, parentType, parentId, patientId, durationSeconds } = file;
    const request = { key, sizeBytes, parentType, parentId, patientId, durationSeconds };
    const chunkCount = countMediaChunks(sizeBytes);
    const { nextChunkIndex } = await callFunction(backend, 'startMediaUpload', request);
    for (let chunkIndex = nextChunkIndex; chunkIndex < chunkCount && !signal?.aborted; chunkIndex += 1) {
      onProgress(chunkIndex / chunkCount);
      const { offset, length } = getMediaChunkRange(sizeBytes, chunkIndex);
      const base64 = await files.readBase64(localName, offset, length);
      await callFunction(backend, 'uploadMediaChunk', { key, chunkIndex, base64 }, UPLOAD_TIMEOUT_MS);
    }
    if (signal?.aborted) throw new Error(`The upload of key "${key}" was aborted`);
  }

  return {
    async upload(file, onProgress, signal) {
      const { key } = file;
      await validateMediaFile(files, file);

      for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
        await sendMissingChunks(file, onProgress, signal);
        try {
          const { contentType } = await callFunction(backend, 'completeMediaUpload', { key }, UPLOAD_TIMEOUT_MS);
          onProgress(1);
          return contentType;
        } catch (error) {
          // A chunk from an earlier attempt can expire while the later ones are being sent.
          if (getErrorReason(error) !== 'upload_incomplete') throw error;
        }
      }
      // A network reason makes the outbox retry with backoff instead of recording a refusal.
      throw new AppError('unreachable', `The upload of key "${key}" is incomplete after ${MAX_ATTEMPT_COUNT} attempts`);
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
