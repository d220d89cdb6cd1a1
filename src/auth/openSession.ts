import type { Account } from '../api/account';
import { callFunction } from '../api/callFunction';
import { buildUserPrefix } from '../constants/storageNames';
import { CacheStorage } from '../offline/cache/CacheStorage';
import { RemoteCache } from '../offline/cache/RemoteCache';
import { DraftEditorRegistry } from '../offline/drafts/DraftEditorRegistry';
import { EncryptedStorage } from '../offline/EncryptedStorage';
import { createOutboxTransport } from '../offline/outbox/handlers';
import { Outbox } from '../offline/outbox/Outbox';
import type { SessionDependencies } from '../offline/outbox/OutboxHandler';
import { OutboxStore } from '../offline/outbox/OutboxStore';

/** A signed-in user and their data on this device. */
export interface Session extends Account {
  storage: EncryptedStorage;
  cache: RemoteCache;
  outbox: Outbox;
  draftEditors: DraftEditorRegistry;
}

/** Loads the stored cache index and outbox of `account`. Makes no request. */
export async function openSession(dependencies: SessionDependencies, account: Account): Promise<Session> {
  const storage = new EncryptedStorage(dependencies.device, buildUserPrefix(account.userId));
  const cacheStorage = new CacheStorage(storage);
  const outboxStore = new OutboxStore(storage, dependencies.clock);
  await Promise.all([cacheStorage.load(), outboxStore.load()]);

  const cache = new RemoteCache(dependencies.backend, cacheStorage);
  const outbox = new Outbox(outboxStore, createOutboxTransport({ ...dependencies, userId: account.userId, cache }));
  const draftEditors = new DraftEditorRegistry({
    outbox,
    callFunction: (name, request) => callFunction(dependencies.backend, name, request),
  });
  return { ...account, storage, cache, outbox, draftEditors };
}

/** Stops the session's background work. Its stored data remains. */
export function closeSession(session: Session): void {
  session.outbox.close();
  session.cache.close();
}
