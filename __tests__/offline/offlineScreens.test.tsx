import { DAY_MS } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { buildUserPrefix, USER_STORAGE_NAMES } from '../../src/constants/storageNames';
import { firestore } from '../support/admin';
import { APPOINTMENT_NAME, startRecording } from '../support/consultations';
import { pressButton, selectTab } from '../support/userActions';
import {
  createHistory,
  NOTE_TEXT,
  openFile,
  openUnsentItems,
  renderPrefetchedAgenda,
  returnFromEditorToAgenda,
  writeUnsentNote,
} from './support/offlineScreens';
import { waitForCachedText } from './support/storedData';

afterEach(() => jest.restoreAllMocks());

describe('cold start', () => {
  test('in airplane mode a day later, with an expired ID token, opens the agenda and an unopened file', async () => {
    const { app, device, owner, createPatient, createAppointment } = await renderPrefetchedAgenda();
    const { id: patientId } = await createPatient({ firstName: 'Tom', lastName: 'Whitaker' });
    await createHistory(patientId, 'Coeliac disease');
    await createAppointment({ patientId, start: '2025-12-16T09:00' });
    await waitForCachedText(device, owner, 'Coeliac disease');
    app.setOnline(false);
    await app.stop();
    app.dependencies.clock.advanceBy(DAY_MS);
    jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + DAY_MS);

    await app.restart();

    const { auth } = app.dependencies.backend;
    await auth.authStateReady();
    await expect(auth.currentUser.getIdToken()).rejects.toMatchObject({ code: 'auth/network-request-failed' });
    expect(await screen.findByText('Offline')).toBeVisible();
    await openFile(/09:00, Tom Whitaker/);
    expect(await screen.findByText('Coeliac disease')).toBeOnTheScreen();
  });

  test('on a stalled link opens today’s unopened file before any request ends', async () => {
    const { app } = await renderPrefetchedAgenda();
    app.setNetworkMode('stalled');

    await app.restart();

    await openFile(APPOINTMENT_NAME);
    expect(await screen.findByText('Hypothyroidism')).toBeOnTheScreen();
    // Auth is still loading its user, and no read has timed out.
    expect(app.dependencies.backend.auth.currentUser).toBeNull();
    expect(screen.queryByText('No connection')).not.toBeOnTheScreen();
  });

  test('says that an uncached week is not saved, instead of empty', async () => {
    const { app } = await renderPrefetchedAgenda();
    app.setOnline(false);
    app.dependencies.clock.advanceBy(30 * DAY_MS);

    await app.restart();

    expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
    expect(screen.queryByText(/No appointments/)).not.toBeOnTheScreen();
  });

  test('on a network that passes no data shows "No connection" until the server responds', async () => {
    const { app } = await renderPrefetchedAgenda();
    app.setNetworkMode('cut');
    await app.restart();
    await screen.findByText('No connection');
    await screen.findByRole('button', { name: APPOINTMENT_NAME });

    app.setNetworkMode('connected');

    await waitFor(() => expect(screen.queryByText('No connection')).not.toBeOnTheScreen());
  });
});

describe('storage', () => {
  test('holds no patient name, clinical text or email in any raw key or value', async () => {
    const { app, device } = await renderPrefetchedAgenda();
    await writeUnsentNote(app);

    const rawTexts = [...device.storage.entries].flatMap(([key, value]) => [
      key,
      value,
      Buffer.from(value.split(':').at(-1), 'base64').toString(),
    ]);

    expect(rawTexts).toContainEqual(expect.stringContaining(USER_STORAGE_NAMES.outboxItem));
    expect(rawTexts.join('\n')).not.toMatch(/Lucía|Fern.ndez|Hypothyroidism|breakfast|sorrel\.test/i);
  });

  test('reports a full disk while live data still appears', async () => {
    const { device, patientId, createAppointment } = await renderPrefetchedAgenda();
    device.storage.setFull(true);

    await createAppointment({ patientId, start: '2025-12-15T12:00' });

    await screen.findByRole('button', { name: /12:00, Lucía Fernández/ });
    await pressButton(/^Storage problem/);
    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
  });

  test('reports an unreadable item, sends the other, and discards it on request', async () => {
    const { app, device, owner, expectStored } = await renderPrefetchedAgenda();
    await writeUnsentNote(app);
    const corruptKey = `${buildUserPrefix(owner.id)}${USER_STORAGE_NAMES.outboxItem}corrupt`;
    device.storage.entries.set(corruptKey, '1:AAAA');

    await app.restart();

    await expectStored({ notes: NOTE_TEXT });
    await pressButton(/^Not sent. 1 item needs your attention/);
    await screen.findByText('Unreadable item');
    await discardItem();
    expect(device.storage.entries.has(corruptKey)).toBe(false);
  });
});

async function discardItem() {
  await pressButton('Discard');
  await screen.findByText('Discard this item?');
  await pressButton('Discard');
  await screen.findByText('Everything has been sent');
}

describe('unsent items', () => {
  test('Retry sends a refused draft once the permission is granted again', async () => {
    const { app, author, expectStored } = await renderPrefetchedAgenda('associate');
    const membership = firestore.doc(`memberships/${author.membershipId}`);
    await writeUnsentNote(app);
    await membership.update({ permissions: ['schedule.view'] });
    await app.restart();
    await pressButton(/^Not sent. 1 item needs your attention/);
    await screen.findByText('Not allowed');
    await membership.update({ permissions: ['schedule.view', 'clinical.view', 'clinical.edit'] });

    await pressButton('Retry');

    await screen.findByText('Everything has been sent');
    await expectStored({ notes: NOTE_TEXT });
  });

  test('Discard deletes a waiting clip and its file', async () => {
    const { app, device, saveFields, readConsultation } = await renderPrefetchedAgenda();
    await saveFields({ notes: NOTE_TEXT });
    await pressButton(/Unsigned draft/);
    await screen.findByDisplayValue(NOTE_TEXT);
    app.setOnline(false);
    await startRecording(device, 5);
    await pressButton('Stop');
    await screen.findByText('Queued');
    await pressButton(/^Offline/);
    await screen.findByText('Waiting');

    await discardItem();

    expect([...device.files.entries.keys()]).toEqual([]);
    expect(await readConsultation()).toMatchObject({ audioKeys: [] });
  });
});

test('a render error shows the recovery screen, and reloading keeps the outbox', async () => {
  const { app, device } = await renderPrefetchedAgenda();
  await writeUnsentNote(app);
  await returnFromEditorToAgenda();
  const { views } = device;
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  device.views = {
    ...views,
    BlurView() {
      throw new Error('BlurView failed to render');
    },
  };

  await selectTab('Patients');

  await screen.findByText('Something went wrong');
  device.views = views;
  await pressButton('Reload Sorrel');
  await openUnsentItems();
  expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
});
