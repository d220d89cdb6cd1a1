import { MINUTE_MS } from '@sorrel/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { hasLockTimeoutElapsed } from '../../src/auth/lockTimeout';
import { createLockableDevice, runInBackground, unlockApp } from '../support/appLock';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createTestEvent } from '../support/notificationDocuments';
import { renderApp } from '../support/renderApp';
import { fillField, findField, pressButton } from '../support/userActions';

const AGENDA_HEADING = ['heading', { name: 'Agenda' }];
const LOCK_HEADING = ['heading', { name: 'Sorrel is locked' }];

afterEach(() => jest.restoreAllMocks());

async function renderLockableApp() {
  const practice = await createSyncedPractice();
  const clock = createFakeClock();
  const device = createLockableDevice();
  const app = await renderApp({ user: practice.owner, device, clock });
  await screen.findByRole(...AGENDA_HEADING);
  return { ...practice, app, device, clock };
}

async function disableLock() {
  await pressButton('Settings');
  const lockSwitch = await screen.findByRole('switch', { name: 'App lock', checked: true });
  await waitFor(() => expect(lockSwitch).toHaveProp('disabled', false));
  await act(async () => fireEvent(lockSwitch, 'valueChange', false));
}

test('locks at launch until the user authenticates', async () => {
  const { app, device } = await renderLockableApp();

  await app.restart();

  await screen.findByRole(...LOCK_HEADING);
  await screen.findByText('Riverside Nutrition', { includeHiddenElements: true });
  expect(screen.queryByText('Riverside Nutrition')).not.toBeOnTheScreen();
  await unlockApp(device);
  expect(await screen.findByText('Riverside Nutrition')).toBeOnTheScreen();
});

test('hides the app at launch until the device reports whether it has a lock', async () => {
  const { app, device } = await renderLockableApp();
  device.lock.isAvailable = () => new Promise(() => {});

  await app.restart();

  await screen.findByText('Riverside Nutrition', { includeHiddenElements: true });
  expect(screen.queryByText('Riverside Nutrition')).not.toBeOnTheScreen();
});

test('locks after five minutes in the background and not before', async () => {
  const { device, clock } = await renderLockableApp();

  runInBackground({ device, clock }, 5 * MINUTE_MS - 1);
  expect(screen.getByRole(...AGENDA_HEADING)).toBeOnTheScreen();

  runInBackground({ device, clock }, 5 * MINUTE_MS);
  expect(screen.getByRole(...LOCK_HEADING)).toBeOnTheScreen();
});

test.each([
  ['to before the start reading', { wallTime: -1, monotonicMs: 1_000 }],
  ['to within the timeout', { wallTime: MINUTE_MS, monotonicMs: 5 * MINUTE_MS }],
])('times out when the wall clock is set back %s', (_title, endReading) => {
  expect(hasLockTimeoutElapsed({ wallTime: 0, monotonicMs: 0 }, endReading)).toBe(true);
});

test('does not prompt again after the lifecycle changes of a long prompt', async () => {
  const { device, clock } = await renderLockableApp();
  let resolvePrompt;
  device.lock.authenticate = jest.fn(() => new Promise((resolve) => (resolvePrompt = resolve)));
  runInBackground({ device, clock }, 5 * MINUTE_MS);

  act(() => device.lifecycle.setState('inactive'));
  clock.advanceBy(6 * MINUTE_MS);
  await act(async () => resolvePrompt('success'));
  act(() => device.lifecycle.setState('active'));

  expect(screen.getByRole(...AGENDA_HEADING)).toBeOnTheScreen();
  expect(device.lock.authenticate).toHaveBeenCalledTimes(1);
});

test('keeps the open screen and its typed text under the lock, even after Android’s back button', async () => {
  const backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  const { device, clock } = await renderLockableApp();
  await pressButton('Settings');
  await pressButton(/^Profile/);
  await fillField('Display name', 'Irene C');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  runInBackground({ device, clock }, 5 * MINUTE_MS);
  // Android calls the newest handler first and stops at the first that returns true.
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
  await unlockApp(device);

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(await findField('Display name')).toHaveDisplayValue('Irene C');
});

test('opens the target of a notification tap only after unlocking', async () => {
  const { app, owner, device, clock, createAppointment } = await renderLockableApp();
  const { id, kind } = await createTestEvent(owner, 'appointment', await createAppointment());
  await screen.findByRole('button', { name: 'Notifications, unread: 1' });
  await device.notifier.display({ id, data: { kind, opaqueId: id } });
  // Offline, a tap on a cached event is handled with no request, so within `act`.
  app.setOnline(false);
  runInBackground({ device, clock }, 5 * MINUTE_MS);

  await act(async () => device.notifier.tapNotification(id));
  expect(screen.queryByRole('heading', { name: 'Appointment', includeHiddenElements: true })).not.toBeOnTheScreen();
  await unlockApp(device);

  expect(await screen.findByRole('heading', { name: 'Appointment' })).toBeOnTheScreen();
});

test('stays on when the prompt to turn it off is cancelled', async () => {
  const { device } = await renderLockableApp();

  await disableLock();

  expect(device.lock.promptTexts).toEqual(['Turn off the app lock']);
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

test('does not lock at launch once turned off', async () => {
  const { app, device } = await renderLockableApp();
  device.lock.setResult('success');
  await disableLock();

  await app.restart();

  await screen.findByRole(...AGENDA_HEADING);
  expect(device.lock.promptTexts).toEqual(['Turn off the app lock']);
});

test('offers sign-out to a user who fails to authenticate', async () => {
  const { device, clock } = await renderLockableApp();
  device.lock.setResult('failed');
  runInBackground({ device, clock }, 5 * MINUTE_MS);
  await screen.findByText(/^Your phone couldn’t confirm it’s you/);

  await pressButton('Sign out');
  await screen.findByText('Sign out of Sorrel?');
  await pressButton('Sign out');

  expect(await findField('Email')).toBeOnTheScreen();
});
