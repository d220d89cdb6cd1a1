import { AppError, areDraftFieldsEqual, countMediaChunks, getDraftFields } from '@sorrel/domain';
import {
  advanceSaveHistory,
  assertCurrentDraft,
  findSaveRevision,
} from '../../../functions/src/consultations/saveHistory';
import { replaceDraftFields } from '../../../src/offline/drafts/consultationCache';

/** An in-memory server for the outbox's requests. Each operation takes the caller's user id and the request. */
export function createSimulatedServer() {
  const drafts = new Map();
  const uploads = new Map();
  const testResults = new Map();
  const messages = [];
  /** The requests whose caller is not the user who wrote their content. */
  const misattributedRequests = [];

  function assertAuthor(callerId, authorId, request) {
    if (callerId === authorId) return;
    misattributedRequests.push({ callerId, request });
    throw new AppError('not_allowed', `Caller "${callerId}" is not author "${authorId}"`);
  }

  function getUpload(callerId, request) {
    const upload = uploads.get(request.key);
    assertAuthor(callerId, upload.draft.authorId, request);
    return upload;
  }

  const operations = {
    saveDraft(callerId, request) {
      const { consultationId, saveId, unacknowledgedSaveIds, fields } = request;
      assertAuthor(callerId, consultationId.split('_').at(-1), request);
      const stored = drafts.get(consultationId);
      const draft = stored ?? { authorId: callerId, audioKeys: [], revision: 0, saveReceipts: [] };
      const receiptRevision = findSaveRevision(draft, saveId);
      if (receiptRevision !== null) return { revision: receiptRevision };

      if (stored && !areDraftFieldsEqual(fields, getDraftFields(stored))) assertCurrentDraft(stored, request);
      const history = advanceSaveHistory(draft, [...unacknowledgedSaveIds, saveId]);
      drafts.set(consultationId, { ...replaceDraftFields(draft, fields), ...history, saveId });
      return { revision: history.revision };
    },

    startMediaUpload(callerId, request) {
      const draft = drafts.get(request.parentId);
      if (!draft) throw new AppError('not_allowed', `Draft "${request.parentId}" does not exist`);
      if (!uploads.has(request.key)) uploads.set(request.key, { ...request, draft, chunkIndexes: new Set() });
      return { nextChunkIndex: getUpload(callerId, request).chunkIndexes.size };
    },

    uploadMediaChunk(callerId, request) {
      getUpload(callerId, request).chunkIndexes.add(request.chunkIndex);
      return null;
    },

    completeMediaUpload(callerId, request) {
      const { key, sizeBytes, chunkIndexes, draft } = getUpload(callerId, request);
      if (chunkIndexes.size < countMediaChunks(sizeBytes)) {
        throw new AppError('upload_incomplete', `Key "${key}" lacks a chunk`);
      }
      if (!draft.audioKeys.includes(key)) draft.audioKeys.push(key);
      return { contentType: 'audio/mp4' };
    },

    saveTestResult(_callerId, request) {
      testResults.set(request.testId, request);
      return null;
    },

    createMessage(callerId, message) {
      assertAuthor(callerId, message.senderId, message);
      if (messages.every(({ id }) => id !== message.id)) messages.push(message);
      return message;
    },
  };

  return { operations, drafts, testResults, messages, misattributedRequests };
}
