import { getDraftFields, parseRecord, type DiscardDraftRequest } from '@sorrel/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { assertRevision } from '../core/assertRevision';
import type { ServerContext } from '../core/context';
import { storedConsultationSchema, type StoredConsultation } from './consultationRecord';

/** A save whose receipt has been evicted is subject to the revision check, so it still overwrites nothing. */
const MAX_RECEIPT_COUNT = 50;

const saveHistorySchema = storedConsultationSchema.pick(['revision', 'saveReceipts']);
type SaveHistory = Pick<StoredConsultation, 'revision' | 'saveReceipts'>;

/**
 * A tombstone holds the save history of a discarded draft, and no text. A new draft with the same id continues that
 * history, so a revision number is never reused for different text and a late save does not restore the draft.
 */
export function getTombstoneReference(context: ServerContext, consultationId: string): DocumentReference {
  return context.firestore.doc(`draftTombstones/${consultationId}`);
}

/** Returns the save history for a `consultationId` that has no consultation document. */
export async function getInitialSaveHistory(
  transaction: Transaction,
  context: ServerContext,
  consultationId: string,
): Promise<SaveHistory> {
  const tombstone = await transaction.get(getTombstoneReference(context, consultationId));
  return parseRecord(saveHistorySchema, tombstone) ?? { revision: 0, saveReceipts: [] };
}

/** Returns `history` at its next revision, with a receipt at that revision for each of `saveIds` that has none. */
export function advanceSaveHistory(history: SaveHistory, saveIds: string[]): SaveHistory {
  const revision = history.revision + 1;
  const newReceipts = saveIds
    .filter((saveId) => findSaveRevision(history, saveId) === null)
    .map((saveId) => ({ saveId, revision }));
  return { revision, saveReceipts: [...history.saveReceipts, ...newReceipts].slice(-MAX_RECEIPT_COUNT) };
}

/** Returns the revision that applied or superseded `saveId`, or null when it has no receipt. */
export function findSaveRevision(history: SaveHistory, saveId: string): number | null {
  return history.saveReceipts.find((receipt) => receipt.saveId === saveId)?.revision ?? null;
}

/** Throws `revision_conflict` unless the requesting phone has loaded, or itself wrote, the stored revision. */
export function assertCurrentDraft(draft: StoredConsultation, request: DiscardDraftRequest): void {
  const ownSaveId = request.unacknowledgedSaveIds.find((saveId) => saveId === draft.saveId);
  const ownRevision = ownSaveId ? findSaveRevision(draft, ownSaveId) : null;
  assertRevision(draft.revision, ownRevision ?? request.baseRevision, getDraftFields(draft));
}
