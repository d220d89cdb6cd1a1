import { getErrorReason, isNetworkError, type Instant } from '@sorrel/domain';
import { Buffer } from 'buffer';
import { buildDownloadName } from '../constants/localFileNames';
import type { AppDependencies } from '../dependencies/AppDependencies';
import { TaskQueue } from '../platform/TaskQueue';

interface IndexEntry {
  key: string;
  sizeBytes: number;
  /** The `getAccessScope` result of the membership that downloaded the file. */
  accessScope: string;
  /** When the server last granted access to the file. */
  authorizedAt: Instant;
}

const DEFAULT_LIMITS = { totalSizeBytes: 200 * 1024 ** 2, entryCount: 100 };

/** One user's copies of server files. Evicts the least recently used beyond `limits`. */
export class DownloadCache {
  private readonly indexUpdates = new TaskQueue();
  private readonly accessChecks = new TaskQueue();
  private readonly loadsByKey = new Map<string, Promise<string>>();

  constructor(
    private readonly dependencies: Pick<AppDependencies, 'device' | 'mediaStore' | 'clock'>,
    private readonly userId: string,
    private readonly limits = DEFAULT_LIMITS,
  ) {}

  /** Returns the `FileStorage` name of the copy of `key`, downloading it if needed. Concurrent calls share a request. */
  loadFile(key: string, accessScope: string): Promise<string> {
    const load =
      this.loadsByKey.get(key) ?? this.findOrDownload(key, accessScope).finally(() => this.loadsByKey.delete(key));
    this.loadsByKey.set(key, load);
    return load;
  }

  /** Removes each copy that was downloaded under a scope other than `accessScopes`. */
  async retainScopes(accessScopes: string[]): Promise<void> {
    await this.updateIndex((entries) => entries.filter((entry) => accessScopes.includes(entry.accessScope)));
  }

  /** Asks the server about each copy last authorized at or before `cutoff`, and removes those that it denies. */
  verifyAccess(cutoff: Instant): Promise<void> {
    const { mediaStore, clock } = this.dependencies;
    return this.accessChecks.run(async () => {
      // Resetting `authorizedAt` first lets the next call finish a check that the network interrupted.
      const entries = await this.updateIndex((storedEntries) =>
        storedEntries.map((entry) => (entry.authorizedAt <= cutoff ? { ...entry, authorizedAt: 0 } : entry)),
      );
      for (const { key } of entries.filter((entry) => entry.authorizedAt === 0)) {
        try {
          await mediaStore.getUrl(key);
          await this.updateEntry(key, { authorizedAt: clock.getNow() });
        } catch (error) {
          if (isNetworkError(error)) return;
          if (getErrorReason(error) === 'not_allowed') await this.removeEntry(key);
        }
      }
    });
  }

  private async findOrDownload(key: string, accessScope: string): Promise<string> {
    const { device, mediaStore, clock } = this.dependencies;
    const localName = `${this.buildDirectoryName(key)}/file`;
    const isRequested = (entry: IndexEntry) => entry.key === key && entry.accessScope === accessScope;
    const usedEntries = await this.updateIndex((entries) => [...omitKey(entries, key), ...entries.filter(isRequested)]);
    if (usedEntries.some(isRequested) && (await device.files.exists(localName))) return localName;

    const url = await mediaStore.getUrl(key);
    // The entry is written before the file, so that a terminated app leaves no file that the index does not list.
    const entry = { key, sizeBytes: 0, accessScope, authorizedAt: clock.getNow() };
    await this.updateIndex((entries) => [...omitKey(entries, key), entry]);
    await device.files.download(url, localName);
    const entries = await this.updateEntry(key, { sizeBytes: await device.files.getSize(localName) });
    if (entries.some((other) => other.key === key)) return localName;

    // The user signed out or lost access during the download.
    await device.files.removeDirectory(this.buildDirectoryName(key));
    throw new Error(`The copy of key "${key}" was evicted during its download`);
  }

  private updateEntry(key: string, changes: Partial<IndexEntry>): Promise<IndexEntry[]> {
    return this.updateIndex((entries) =>
      entries.map((entry) => (entry.key === key ? { ...entry, ...changes } : entry)),
    );
  }

  private removeEntry(key: string): Promise<IndexEntry[]> {
    return this.updateIndex((entries) => omitKey(entries, key));
  }

  /** Entries are ordered least recently used first. Deletes the file of each entry that leaves the index. */
  private updateIndex(applyChange: (entries: IndexEntry[]) => IndexEntry[]): Promise<IndexEntry[]> {
    const { files } = this.dependencies.device;
    // The index is in the download directory, so deleting that directory also resets it.
    const indexName = buildDownloadName(this.userId, 'index.json');
    return this.indexUpdates.run(async () => {
      const storedEntries = await this.readIndex(indexName);
      const entries = this.applyLimits(applyChange(storedEntries));
      for (const { key } of storedEntries) {
        if (!entries.some((entry) => entry.key === key)) await files.removeDirectory(this.buildDirectoryName(key));
      }
      const json = JSON.stringify(entries);
      if (json !== JSON.stringify(storedEntries)) {
        await files.writeBase64(indexName, Buffer.from(json).toString('base64'));
      }
      return entries;
    });
  }

  private async readIndex(indexName: string): Promise<IndexEntry[]> {
    const { files } = this.dependencies.device;
    if (!(await files.exists(indexName))) return [];
    const base64 = await files.readBase64(indexName, 0, await files.getSize(indexName));
    return JSON.parse(Buffer.from(base64, 'base64').toString()) as IndexEntry[];
  }

  private applyLimits(entries: IndexEntry[]): IndexEntry[] {
    const totalSizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
    const isWithinLimits = entries.length <= this.limits.entryCount && totalSizeBytes <= this.limits.totalSizeBytes;
    return isWithinLimits ? entries : this.applyLimits(entries.slice(1));
  }

  /** Each key has a directory, so that eviction also deletes the partial file of an interrupted download. */
  private buildDirectoryName(key: string): string {
    return buildDownloadName(this.userId, `media/${key}`);
  }
}

function omitKey(entries: IndexEntry[], key: string): IndexEntry[] {
  return entries.filter((entry) => entry.key !== key);
}
