import type { Clock } from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';
import { USER_STORAGE_NAMES } from '../../constants/storageNames';
import type { EncryptedStorage } from '../EncryptedStorage';
import { Observable } from '../Observable';
import { TaskQueue } from '../../platform/TaskQueue';
import type { OutboxItem, OutboxRequest } from './OutboxItem';

const NAME_PREFIX = USER_STORAGE_NAMES.outboxItem;

/** The outbox's items, one storage key each. Memory changes only after storage has, one change at a time. */
export class OutboxStore {
  /** In `sequenceNumber` order. */
  readonly items = new Observable<OutboxItem[]>([]);
  /** Stored items that failed to decrypt or have an unknown version. They remain stored until the user discards them. */
  readonly unreadableIds = new Observable<string[]>([]);

  private readonly changes = new TaskQueue();

  constructor(
    private readonly storage: EncryptedStorage,
    private readonly clock: Clock,
  ) {}

  async load(): Promise<void> {
    const items: OutboxItem[] = [];
    const unreadableIds: string[] = [];
    for (const name of await this.storage.listNames(NAME_PREFIX)) {
      const item = await this.readItem(name);
      if (item) items.push(item);
      else unreadableIds.push(name.slice(NAME_PREFIX.length));
    }
    this.items.set(items.sort((first, second) => first.sequenceNumber - second.sequenceNumber));
    this.unreadableIds.set(unreadableIds);
  }

  findItem(id: string): OutboxItem | undefined {
    return this.items.get().find((item) => item.id === id);
  }

  /** Appends `request`, or replaces the item with the same id and keeps its position. */
  putItem(request: OutboxRequest): Promise<void> {
    return this.changes.run(async () => {
      if (this.unreadableIds.get().includes(request.id)) await this.recoverUnreadableItem(request.id);
      const items = this.items.get();
      const replacedItem = this.findItem(request.id);
      const item: OutboxItem = {
        ...request,
        version: 1,
        sequenceNumber: replacedItem?.sequenceNumber ?? (items.at(-1)?.sequenceNumber ?? 0) + 1,
        createdAt: this.clock.getNow(),
        refusal: null,
      };
      await this.storage.write(NAME_PREFIX + item.id, item);
      this.items.set(replacedItem ? items.map((other) => (other === replacedItem ? item : other)) : [...items, item]);
      this.removeUnreadableId(item.id);
    });
  }

  /** Has no effect when `item` has since been replaced or removed. */
  setRefusal(item: OutboxItem, refusal: OutboxItem['refusal']): Promise<void> {
    return this.changes.run(async () => {
      if (this.findItem(item.id) !== item) return;
      const changedItem = { ...item, refusal };
      // After a failed write the payload is still stored; only the refusal is outdated at the next launch.
      await this.storage.write(NAME_PREFIX + item.id, changedItem).catch(console.warn);
      this.items.set(this.items.get().map((other) => (other === item ? changedItem : other)));
    });
  }

  /** Removes `item` unless a newer payload replaced it while it was being sent. Returns whether it was removed. */
  removeSentItem(item: OutboxItem): Promise<boolean> {
    return this.changes.run(async () => {
      if (this.findItem(item.id)?.payload !== item.payload) return false;
      await this.deleteItem(item.id);
      return true;
    });
  }

  removeItem(id: string): Promise<void> {
    return this.changes.run(() => this.deleteItem(id));
  }

  /** If the failure to read `id` was temporary, keeps that item under a new id, where the user can copy its text. */
  private async recoverUnreadableItem(id: string): Promise<void> {
    const item = await this.readItem(NAME_PREFIX + id);
    if (!item) return;
    const newId = createUuid();
    const refusal = { reason: 'revision_conflict', details: {} } as const;
    const recoveredItem = { ...item, id: newId, queueId: newId, sequenceNumber: 0, refusal };
    await this.storage.write(NAME_PREFIX + newId, recoveredItem);
    this.items.set([recoveredItem, ...this.items.get()]);
  }

  private async readItem(name: string): Promise<OutboxItem | null> {
    const item = await this.storage.read<OutboxItem>(name).catch(() => null);
    return item?.version === 1 ? item : null;
  }

  private async deleteItem(id: string): Promise<void> {
    await this.storage.remove(NAME_PREFIX + id);
    this.items.set(this.items.get().filter((item) => item.id !== id));
    this.removeUnreadableId(id);
  }

  private removeUnreadableId(id: string): void {
    if (this.unreadableIds.get().includes(id))
      this.unreadableIds.set(this.unreadableIds.get().filter((otherId) => otherId !== id));
  }
}
