import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';

let device;
let storage;

beforeEach(() => {
  device = createFakeDevice();
  storage = new EncryptedStorage(device, 'first/');
});

test('reads back accents, emoji and a lone surrogate', async () => {
  await storage.write('note', 'Lucía 🥑 \ud83e');

  expect(await storage.read('note')).toBe('Lucía 🥑 \ud83e');
});

test('encrypts an equal value differently at each write', async () => {
  await storage.write('note', 'Peanuts');
  const firstCiphertext = device.storage.entries.get('first/note');

  await storage.write('note', 'Peanuts');

  expect(device.storage.entries.get('first/note')).not.toBe(firstCiphertext);
});

test('rejects a value that was copied under another prefix', async () => {
  await storage.write('note', 'Peanuts');
  device.storage.entries.set('second/note', device.storage.entries.get('first/note'));

  const result = new EncryptedStorage(device, 'second/').read('note');

  await expect(result).rejects.toMatchObject({ reason: 'storage_unreadable' });
});

test('keeps the previous value after a write fails on a full disk', async () => {
  await storage.write('note', 'Stored');
  device.storage.setFull(true);

  await expect(storage.write('note', 'Not stored')).rejects.toMatchObject({ reason: 'storage_write_failed' });

  expect(await storage.read('note')).toBe('Stored');
});

test('runs a removal after the write that precedes it', async () => {
  await Promise.all([storage.write('note', 'Peanuts'), storage.remove('note')]);

  expect(await storage.read('note')).toBeNull();
});

test('destroy removes only its own prefix and ignores later writes', async () => {
  await storage.write('note', 'Peanuts');
  await new EncryptedStorage(device, 'second/').write('note', 'Shellfish');

  await Promise.all([storage.destroy(), storage.write('lateNote', 'Gluten')]);

  expect([...device.storage.entries.keys()]).toEqual(['second/note']);
});
