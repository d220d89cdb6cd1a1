import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { buildUserPrefix, DEVICE_PREFIX, DEVICE_STORAGE_NAMES } from '../../src/constants/storageNames';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { OutboxStore } from '../../src/offline/outbox/OutboxStore';
import { THEMES } from '../../src/theme';
import { firestore, readDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { renderApp } from '../support/renderApp';
import { findSwitch, openSettings } from '../support/settingsScreens';
import { fillField, findField, pressButton, selectOption } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

function expectStoredProfile(user, expectedFields) {
  return waitUntil(async () => expect(await readDocument(`users/${user.id}`)).toMatchObject(expectedFields));
}

function expectStoredPreferences({ device }, expectedFields) {
  const storage = new EncryptedStorage(device, DEVICE_PREFIX);
  return waitUntil(async () =>
    expect(await storage.read(DEVICE_STORAGE_NAMES.preferences)).toMatchObject(expectedFields),
  );
}

describe('profile and practice', () => {
  test('keeps an edited display name after a failed save, and saves it on retry', async () => {
    const { owner } = await createSyncedPractice();
    const app = await openSettings({ user: owner });
    await pressButton(/^Profile/);
    await fillField('Display name', ' Irene C. Ruiz ');
    app.setOnline(false);
    await pressButton('Save');
    await screen.findByText(/^This needs a connection/);

    app.setOnline(true);
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Profile, Irene C. Ruiz,/ })).toBeOnTheScreen();
    await expectStoredProfile(owner, { displayName: 'Irene C. Ruiz' });
  });

  test('shows an associate neither payments nor the activity log', async () => {
    const { createMember } = await createSyncedPractice({ calendarConnected: true });

    await openSettings({ user: await createMember('associate') });

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('Configure from the computer')).toBeOnTheScreen();
    expect(screen.queryByText(/payments|activity log/i)).toBeNull();
    await pressButton(/^Profile/);
    await screen.findByText('Read clinical files');
    expect(screen.queryByText(/payments/i)).toBeNull();
  });

  test('opens the other practice after switching', async () => {
    const { owner } = await createSyncedPractice();
    const secondPractice = await createSyncedPractice({ name: 'Hillview Sports Clinic' });
    await secondPractice.createMember('assistant', { user: owner });
    await renderApp({ user: owner });
    await pressButton(/Riverside Nutrition/);
    await pressButton('Settings');

    await pressButton('Switch practice');
    await selectOption(/Hillview Sports Clinic/);

    await screen.findByRole('heading', { name: 'Agenda' });
    expect(screen.getByText('Hillview Sports Clinic')).toBeOnTheScreen();
  });

  test('starts on Settings, with the reason and no back button, when no tab is permitted', async () => {
    const { createMember } = await createSyncedPractice();

    await renderApp({ user: await createMember('assistant', { permissions: [] }) });

    expect(await screen.findByText(/^Your role in this practice has no permissions/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Back|My templates)$/ })).toBeNull();
  });

  test('states the unsent item count before sign-out deletes the user’s data', async () => {
    const { owner, practiceId } = await createSyncedPractice();
    const app = await openSettings({ user: owner });
    app.setOnline(false);
    await app.stop();
    const userPrefix = buildUserPrefix(owner.id);
    const outboxStore = new OutboxStore(new EncryptedStorage(app.device, userPrefix), app.dependencies.clock);
    for (const id of ['first', 'second']) {
      const payload = { conversationId: 'chat', message: { id, text: 'Hello' }, upload: null };
      await outboxStore.putItem({ id, kind: 'message', queueId: 'chat', practiceId, label: 'Lucía', payload });
    }
    await app.restart();
    await pressButton('Settings');
    await screen.findByText('2 items not sent yet');

    await pressButton('Sign out');

    expect(await screen.findByText(/^2 items haven’t been sent/)).toBeOnTheScreen();
    await pressButton('Delete and sign out');
    await findField('Email');
    expect([...app.device.storage.entries.keys()].filter((key) => key.startsWith(userPrefix))).toEqual([]);
  });
});

describe('notifications', () => {
  test('saves consecutive toggles of different kinds', async () => {
    const { owner } = await createSyncedPractice();
    await openSettings({ user: owner });

    fireEvent(await findSwitch('Patient messages'), 'valueChange', false);
    fireEvent(await findSwitch('Completed forms'), 'valueChange', false);

    await expectStoredProfile(owner, { notificationSettings: { message: false, form_completed: false } });
    expect(await findSwitch('Patient messages')).not.toBeChecked();
    expect(await findSwitch('Appointment requests')).toBeChecked();
  });

  test('omits the toggle of a kind that the user cannot receive', async () => {
    const { createMember } = await createSyncedPractice();
    await openSettings({ user: await createMember('assistant') });

    expect(screen.queryByRole('switch', { name: 'Completed forms' })).toBeNull();
  });

  test('reverts a toggle that cannot be saved', async () => {
    const { owner } = await createSyncedPractice();
    const app = await openSettings({ user: owner });
    app.setOnline(false);

    fireEvent(await findSwitch('Patient messages'), 'valueChange', false);

    await screen.findByText(/^This needs a connection/);
    expect(await findSwitch('Patient messages', { checked: true })).toBeOnTheScreen();
  });

  test('links to the device’s settings until the permission is granted', async () => {
    const { owner } = await createSyncedPractice();
    const device = createFakeDevice();
    device.permissions.setStatus('notifications', 'denied');
    await openSettings({ user: owner, device });

    await pressButton('Open device settings');
    device.permissions.setStatus('notifications', 'granted');
    device.lifecycle.setState('active');

    expect(device.permissions.getOpenSettingsCount()).toBe(1);
    await waitFor(() => expect(screen.queryByText('Alerts are off on this phone')).not.toBeOnTheScreen());
  });
});

describe('preferences', () => {
  test('applies a language chosen offline at once, and saves it after a restart and reconnection', async () => {
    const { owner } = await createSyncedPractice();
    const app = await openSettings({ user: owner });
    app.setOnline(false);

    await pressButton(/^Language/);
    await selectOption('Español');

    await screen.findByRole('heading', { name: 'Ajustes' });
    await app.restart();
    await screen.findByRole('button', { name: 'Ajustes' });
    app.setOnline(true);
    await expectStoredProfile(owner, { language: 'es' });
    expect(screen.getByRole('button', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  test('follows a language that another phone sets after its own choice was saved', async () => {
    const { owner } = await createSyncedPractice();
    const app = await openSettings({ user: owner });
    await pressButton(/^Language/);
    await selectOption('Español');
    await expectStoredPreferences(app, { language: 'es', unsyncedLanguageUserId: null });

    await firestore.doc(`users/${owner.id}`).update({ language: 'pt' });

    expect(await screen.findByText('Aparência')).toBeOnTheScreen();
  });

  test('keeps the chosen appearance across a restart', async () => {
    const { owner } = await createSyncedPractice();
    const app = await openSettings({ user: owner });
    await pressButton(/^Appearance/);
    await selectOption('Light');
    await expectStoredPreferences(app, { appearance: 'light' });

    await app.restart();

    expect(await screen.findByRole('heading', { name: 'Agenda' })).toHaveStyle({ color: THEMES.light.colors.text });
  });
});
