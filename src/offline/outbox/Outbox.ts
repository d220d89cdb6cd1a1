import { AppError, isNetworkError } from '@sorrel/domain';
import { toAppError } from '../../api/runRequest';
import { Observable } from '../Observable';
import type { SendAttempt } from './OutboxHandler';
import type { OutboxItem, OutboxRequest } from './OutboxItem';
import type { OutboxStore } from './OutboxStore';
import { RetryScheduler } from './RetryScheduler';

export interface OutboxTransport {
  send(item: OutboxItem, attempt: SendAttempt): Promise<void>;
  cleanUp(item: OutboxItem): Promise<void>;
}

/** Sends one user's stored items. An item leaves the store only when the server accepts it or the user discards it. */
export class Outbox {
  /** The progress, from 0 to 1, of each item that has reported some in its current attempt, by item id. */
  readonly progress = new Observable<Record<string, number>>({});
  /** Set when the server accepts an item, just before the item leaves the store. */
  readonly lastSentItem = new Observable<OutboxItem | null>(null);

  private readonly schedulersByQueueId = new Map<string, RetryScheduler>();
  private readonly attemptsByItemId = new Map<string, AbortController>();
  private isClosed = false;

  constructor(
    readonly store: OutboxStore,
    private readonly transport: OutboxTransport,
  ) {}

  /** Resolves once `request` is stored. Sending starts at once, or at most `delayMs` later. */
  async enqueue(request: OutboxRequest, delayMs = 0): Promise<void> {
    await this.store.putItem(request);
    const scheduler = this.getScheduler(request.queueId);
    if (delayMs > 0) scheduler.scheduleRun(delayMs);
    else scheduler.startRun();
  }

  /** Starts every queue now, skipping any delay or backoff. */
  resume(): void {
    const queueIds = new Set(this.store.items.get().map((item) => item.queueId));
    for (const queueId of queueIds) this.getScheduler(queueId).startRun();
  }

  /** Sends the items of `queueId` now. Rejects when one of them fails or has been refused. */
  async flush(queueId: string): Promise<void> {
    await this.getScheduler(queueId).run();
    const refusal = this.listItems(queueId).find((item) => item.refusal)?.refusal;
    if (refusal) throw new AppError(refusal.reason, `Queue "${queueId}" has a refused item`, refusal.details);
  }

  async retry(id: string): Promise<void> {
    const item = this.store.findItem(id);
    if (!item) return;
    await this.store.setRefusal(item, null);
    this.getScheduler(item.queueId).startRun();
  }

  async discard(id: string): Promise<void> {
    const item = this.store.findItem(id);
    await this.store.removeItem(id);
    this.attemptsByItemId.get(id)?.abort();
    if (item) await this.transport.cleanUp(item);
  }

  /** Stops sending. The items stay stored. */
  close(): void {
    this.isClosed = true;
    for (const scheduler of this.schedulersByQueueId.values()) scheduler.stop();
    for (const attempt of this.attemptsByItemId.values()) attempt.abort();
  }

  private listItems(queueId: string): OutboxItem[] {
    return this.store.items.get().filter((item) => item.queueId === queueId);
  }

  private getScheduler(queueId: string): RetryScheduler {
    const scheduler = this.schedulersByQueueId.get(queueId) ?? new RetryScheduler(() => this.sendQueue(queueId));
    this.schedulersByQueueId.set(queueId, scheduler);
    return scheduler;
  }

  private async sendQueue(queueId: string): Promise<void> {
    for (const { id } of this.listItems(queueId)) {
      // The item may have been replaced or discarded while an earlier one was being sent.
      const item = this.store.findItem(id);
      if (item && !item.refusal && !this.isClosed) await this.sendItem(item);
    }
  }

  /** Records a refusal, so that the queue continues. Rethrows a temporary failure, so that the queue keeps its order. */
  private async sendItem(item: OutboxItem): Promise<void> {
    try {
      await this.runAttempt(item);
    } catch (error) {
      const { reason, details } = toAppError(error);
      if (this.isClosed || isNetworkError(error) || reason === 'unauthenticated') throw error;
      await this.store.setRefusal(item, { reason, details });
      return;
    }
    // The user's next session may already have stored a newer payload under this id. It will resend the item.
    if (this.isClosed) return;
    this.lastSentItem.set(item);
    if (await this.store.removeSentItem(item)) await this.transport.cleanUp(item);
  }

  private async runAttempt(item: OutboxItem): Promise<void> {
    const attempt = new AbortController();
    this.attemptsByItemId.set(item.id, attempt);
    try {
      await this.transport.send(item, {
        signal: attempt.signal,
        reportProgress: (fraction) => {
          if (!attempt.signal.aborted) this.progress.set({ ...this.progress.get(), [item.id]: fraction });
        },
      });
    } finally {
      attempt.abort();
      this.attemptsByItemId.delete(item.id);
      const { [item.id]: _endedProgress, ...otherProgress } = this.progress.get();
      this.progress.set(otherProgress);
    }
  }
}
