import {
  appendDictatedText,
  areDraftFieldsEqual,
  EMPTY_DRAFT_FIELDS,
  getDraftFields,
  isDraftEmpty,
  type AppError,
  type CallableRequest,
  type CallableResponse,
  type Consultation,
  type ConsultationsCallables,
  type ConsultationTextField,
  type DraftFields,
} from '@sorrel/domain';
import { toAppError } from '../../api/runRequest';
import { Observable } from '../Observable';
import type { LocalClip } from '../outbox/handlers/clipHandler';
import type { Outbox } from '../outbox/Outbox';
import type { OutboxItem } from '../outbox/OutboxItem';
import { TaskQueue } from '../../platform/TaskQueue';
import type { DraftIdentity } from './DraftIdentity';
import { enqueueClip, enqueueSave, findDraftItem, listQueueItems } from './draftItems';
import { SaveChain } from './SaveChain';

const STORE_INTERVAL_MS = 600;

export interface DraftServices {
  outbox: Outbox;
  callFunction<Name extends keyof ConsultationsCallables>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

/** The details of a `revision_conflict`: what the server stores. */
export type DraftConflict = { revision: number; fields: DraftFields };

/** The text of one open draft. The draft's outbox item is its only persistent copy until the server accepts it. */
export class DraftEditor {
  readonly fields = new Observable(EMPTY_DRAFT_FIELDS);
  readonly conflict = new Observable<DraftConflict | null>(null);
  /** Set while text or a clip is neither in the outbox nor on the server because storing it failed. */
  readonly storeError = new Observable<AppError | null>(null);
  readonly chain: SaveChain;
  /** Labels the draft's outbox items. */
  patientName = '';
  /** False when the server has no such draft, or when that is unknown. */
  isOnServer = false;

  private readonly writes = new TaskQueue();
  private hasUnstoredText = false;
  private unstoredClips: LocalClip[] = [];
  private partialSegment: { field: ConsultationTextField; text: string } | null = null;
  private serverDraft: Consultation | null = null;
  private observedItem: OutboxItem<'draft'> | undefined;
  private sentItemSaveId: string | null = null;
  private storeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly services: DraftServices,
    readonly identity: DraftIdentity,
  ) {
    this.chain = new SaveChain(identity);
    this.handleItemsChange();
  }

  /** Follows the outbox. The returned function stops following it and sends the draft. */
  open(): () => void {
    const { outbox } = this.services;
    const unsubscribeFromSentItems = outbox.lastSentItem.subscribe(() => this.handleSentItem());
    const unsubscribeFromItems = outbox.store.items.subscribe(() => this.handleItemsChange());
    this.observedItem = undefined;
    this.handleItemsChange();
    return () => {
      unsubscribeFromSentItems();
      unsubscribeFromItems();
      this.startSend();
    };
  }

  /** Loads the text of `draft`, unless the editor holds text from this phone. Null means that no draft exists. */
  setServerDraft(draft: Consultation | null): void {
    this.serverDraft = draft;
    this.isOnServer = draft !== null;
    if (!this.hasUnstoredText && !this.chain.getLastSave()) this.loadServerDraft();
  }

  /** True when the draft has no text, measurement or clip. */
  isEmpty(): boolean {
    const queuedClips = listQueueItems(this.services.outbox, this.identity).filter((item) => item.kind === 'clip');
    const clipCount = this.unstoredClips.length + queuedClips.length + (this.serverDraft?.audioKeys.length ?? 0);
    return isDraftEmpty(this.fields.get(), clipCount);
  }

  changeFields(changes: Partial<DraftFields>): void {
    const fields = { ...this.fields.get(), ...changes };
    if (areDraftFieldsEqual(fields, this.fields.get())) return;
    this.scheduleStore();
    this.fields.set(fields);
  }

  /** Saves `text` after the value of `field` without changing `fields`, so a terminated app keeps unfinished speech. */
  setPartialSegment(field: ConsultationTextField, text: string): void {
    this.partialSegment = { field, text };
    this.scheduleStore();
  }

  appendSegment(field: ConsultationTextField, text: string): void {
    this.partialSegment = null;
    this.changeFields({ [field]: appendDictatedText(this.fields.get()[field], text) });
  }

  addClip(clip: LocalClip): Promise<void> {
    this.unstoredClips.push(clip);
    this.ensureDraftExists();
    return this.storeChanges();
  }

  /** Schedules a save if the draft is neither on the server nor in the outbox. Clips and signing require a draft. */
  ensureDraftExists(): void {
    if (!this.isOnServer && !this.findItem()) this.scheduleStore();
  }

