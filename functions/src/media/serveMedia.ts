import type { ServerResponse } from 'node:http';
import { parseRecord } from '@sorrel/domain';
import type { Request } from 'firebase-functions/https';
import type { ServerContext } from '../core/context';
import type { BlobStore } from './BlobStore';
import { getMediaReference, mediaSchema } from './mediaRecord';
import { verifyMediaToken } from './mediaToken';

/** Responds with the file that the `token` query parameter grants. */
export async function serveMedia(
  context: ServerContext,
  blobStore: BlobStore,
  request: Request,
  response: ServerResponse,
): Promise<void> {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  if (request.method !== 'GET') {
    response.writeHead(405, { Allow: 'GET' }).end();
    return;
  }

  const { token } = request.query;
  const claims = typeof token === 'string' ? verifyMediaToken(context, token) : null;
  if (!claims) {
    response.writeHead(403).end();
    return;
  }

  const media = parseRecord(mediaSchema, await getMediaReference(context, claims.key).get());
  if (media?.generation !== claims.generation) {
    response.writeHead(404).end();
    return;
  }

  // Cloud Functions limits a streamed response to 10 MB, so the body is one buffer with a Content-Length.
  const bytes = await blobStore.readBlob(media);
  response.writeHead(200, { 'Content-Type': media.contentType, 'Content-Length': bytes.length }).end(bytes);
}
