import { hashKey } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import type { RemoteQueryKey } from '../../api/remoteQuery';
import { USER_STORAGE_NAMES } from '../../constants/storageNames';
import type { EncryptedStorage } from '../EncryptedStorage';

interface IndexEntry {
  key: RemoteQueryKey;
  storageName: string;
  /** The length of the entry's JSON. */
  size: number;
}

interface StoredIndex {
  version: 1;
  /** Least recently used first. */
  entries: IndexEntry[];
}

/** Sizes are JSON lengths. `entrySize` keeps an encrypted value under the 2 MB that Android can read back. */
const DEFAULT_LIMITS = { entrySize: 700_000, totalSize: 8_000_000, entryCount: 800 };

/** Persists query results, one storage key each, and evicts the least recently used beyond `limits`. */
export class CacheStorage {
  /** By key hash, least recently used first. */
  private readonly entries = new Map<string, IndexEntry>();
  /** The storage names whose latest write failed. */
  private readonly outdatedNames = new Set<string>();
  private isIndexChanged = false;

  constructor(
    private readonly storage: EncryptedStorage,
    private readonly limits = DEFAULT_LIMITS,
  ) {}

  /** Loads the index and removes values that it does not list, which an interrupted write leaves behind. */
  async load(): Promise<void> {
    const index = await this.storage.read<StoredIndex>(USER_STORAGE_NAMES.cacheIndex).catch(() => null);
    const entries = index?.version === 1 ? index.entries : [];
    for (const entry of entries) this.appendEntry(entry);

    const indexedNames = new Set(entries.map((entry) => entry.storageName));
    for (const name of await this.storage.listNames(USER_STORAGE_NAMES.cacheEntry)) {
      if (!indexedNames.has(name)) await this.storage.remove(name);
    }
  }

  listKeys(): RemoteQueryKey[] {
    return [...this.entries.values()].map((entry) => entry.key);
  }

  /** False when `key` was never written, was evicted, or its latest write failed. */
  isStored(key: RemoteQueryKey): boolean {
    const entry = this.findEntry(key);
    return entry !== undefined && !this.outdatedNames.has(entry.storageName);
  }

  /** Makes `key` the last entry to be evicted. */
  markUsed(key: RemoteQueryKey): void {
    const entry = this.findEntry(key);
    if (entry) this.appendEntry(entry);
  }

  /** Returns undefined when `key` has no stored result. */
  async read<Data>(key: RemoteQueryKey): Promise<Data | undefined> {
    const entry = this.findEntry(key);
    if (!entry) return undefined;
    const storedValue = await this.storage.read<{ data: Data }>(entry.storageName);
    // The entry may have been evicted during the read.
    return this.findEntry(key) ? storedValue?.data : undefined;
  }

  async write(key: RemoteQueryKey, data: unknown): Promise<void> {
    const size = JSON.stringify(data).length;
    if (size > this.limits.entrySize) return this.remove([key]);

    const storageName = this.findEntry(key)?.storageName ?? USER_STORAGE_NAMES.cacheEntry + createUuid();
    this.appendEntry({ key, storageName, size });
    this.isIndexChanged = true;
    this.outdatedNames.delete(storageName);
    try {
      await this.storage.write(storageName, { data });
      await this.remove(this.listKeysOverLimit());
    } catch (error) {
      this.outdatedNames.add(storageName);
      throw error;
    }
  }

  async remove(keys: RemoteQueryKey[]): Promise<void> {
    const removedEntries = keys.flatMap((key) => this.findEntry(key) ?? []);
    for (const entry of removedEntries) {
      this.entries.delete(hashKey([entry.key]));
      this.isIndexChanged = true;
    }
    await Promise.all(removedEntries.map((entry) => this.storage.remove(entry.storageName)));
    await this.saveIndex();
  }

  private findEntry(key: RemoteQueryKey): IndexEntry | undefined {
    return this.entries.get(hashKey([key]));
  }

  private appendEntry(entry: IndexEntry): void {
    const keyHash = hashKey([entry.key]);
    this.entries.delete(keyHash);
    this.entries.set(keyHash, entry);
  }

  private listKeysOverLimit(): RemoteQueryKey[] {
    const keys: RemoteQueryKey[] = [];
    let totalSize = 0;
    for (const [index, entry] of [...this.entries.values()].reverse().entries()) {
      totalSize += entry.size;
      if (totalSize > this.limits.totalSize || index >= this.limits.entryCount) keys.push(entry.key);
    }
    return keys;
  }

  /** Concurrent writes share one index write. */
  private async saveIndex(): Promise<void> {
    if (!this.isIndexChanged) return;
    this.isIndexChanged = false;
    const index: StoredIndex = { version: 1, entries: [...this.entries.values()] };
    await this.storage.write(USER_STORAGE_NAMES.cacheIndex, index);
  }
}