  /** Replaces the text with `fields` and saves it over the conflicting revision. */
  resolveConflict({ revision }: DraftConflict, fields: DraftFields): void {
    this.chain.startFromRevision(revision);
    this.hasUnstoredText = true;
    this.fields.set(fields);
    this.conflict.set(null);
    this.startSend();
  }

  /** Sets `conflict` if `failure` is a `revision_conflict` that the user has not resolved. */
  detectConflict({ reason, details }: Pick<AppError, 'reason' | 'details'>): void {
    if (reason !== 'revision_conflict' || details.revision === this.chain.getHead().baseRevision) return;
    this.conflict.set(details as DraftConflict);
  }

  /** Writes unstored text and clips to the outbox. Never rejects: a failure sets `storeError`. */
  storeChanges(): Promise<void> {
    clearTimeout(this.storeTimer);
    this.storeTimer = undefined;
    return this.writes.run(async () => {
      try {
        if (this.hasUnstoredText) await this.storeText();
        for (const clip of [...this.unstoredClips]) {
          await enqueueClip(this.services.outbox, this.identity, this.patientName, clip);
          this.unstoredClips.shift();
        }
        this.storeError.set(null);
      } catch (error) {
        this.storeError.set(toAppError(error));
      }
    });
  }

  /** Resolves when every write that has been started so far has settled. */
  waitForWrites(): Promise<void> {
    return this.writes.run(() => Promise.resolve());
  }

  /** Stores the changes and sends them now. A failure is left to `storeError` and to the outbox's retries. */
  startSend(): void {
    this.storeChanges()
      .then(() => this.services.outbox.flush(this.identity.consultationId))
      .catch(() => {});
  }

  /** Empties the editor of a discarded draft, so that closing it saves nothing. */
  clearContent(): Promise<void> {
    return this.writes.run(async () => {
      this.hasUnstoredText = false;
      this.unstoredClips = [];
      this.chain.startFromRevision(0);
      this.setServerDraft(null);
      this.storeError.set(null);
    });
  }

  private scheduleStore(): void {
    this.hasUnstoredText = true;
    this.storeTimer ??= setTimeout(() => void this.storeChanges(), STORE_INTERVAL_MS);
  }

  private async storeText(): Promise<void> {
    const fields = { ...this.fields.get() };
    const segment = this.partialSegment;
    if (segment) fields[segment.field] = appendDictatedText(fields[segment.field], segment.text);
    const request = this.chain.appendSave(fields);
    this.hasUnstoredText = false;
    try {
      await enqueueSave(this.services.outbox, this.identity, this.patientName, request);
    } catch (storageError) {
      // With a full disk the server is the only place that can keep the text.
      await this.services.callFunction('saveDraft', request).catch((error: unknown) => {
        this.hasUnstoredText = true;
        this.detectConflict(toAppError(error));
        throw storageError;
      });
      this.acknowledgeSave(request.saveId);
      // An older save left in the outbox would be shown on reopening. Sending it changes nothing and removes it.
      this.services.outbox.resume();
    }
  }

  private loadServerDraft(): void {
    this.chain.startFromRevision(this.serverDraft?.revision ?? 0);
    this.fields.set(this.serverDraft ? getDraftFields(this.serverDraft) : EMPTY_DRAFT_FIELDS);
    this.conflict.set(null);
  }

  private findItem(): OutboxItem<'draft'> | undefined {
    return findDraftItem(this.services.outbox.store.items.get(), this.identity.consultationId);
  }

  private acknowledgeSave(saveId: string): void {
    this.isOnServer = true;
    this.conflict.set(null);
    if (!this.chain.acknowledgeSave(saveId)) this.scheduleStore();
  }

  private handleSentItem(): void {
    const sentItem = this.services.outbox.lastSentItem.get();
    const draftItem = sentItem && findDraftItem([sentItem], this.identity.consultationId);
    if (!draftItem) return;
    this.sentItemSaveId = draftItem.payload.saveId;
    this.acknowledgeSave(this.sentItemSaveId);
  }

  private handleItemsChange(): void {
    const previousItem = this.observedItem;
    const item = this.findItem();
    this.observedItem = item;
    if (item === previousItem) return;

    if (item && !this.chain.includesSave(item.payload.saveId) && !this.hasUnstoredText) {
      // An earlier launch or an earlier editor saved this draft.
      this.chain.continueFromSave(item.payload);
      this.fields.set(item.payload.fields);
    }
    if (item?.refusal) this.detectConflict(item.refusal);

    const isDiscardedFromOutbox = !item && previousItem?.payload.saveId !== this.sentItemSaveId;
    if (isDiscardedFromOutbox && !this.hasUnstoredText) this.loadServerDraft();
  }
}
