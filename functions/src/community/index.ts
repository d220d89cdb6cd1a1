import { reportPostRequestSchema } from '@sorrel/domain';
import { onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { reportPost } from './reportPost';
import { syncThreadDerivedFields } from './syncThreadDerivedFields';

export function createCommunityFunctions(context: ServerContext) {
  return {
    reportPost: defineCallable(context, reportPostRequestSchema, reportPost),
    syncReplyCount: onDocumentWritten(
      { document: 'communityThreads/{threadId}/replies/{replyId}', retry: true },
      ({ params }) => syncThreadDerivedFields(context, params.threadId),
    ),
    deleteThreadReplies: onDocumentDeleted({ document: 'communityThreads/{threadId}', retry: true }, ({ params }) =>
      syncThreadDerivedFields(context, params.threadId),
    ),
  };
}
