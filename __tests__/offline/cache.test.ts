import { AppError, MINUTE_MS } from '@sorrel/domain';
import { QueryObserver } from '@tanstack/react-query';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { CacheStorage } from '../../src/offline/cache/CacheStorage';
import { RemoteCache } from '../../src/offline/cache/RemoteCache';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';

const LIMITS = { entrySize: 60, totalSize: 100, entryCount: 3 };

let device;
let cache;

jest.useFakeTimers();

async function restartCache() {
  cache?.close();
  const storage = new CacheStorage(new EncryptedStorage(device, 'user/'), LIMITS);
  await storage.load();
  cache = new RemoteCache(null, storage);
}

/** Resolves when the result of `fetch` is stored. */
async function fetchQuery(key, fetch, queryFields = {}) {
  await cache.queryClient.prefetchQuery(cache.buildOptions({ key, fetch, ...queryFields }));
  await jest.advanceTimersByTimeAsync(0);
}

async function fetchResults(names, data = 'result') {
  for (const name of names) await fetchQuery({ name }, async () => data);
}

function createFailingFetch(reason) {
  return jest.fn().mockRejectedValue(new AppError(reason, 'The request failed'));
}

async function listNamesAfterRestart() {
  await restartCache();
  return cache.listStoredKeys({}).map(({ name }) => name);
}

beforeEach(() => {
  device = createFakeDevice();
  return restartCache();
});

describe('limits', () => {
  test('evicts the least recently used entry beyond the entry count', async () => {
    await fetchResults(['first', 'second', 'third']);
    await cache.restore({ name: 'first' });

    await fetchResults(['fourth']);

    expect([...device.storage.entries.keys()].filter((key) => key.startsWith('user/cache/'))).toHaveLength(3);
    expect(await listNamesAfterRestart()).toEqual(['third', 'first', 'fourth']);
  });

  test('evicts the least recently used entry beyond the total size', async () => {
    await fetchResults(['first', 'second', 'third'], 'x'.repeat(40));

    expect(await listNamesAfterRestart()).toEqual(['second', 'third']);
  });

  test('does not evict the entry of a mounted query', async () => {
    const options = cache.buildOptions({ key: { name: 'memberships' }, fetch: async () => [] });
    new QueryObserver(cache.queryClient, options).subscribe(() => {});

    await fetchResults(['first', 'second', 'third', 'fourth']);

    expect(await listNamesAfterRestart()).toContain('memberships');
  });

  test('keeps an oversized result in memory only, and removes its outdated entry', async () => {
    await fetchResults(['small', 'large']);

    await fetchResults(['large'], 'x'.repeat(LIMITS.entrySize));

    expect(await cache.restore({ name: 'large' })).toHaveLength(LIMITS.entrySize);
    expect(await listNamesAfterRestart()).toEqual(['small']);
  });

  test('does not store a transient result', async () => {
    await fetchQuery({ name: 'search', isTransient: true }, async () => 'result');

    expect(device.storage.entries.size).toBe(0);
  });
});

describe('failures', () => {
  test.each(['offline', 'unreachable', 'timeout'])('a fetch that fails with %s replaces no data', async (reason) => {
    await fetchResults(['agenda']);
    await restartCache();

    await fetchQuery({ name: 'agenda' }, createFailingFetch(reason));

    expect(cache.queryClient.getQueryData([{ name: 'agenda' }])).toBe('result');
    await restartCache();
    expect(await cache.restore({ name: 'agenda' })).toBe('result');
  });

  test('reports the server as unreachable only until it responds, with no new query', async () => {
    const fetch = createFailingFetch('timeout');
    await fetchQuery({ name: 'agenda' }, fetch);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(cache.isServerReachable.get()).toBe(false);

    fetch.mockResolvedValue('result');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(cache.isServerReachable.get()).toBe(true);
  });

  test('reports a full disk, and stores the same result once there is space', async () => {
    device.storage.setFull(true);
    await fetchResults(['agenda']);
    expect(cache.storageError.get()).toMatchObject({ reason: 'storage_write_failed' });

    device.storage.setFull(false);
    await fetchResults(['agenda']);

    expect(await listNamesAfterRestart()).toEqual(['agenda']);
  });

  test('reports an unreadable entry and reads the others', async () => {
    await fetchResults(['corrupt', 'intact']);
    device.storage.entries.set([...device.storage.entries.keys()][0], '1:AAAA');
    await restartCache();

    expect(await cache.restore({ name: 'corrupt' })).toBeUndefined();
    expect(await cache.restore({ name: 'intact' })).toBe('result');
    expect(cache.storageError.get()).toMatchObject({ reason: 'storage_unreadable' });
  });

  test('removes the entries of an unreadable index, which nothing could evict', async () => {
    await fetchResults(['agenda']);
    device.storage.entries.set('user/cacheIndex', '1:AAAA');

    await restartCache();

    expect([...device.storage.entries.keys()]).toEqual(['user/cacheIndex']);
  });
});

describe('access', () => {
  test('a denial evicts every entry of the patient and no other', async () => {
    const evictOnDenial = { patientId: 'reassigned' };
    await fetchQuery({ name: 'history', ...evictOnDenial }, async () => 'result');
    await fetchQuery({ name: 'plans', patientId: 'assigned' }, async () => 'result');

    await fetchQuery({ name: 'patient', ...evictOnDenial }, createFailingFetch('not_allowed'), { evictOnDenial });

    expect(await cache.restore({ name: 'history', ...evictOnDenial })).toBeUndefined();
    expect(await listNamesAfterRestart()).toEqual(['plans']);
  });

  test('a lost scope keeps neither its entries nor a result that arrives later', async () => {
    await fetchQuery({ name: 'history', accessScope: 'lost' }, async () => 'result');
    await fetchQuery({ name: 'agenda', accessScope: 'retained' }, async () => 'result');

    await cache.retainScopes(['retained']);
    await fetchQuery({ name: 'plans', accessScope: 'lost' }, async () => 'result');

    expect(await listNamesAfterRestart()).toEqual(['agenda']);
  });
});
