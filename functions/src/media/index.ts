import {
  mediaRequestSchema,
  parseRecord,
  startMediaUploadRequestSchema,
  uploadMediaChunkRequestSchema,
} from '@sorrel/domain';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import type { CallContext, ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { completeMediaUpload } from './completeMediaUpload';
import { createFirestoreBlobStore } from './createFirestoreBlobStore';
import { getMediaUrl } from './getMediaUrl';
import type { MediaContext } from './MediaContext';
import { mediaSchema } from './mediaRecord';
import { removeMedia } from './removeMedia';
import { serveMedia } from './serveMedia';
import { startMediaUpload } from './startMediaUpload';
import { deleteAbandonedUpload } from './uploadLeases';
import { uploadMediaChunk } from './uploadMediaChunk';

export function createMediaFunctions(context: ServerContext) {
  const blobStore = createFirestoreBlobStore(context.firestore);
  const secrets = ['SIGNING_KEY'];

  function injectBlobStore<Request, Response>(handler: (context: MediaContext, request: Request) => Promise<Response>) {
    return (callContext: CallContext, request: Request) => handler({ ...callContext, blobStore }, request);
  }

  return {
    startMediaUpload: defineCallable(context, startMediaUploadRequestSchema, injectBlobStore(startMediaUpload)),
    uploadMediaChunk: defineCallable(context, uploadMediaChunkRequestSchema, injectBlobStore(uploadMediaChunk)),
    completeMediaUpload: defineCallable(context, mediaRequestSchema, injectBlobStore(completeMediaUpload)),
    getMediaUrl: defineCallable(context, mediaRequestSchema, getMediaUrl, { secrets }),
    removeMedia: defineCallable(context, mediaRequestSchema, removeMedia),

    // Each request buffers a file of up to 20 MB more than once, so concurrency is limited to fit the memory.
    serveMedia: onRequest({ secrets, memory: '1GiB', concurrency: 8 }, (request, response) =>
      serveMedia(context, blobStore, request, response),
    ),

    onUploadLeaseDeleted: onDocumentDeleted({ document: 'uploadLeases/{key}', retry: true }, ({ params }) =>
      deleteAbandonedUpload(context, params.key),
    ),

    // Firestore deletes no subcollection with its parent, whether a callable or the TTL policy deletes it.
    onMediaDeleted: onDocumentDeleted({ document: 'media/{key}', retry: true }, async ({ data }) => {
      const media = data && parseRecord(mediaSchema, data);
      if (media) await blobStore.deleteBlob(media);
    }),
  };
}
