import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { buildUserPrefix, DEVICE_PREFIX, DEVICE_STORAGE_NAMES } from '../../src/constants/storageNames';
import { PAGE_SIZE } from '../../src/hooks/usePagedQuery';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { OutboxStore } from '../../src/offline/outbox/OutboxStore';
import { THEMES } from '../../src/theme';
import { createDocument, firestore, readDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { renderApp } from '../support/renderApp';
import { fillField, findField, pressButton, selectOption } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await findSwitch('Patient messages');
  return app;
}

function findSwitch(name, state = {}) {
  return screen.findByRole('switch', { name, ...state });
}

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

describe('activity log', () => {
  async function createAuditedPractice() {
    const practice = await createSyncedPractice();
    const { practiceId, owner, toTimestamp } = practice;
    const patient = await practice.createPatient();
    const createEvent = ({ time = '2026-03-02T15:30', ...fields } = {}) =>
      createDocument('auditEvents', {
        practiceId,
        actorId: owner.id,
        action: 'plan_created',
        patientId: patient.id,
        recordId: 'record',
        createdAt: toTimestamp(time),
        ...fields,
      });
    return { ...practice, createEvent };
  }

  test('describes a colleague’s change as it happens', async () => {
    const { owner, createMember, createAppointment } = await createSyncedPractice();
    const assistant = await createMember('assistant');
    const appointment = await createAppointment({ state: 'pending' });
    await openSettings({ user: owner });
    await pressButton(/^Activity log/);
    await screen.findByText('No activity yet');

    await assistant.api.confirmAppointment({ appointmentId: appointment.id });

    expect(await screen.findByText('Marco Silva confirmed an appointment for Lucía Fernández')).toBeOnTheScreen();
  });

  test('shows the practice’s time on the phone’s 24- or 12-hour clock', async () => {
    const { owner, createEvent } = await createAuditedPractice();
    await createEvent({ time: '2026-03-02T15:30' });
    const { device } = await openSettings({ user: owner });
    await pressButton(/^Activity log/);
    await screen.findByText('15:30');

    device.settings.set24HourClock(false);
    device.lifecycle.setState('active');

    expect(await screen.findByText(/^3:30\spm$/i)).toBeOnTheScreen();
  });

  test('filters by patient', async () => {
    const { owner, createEvent, createPatient } = await createAuditedPractice();
    const otherPatient = await createPatient({ firstName: 'Tom', lastName: '$t(title) {{actor}}' });
    await Promise.all([createEvent(), createEvent({ patientId: otherPatient.id })]);
    await openSettings({ user: owner });
    await pressButton(/^Activity log/);
    await screen.findByText(/Lucía Fernández/);

    await pressButton(/^Filter by patient/);
    await pressButton(/^Tom/);

    expect(await screen.findByText('Irene Castro created a plan for Tom $t(title) {{actor}}')).toBeOnTheScreen();
    expect(screen.queryByText(/Lucía Fernández/)).toBeNull();
  });

  test('describes an event whose actor and patient no longer exist', async () => {
    const { owner, createEvent } = await createAuditedPractice();
    await createEvent({ actorId: 'former-member', patientId: 'deleted-patient' });
    await openSettings({ user: owner });

    await pressButton(/^Activity log/);

    expect(await screen.findByText('A colleague created a plan for a patient')).toBeOnTheScreen();
  });

  test('loads older events at the end of the list', async () => {
    const { owner, createEvent } = await createAuditedPractice();
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createEvent()));
    await openSettings({ user: owner });
    await pressButton(/^Activity log/);
    const getList = () => screen.getByLabelText('Activity log');
    await waitFor(() => expect(getList().props.data).toHaveLength(PAGE_SIZE));

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(PAGE_SIZE + 1));
  });
});
