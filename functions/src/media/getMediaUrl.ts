import type { CallableResponse, MediaRequest } from '@sorrel/domain';
import { assertAllowed } from '../core/authorization';
import type { CallContext } from '../core/context';
import { authorizeMediaParent } from './mediaAuthorization';
import { findMedia } from './mediaRecord';
import { createMediaToken } from './mediaToken';

export function getMediaUrl(context: CallContext, { key }: MediaRequest): Promise<CallableResponse<'getMediaUrl'>> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const media = await findMedia(transaction, context, key);
      assertAllowed(media?.state === 'complete');
      await authorizeMediaParent(transaction, context, media, 'clinical.view');
      // A file that its test does not reference, yet or any longer, is private to its uploader.
      if (media.parentType === 'test' && media.uploaderId !== context.userId) {
        const test = await transaction.get(context.firestore.doc(`tests/${media.parentId}`));
        assertAllowed(test.get('fileKey') === key);
      }

      const token = createMediaToken(context, { key, generation: media.generation });
      return { path: `/serveMedia?token=${token}`, contentType: media.contentType, sizeBytes: media.sizeBytes };
    },
    { readOnly: true },
  );
}
