import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway';
import { createFirestorePushGateway } from '../../functions/src/notifications/createFirestorePushGateway';
import { DEVICE_PREFIX, DEVICE_STORAGE_NAMES } from '../../src/constants/storageNames';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { firestore, listDocuments } from '../support/admin';
import { createTestClient } from '../support/createTestClient';
import { createTestUser } from '../support/createTestPractice';
import { waitUntil } from '../support/waitUntil';

const TOKEN = 'phone';
const firestoreSender = createFirestorePushGateway(firestore);

let client, device, user;

setLogLevel('silent');

beforeEach(async () => {
  device = createFakeDevice();
  user = await createTestUser();
  client = await createTestClient(device, { user });
});

afterEach(() => client.stop());

function listDisplayedIds() {
  return device.notifier.listDisplayed().map(({ id }) => id);
}

function buildPushMessagesPath() {
  return `users/${user.id}/devices/${TOKEN}/pushMessages`;
}

function listPendingMessages() {
  return listDocuments(buildPushMessagesPath());
}

/** Resolves once the server has added the gateway's listener: it answers the requests of one stream in order. */
async function registerDevice(gateway) {
  await gateway.register(TOKEN);
  await getDocFromServer(doc(client.dependencies.backend.firestore, `users/${user.id}`));
}

describe.each(['fake', 'Firestore'])('the PushGateway contract: %s gateway', (implementation) => {
  let gateway, sender;

  beforeEach(async () => {
    gateway = implementation === 'fake' ? createFakePushGateway(device, user.id) : client.dependencies.pushGateway;
    sender = implementation === 'fake' ? gateway : firestoreSender;
    await registerDevice(gateway);
  });

  async function deliverPush(kind, opaqueId) {
    await sender.send(user.id, kind, opaqueId);
    await waitUntil(() => expect(listDisplayedIds()).toContain(opaqueId));
  }

  test("displays only the user's own pushes, as a generic text with a kind and an opaque id", async () => {
    await sender.send('other-user', 'message', 'event-1');
    await deliverPush('booking', 'event-2');

    expect(device.notifier.listDisplayed()).toEqual([
      {
        id: 'event-2',
        title: 'New appointment request',
        channelName: 'Bookings, messages and forms',
        data: { kind: 'booking', opaqueId: 'event-2' },
      },
    ]);
  });

  test('displays a push when the suppression predicate rejects', async () => {
    gateway.suppressPushes(() => Promise.reject(new Error('Event read failed')));

    await deliverPush('message', 'event-1');

    expect(listDisplayedIds()).toEqual(['event-1']);
  });

  test('passes a tap that precedes any handler to the first handler only', async () => {
    const [firstHandler, secondHandler] = [jest.fn(), jest.fn()];
    await deliverPush('message', 'event-1');

    device.notifier.tapNotification('event-1');
    gateway.onOpen(firstHandler);
    gateway.onOpen(secondHandler);

    expect(firstHandler.mock.calls).toEqual([[{ kind: 'message', opaqueId: 'event-1' }]]);
    expect(secondHandler).not.toHaveBeenCalled();
  });

  test('displays neither earlier pushes nor those sent while unregistered after registering again', async () => {
    await deliverPush('message', 'event-1');
    await gateway.unregister();
    await sender.send(user.id, 'message', 'event-2');

    await registerDevice(gateway);
    await deliverPush('message', 'event-3');

    expect(listDisplayedIds()).toEqual(['event-3']);
  });
});

describe('the Firestore gateway', () => {
  beforeEach(() => registerDevice(client.dependencies.pushGateway));

  /** Ends the process and starts another that renders nothing, as the system does for a background fetch. */
  async function relaunchInBackground() {
    await client.stop();
    await device.backgroundTasks.stop();
    client = await createTestClient(device);
    await client.dependencies.pushGateway.resumeBackgroundFetch();
  }

  async function signOutWithoutConnection(proxyMode) {
    client.proxy.setMode(proxyMode);
    await client.dependencies.pushGateway.unregister();
    await signOut(client.dependencies.backend.auth);
    client.proxy.setMode('connected');
  }

  test('displays and deletes a backlog of several pages from background fetch, with no React tree', async () => {
    await relaunchInBackground();
    const batch = firestore.batch();
    for (let index = 0; index < 110; index += 1) {
      batch.set(firestore.collection(buildPushMessagesPath()).doc(), { kind: 'message', opaqueId: `event-${index}` });
    }
    await batch.commit();

    await device.backgroundTasks.runTask();

    expect(listDisplayedIds()).toHaveLength(110);
    expect(await listPendingMessages()).toEqual([]);
  });

  test('uses the stored language in the background, also for an unknown kind', async () => {
    await new EncryptedStorage(device, DEVICE_PREFIX).write(DEVICE_STORAGE_NAMES.preferences, { language: 'pt' });
    await relaunchInBackground();
    await firestoreSender.send(user.id, 'message', 'event-1');
    await firestoreSender.send(user.id, 'invoice', 'event-2');

    await device.backgroundTasks.runTask();

    expect(device.notifier.listDisplayed().map(({ title }) => title)).toEqual(['Nova mensagem', 'Nova atividade']);
  });

  test('displays a message once although the listener, a fetch and a later process all receive it', async () => {
    const display = jest.spyOn(device.notifier, 'display');
    await firestoreSender.send(user.id, 'message', 'event-1');
    await device.backgroundTasks.runTask();

    await relaunchInBackground();
    await firestoreSender.send(user.id, 'message', 'event-1');
    await device.backgroundTasks.runTask();

    expect(display).toHaveBeenCalledTimes(1);
  });

  test('displays nothing from a headless task after a sign-out on a stalled connection', async () => {
    await signOutWithoutConnection('stalled');
    await firestoreSender.send(user.id, 'message', 'event-1');

    await relaunchInBackground();
    await client.dependencies.pushGateway.runBackgroundFetch();

    expect(await listPendingMessages()).toHaveLength(1);
    expect(device.backgroundTasks.isScheduled()).toBe(false);
    expect(listDisplayedIds()).toEqual([]);
  });

  test('discards the messages sent after an offline sign-out at the next sign-in', async () => {
    await signOutWithoutConnection('cut');
    await firestoreSender.send(user.id, 'message', 'event-1');

    await signInWithEmailAndPassword(client.dependencies.backend.auth, user.email, user.password);
    await waitUntil(() => client.dependencies.pushGateway.register(TOKEN));

    expect(await listPendingMessages()).toEqual([]);
    expect(listDisplayedIds()).toEqual([]);
  });
});
