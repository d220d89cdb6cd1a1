import {
  listUnacknowledgedSaveIds,
  type DiscardDraftRequest,
  type DraftFields,
  type SaveDraftRequest,
} from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';
import type { DraftIdentity } from './DraftIdentity';

type Save = Pick<SaveDraftRequest, 'saveId' | 'baseRevision' | 'unacknowledgedSaveIds' | 'fields'>;

/**
 * Links each save of a draft to the revision and the earlier saves that its text derives from. The server accepts a
 * save when one of those produced the stored revision, so the chain depends on no response and a lost one is harmless.
 */
export class SaveChain {
  private baseRevision = 0;
  private lastSave: Save | null = null;
  private readonly knownSaveIds = new Set<string>();

  constructor(private readonly identity: DraftIdentity) {}

  /** Starts a new chain from text that the server stores at `revision`. */
  startFromRevision(revision: number): void {
    this.baseRevision = revision;
    this.lastSave = null;
  }

  /** Continues the chain of `save`, such as one found in the outbox after a restart. */
  continueFromSave({ saveId, baseRevision, unacknowledgedSaveIds, fields }: Save): void {
    this.baseRevision = baseRevision;
    this.lastSave = { saveId, baseRevision, unacknowledgedSaveIds, fields };
    this.knownSaveIds.add(saveId);
  }

  appendSave(fields: DraftFields): SaveDraftRequest {
    const request = this.buildRequest({ ...this.getHead(), saveId: createUuid(), fields });
    this.continueFromSave(request);
    return request;
  }

  /**
   * Drops the ids that precede the accepted `saveId`. Returns false when the last save does not list `saveId`, which
   * happens at the list's size limit: that save would conflict, so the caller must append another.
   */
  acknowledgeSave(saveId: string): boolean {
    if (!this.lastSave) return true;
    const isLastSave = this.lastSave.saveId === saveId;
    const earlierIds = this.lastSave.unacknowledgedSaveIds;
    const index = earlierIds.indexOf(saveId);
    const unacknowledgedSaveIds = isLastSave ? [] : [saveId, ...earlierIds.slice(index + 1)];
    this.lastSave = { ...this.lastSave, unacknowledgedSaveIds };
    return isLastSave || index >= 0;
  }

  includesSave(saveId: string): boolean {
    return this.knownSaveIds.has(saveId);
  }

  /** Returns null when nothing has been saved since `startFromRevision`. */
  getLastSave(): SaveDraftRequest | null {
    return this.lastSave && this.buildRequest(this.lastSave);
  }

  /** Returns the revision and saves that the next save or discard follows. */
  getHead(): DiscardDraftRequest {
    return {
      consultationId: this.identity.consultationId,
      baseRevision: this.baseRevision,
      unacknowledgedSaveIds: this.lastSave ? listUnacknowledgedSaveIds(this.lastSave) : [],
    };
  }

  private buildRequest(save: Save): SaveDraftRequest {
    const { consultationId, patientId, appointmentId } = this.identity;
    return { ...save, consultationId, patientId, appointmentId };
  }
}
