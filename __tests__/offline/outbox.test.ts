import { AppError, MINUTE_MS, systemClock } from '@sorrel/domain';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { Outbox } from '../../src/offline/outbox/Outbox';
import { OutboxStore } from '../../src/offline/outbox/OutboxStore';
import { buildMessageRequest } from './support/outboxRequests';

let device;
let transport;
let outbox;

jest.useFakeTimers();

async function restartOutbox() {
  outbox?.close();
  const store = new OutboxStore(new EncryptedStorage(device, 'user/'), systemClock);
  await store.load();
  outbox = new Outbox(store, transport);
}

async function enqueueMessages(ids, conversationId = 'direct') {
  for (const id of ids) await outbox.enqueue(buildMessageRequest(id, { conversationId }));
  await jest.advanceTimersByTimeAsync(0);
}

function failSending(failingId, reason) {
  transport.send.mockImplementation(async ({ id }) => {
    if (id === failingId) throw new AppError(reason, 'The request failed');
  });
}

function listItemIds() {
  return outbox.store.items.get().map(({ id }) => id);
}

beforeEach(() => {
  device = createFakeDevice();
  transport = { send: jest.fn(), cleanUp: jest.fn() };
  return restartOutbox();
});

test('rejects and does not send an item that cannot be stored', async () => {
  device.storage.setFull(true);

  await expect(enqueueMessages(['first'])).rejects.toMatchObject({ reason: 'storage_write_failed' });

  expect(transport.send).not.toHaveBeenCalled();
  expect(listItemIds()).toEqual([]);
});

test('a network failure blocks its own queue and no other', async () => {
  failSending('first', 'timeout');

  await enqueueMessages(['first', 'second']);
  await enqueueMessages(['third'], 'group');

  expect(listItemIds()).toEqual(['first', 'second']);
});

test('doubles the retry interval from 1 s up to 30 s', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  transport.send.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1_000);
    throw new AppError('unreachable', 'The request failed');
  });

  await enqueueMessages(['first']);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a refused item blocks no other and stays refused across a restart until it is retried', async () => {
  failSending('first', 'not_allowed');
  await enqueueMessages(['first', 'second']);
  transport.send.mockReset();
  await restartOutbox();
  await expect(outbox.flush('direct')).rejects.toMatchObject({ reason: 'not_allowed' });
  expect(listItemIds()).toEqual(['first']);

  await outbox.retry('first');
  await outbox.flush('direct');

  expect(listItemIds()).toEqual([]);
});

test('sends a payload that replaced the item during its attempt', async () => {
  const editedRequest = buildMessageRequest('first');
  editedRequest.payload.message.text = 'Edited';
  transport.send.mockImplementationOnce(() => outbox.enqueue(editedRequest));

  await enqueueMessages(['first']);

  expect(transport.send.mock.calls.map(([item]) => item.payload.message.text)).toEqual(['first', 'Edited']);
});

test('discarding an item aborts its attempt and removes its files', async () => {
  transport.send.mockReturnValue(new Promise(() => {}));
  await enqueueMessages(['first']);

  await outbox.discard('first');

  expect(transport.send.mock.calls[0][1].signal.aborted).toBe(true);
  expect(transport.cleanUp).toHaveBeenCalledTimes(1);
  expect(device.storage.entries.size).toBe(0);
});

test('lists a corrupt item and one of an unknown version as unreadable, and loads the others', async () => {
  await outbox.store.putItem(buildMessageRequest('intact'));
  device.storage.entries.set('user/outbox/corrupt', '1:AAAA');
  await new EncryptedStorage(device, 'user/').write('outbox/newer', { version: 2 });

  await restartOutbox();

  expect(outbox.store.unreadableIds.get()).toEqual(['corrupt', 'newer']);
  expect(listItemIds()).toEqual(['intact']);
});

test('an item that replaces an unreadable one is not listed as unreadable', async () => {
  device.storage.entries.set('user/outbox/first', '1:AAAA');
  await restartOutbox();

  await outbox.store.putItem(buildMessageRequest('first'));

  expect(outbox.store.unreadableIds.get()).toEqual([]);
});

test('keeps an item that was temporarily unreadable when a new item takes its id', async () => {
  const earlierRequest = buildMessageRequest('first', { conversationId: 'earlier' });
  await outbox.store.putItem(earlierRequest);
  jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await restartOutbox();

  await outbox.store.putItem(buildMessageRequest('first'));

  expect(outbox.store.items.get().map(({ payload }) => payload)).toContainEqual(earlierRequest.payload);
});
