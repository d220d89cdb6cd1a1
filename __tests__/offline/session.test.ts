import { HOUR_MS, MINUTE_MS } from '@sorrel/domain';
import { getCurrentAccount } from '../../src/api/account';
import { buildUploadName } from '../../src/constants/localFileNames';
import { createSimulatedEnvironment } from './support/createSimulatedEnvironment';
import { launchHeadlessApp } from './support/launchHeadlessApp';
import { buildMessageRequest } from './support/outboxRequests';

let environment;
let app;
let firstUser;
let secondUser;

jest.useFakeTimers();

beforeEach(async () => {
  environment = createSimulatedEnvironment();
  [firstUser, secondUser] = environment.users;
  app = await launchHeadlessApp(environment);
  await app.signIn(firstUser);
});

afterEach(async () => {
  await app.kill();
  jest.clearAllTimers();
  if (app.errors.length > 0) throw app.errors[0];
});

function sendMessage() {
  return Promise.all([app.getState().session.outbox.enqueue(buildMessageRequest('Hello')), environment.runTimers(100)]);
}

function signOut() {
  void app.controller.signOut();
  return environment.runTimers(100);
}

describe('sign-out', () => {
  test.each([1, 2, 3, 4, 5])('is completed at the next launch when the app is killed after %i ms', async (delayMs) => {
    app.setNetworkMode('airplane');
    await sendMessage();
    await app.device.files.writeBase64(buildUploadName(firstUser.id, 'clip'), 'AAAA');
    void app.controller.signOut();
    await environment.runTimers(delayMs);

    await app.restart();
    await environment.runTimers(MINUTE_MS);

    expect(app.getState()).toEqual({ status: 'signedOut', expiredEmail: null });
    expect([...app.device.storage.entries.keys(), ...app.device.files.entries.keys()]).toEqual([]);
  });

  test('does not wait for a stalled launch request, whose response reopens no session', async () => {
    app.setNetworkMode('stalled', 20_000);
    await app.restart();
    await app.waitForLoadedState();

    await signOut();
    const stateAfterSignOut = app.getState();
    await environment.runTimers(MINUTE_MS);

    expect(stateAfterSignOut).toEqual({ status: 'signedOut', expiredEmail: null });
    expect(app.getState()).toBe(stateAfterSignOut);
    expect(getCurrentAccount(app.dependencies.backend)).toBeNull();
  });
});

describe('expiry', () => {
  test('is detected while the app is idle in the foreground', async () => {
    await environment.setUserDisabled(firstUser, true);

    await environment.runTimers(HOUR_MS + 2 * MINUTE_MS);

    expect(app.getState()).toEqual({ status: 'signedOut', expiredEmail: firstUser.email });
  });

  test('is reported with the email when Auth refuses the token at launch', async () => {
    await environment.setUserDisabled(firstUser, true);

    await app.restart();
    await environment.runTimers(MINUTE_MS);

    expect(app.getState()).toEqual({ status: 'signedOut', expiredEmail: firstUser.email });
  });

  test('a server error from Auth neither ends the session nor refuses an item', async () => {
    jest.setSystemTime(Date.now() + HOUR_MS);
    const response = Response.json({ error: { message: 'INTERNAL_ERROR' } }, { status: 500 });
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response);

    await sendMessage();
    await environment.runTimers(MINUTE_MS);

    expect(await environment.listMessages('direct')).toMatchObject([{ text: 'Hello' }]);
  });
});

describe('switching user', () => {
  async function switchUserDuringTokenRefresh() {
    jest.setSystemTime(Date.now() + HOUR_MS);
    app.setNetworkMode('stalled', 10_000);
    await sendMessage();
    await signOut();
    await app.signIn(secondUser);
  }

  test('a request that was waiting for a token is not sent as the next user', async () => {
    await switchUserDuringTokenRefresh();

    await environment.runTimers(MINUTE_MS);

    expect(environment.misattributedRequests).toEqual([]);
  });

  test('a late refusal of the previous user’s token does not sign out the next user', async () => {
    await switchUserDuringTokenRefresh();

    await environment.setUserDisabled(firstUser, true);
    await environment.runTimers(MINUTE_MS);

    expect(app.getState()).toMatchObject({ status: 'signedIn', session: { userId: secondUser.id } });
  });

  test('a restored session sends nothing when Auth has stored another user', async () => {
    const { entries } = app.device.storage;
    const firstAccount = entries.get('sorrel/device/account');
    await signOut();
    await app.signIn(secondUser);
    entries.set('sorrel/device/account', firstAccount);
    app.setNetworkMode('stalled', 5_000);
    await app.restart();
    await app.waitForLoadedState();

    await sendMessage();
    await environment.runTimers(MINUTE_MS);

    expect(environment.misattributedRequests).toEqual([]);
  });
});

test('reconnecting sends an item whose attempt stalled without waiting for its timeout', async () => {
  app.setNetworkMode('stalled', HOUR_MS);
  await sendMessage();
  app.setNetworkMode('airplane');

  app.setNetworkMode('connected');
  await environment.runTimers(100);

  expect(await environment.listMessages('direct')).toMatchObject([{ text: 'Hello' }]);
});
