import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { buildUserPrefix, USER_STORAGE_NAMES } from '../../src/constants/storageNames';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { formatAnswerKey, parseAnswers } from '../../src/screens/FormResponseScreen/parseAnswers';
import { createDocument, firestore, listDocuments } from '../support/admin';
import { createTestConversation } from '../support/chatDocuments';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { buildTestEvent, createTestEvent } from '../support/notificationDocuments';
import { renderApp } from '../support/renderApp';
import { pressButton, selectTab } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

describe('the inbox', () => {
  test('loads the names and marks the unread events, with notification permission denied', async () => {
    const { owner, createPatient, createAppointment } = await createSyncedPractice();
    const patient = await createPatient({ firstName: 'Tom', lastName: 'Whitaker' });
    const conversation = await createTestConversation([patient], [owner], {
      memberNames: { [patient.id]: 'Tom Whitaker' },
    });
    await createTestEvent(owner, 'conversation', conversation, { read: true });
    await createTestEvent(owner, 'appointment', await createAppointment());
    const device = createFakeDevice();
    device.permissions.setStatus('notifications', 'denied');
    await renderApp({ user: owner, device });

    await pressButton('Notifications, unread: 1');

    expect(
      within(await screen.findByRole('button', { name: /Lucía Fernández/ })).getByLabelText('Unread'),
    ).toBeVisible();
    expect(within(await screen.findByRole('button', { name: /Tom Whitaker/ })).queryByLabelText('Unread')).toBeNull();
  });

  test('requests permission only from its prompt, and links to the settings after a denial', async () => {
    const { owner } = await createSyncedPractice();
    const { device } = await renderApp({ user: owner });
    device.permissions.setAnswer('notifications', 'denied');

    await pressButton('Notifications');
    await pressButton('Turn on alerts');
    await pressButton('Open device settings');

    expect(device.permissions.requestedPermissions).toEqual(['notifications']);
    expect(device.permissions.getOpenSettingsCount()).toBe(1);
  });

  test('marks all events read, including those beyond the loaded page', async () => {
    const { owner, createAppointment } = await createSyncedPractice();
    const event = buildTestEvent(owner, 'appointment', await createAppointment());
    const batch = firestore.batch();
    for (let index = 0; index < 230; index += 1) batch.set(firestore.collection('notificationEvents').doc(), event);
    await batch.commit();
    await renderApp({ user: owner });

    fireEvent.press(await screen.findByText('99+'));
    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByText('Mark all as read')).toBeNull());
    expect(await listDocuments('notificationEvents', { userId: owner.id, read: false })).toEqual([]);
  });

  test('lists the unread events offline, and says that marking them read needs a connection', async () => {
    const { owner, createAppointment } = await createSyncedPractice();
    await createTestEvent(owner, 'appointment', await createAppointment());
    const app = await renderApp({ user: owner });
    const bell = await screen.findByRole('button', { name: 'Notifications, unread: 1' });

    app.setOnline(false);
    fireEvent.press(bell);
    await pressButton('Mark all as read');

    expect(await screen.findByText(/This needs a connection/)).toBeVisible();
    expect(await screen.findByLabelText('Unread')).toBeVisible();
  });

  test("names the practice of another practice's event and caches its target under that practice", async () => {
    const { owner } = await createSyncedPractice();
    const other = await createSyncedPractice({ name: 'Hillview Clinic', timezone: 'America/Chicago' });
    await other.createMember('assistant', { user: owner });
    await createTestEvent(owner, 'appointment', await other.createAppointment({ start: '2027-03-01T10:00' }));
    const { device } = await renderApp({ user: owner });
    const storage = new EncryptedStorage(device, buildUserPrefix(owner.id));

    await pressButton(/Riverside Nutrition/);
    await pressButton(/^Notifications/);

    expect(await screen.findByRole('button', { name: /Lucía Fernández/ })).toHaveTextContent(/10:00.*Hillview Clinic/);
    await waitUntil(async () => {
      const { entries } = await storage.read(USER_STORAGE_NAMES.cacheIndex);
      const scopes = entries.filter(({ key }) => key.name === 'appointment').map(({ key }) => key.accessScope);
      expect(scopes).toEqual([expect.stringContaining(other.practiceId)]);
    });
  });

  test('neither names nor opens a target whose permission the user has lost', async () => {
    const { createMember, createAppointment } = await createSyncedPractice();
    const assistant = await createMember('assistant', { permissions: ['chat'] });
    await createTestEvent(assistant, 'appointment', await createAppointment());
    await renderApp({ user: assistant });

    await pressButton(/^Notifications/);
    await pressButton(/No longer available/);

    expect(await screen.findByText(/You no longer have access/)).toBeVisible();
    expect(screen.queryByText(/Lucía/)).toBeNull();
  });
});

describe('a form response', () => {
  async function renderAppWithResponse(answers) {
    const { owner, createPatient } = await createSyncedPractice();
    const patientId = (await createPatient()).id;
    await createDocument('formResponses', { patientId, formTitle: 'Intake', answers, submittedAt: Timestamp.now() });
    return renderApp({ user: owner });
  }

  test("opens from the inbox with the patient's name and every kind of answer", async () => {
    await renderAppWithResponse({
      mainGoal: '<b>{{count}}</b>',
      water_litres: 1.25,
      'Do you smoke?': false,
      dislikes: ['Liver', 'Olives'],
      meals: [{ food: 'Toast', atHome: true }],
      previousDiets: null,
      lastCheckup: Timestamp.fromDate(new Date('2026-03-01T23:30:00Z')),
    });

    await pressButton('Notifications, unread: 1');
    await pressButton(/Intake/);

    expect(await screen.findByRole('button', { name: /Open file/ })).toHaveTextContent(/Lucía Fernández/);
    const labels = ['Main goal', 'Water litres', 'Do you smoke?', 'At home'];
    const answers = ['<b>{{count}}</b>', '1.25', 'No', 'Olives', 'Toast', 'Yes', 'Not answered', /2 Mar 2026, 00:30/];
    for (const text of [...labels, ...answers]) expect(screen.getByText(text)).toBeVisible();
  });

  test("opens offline from the file's Forms segment", async () => {
    const app = await renderAppWithResponse([{ question: 'Hours of sleep', answer: 6.5 }]);
    await selectTab('Patients');
    await pressButton(/Lucía Fernández/);
    await selectTab('Forms');
    const row = await screen.findByRole('button', { name: /Intake/ });

    app.setOnline(false);
    fireEvent.press(row);

    expect(await screen.findByText('Hours of sleep')).toBeVisible();
    expect(screen.getByText('6.5')).toBeVisible();
  });

  test.each([
    ['hours_of_sleep', 'Hours of sleep'],
    ['currentBMI', 'Current BMI'],
    ['vitaminB12Level', 'Vitamin B12 level'],
    ['últimaRefeição', 'Última refeição'],
    ['HbA1c', 'HbA1c'],
    ['eGFR', 'eGFR'],
    ['Do you use MyFitnessPal?', 'Do you use MyFitnessPal?'],
  ])('labels the key %s as "%s"', (key, expectedLabel) => {
    expect(formatAnswerKey(key)).toBe(expectedLabel);
  });

  test.each([
    ['zero', 0, { type: 'number', value: 0 }],
    ['whitespace', ' \n', { type: 'blank' }],
    ['an empty list', [], { type: 'blank' }],
    [
      'a cached timestamp',
      { type: 'firestore/timestamp/1.0', seconds: 60, nanoseconds: 0 },
      { type: 'instant', value: 60_000 },
    ],
    ['a time with an offset', '1970-01-01T01:01:00+01:00', { type: 'instant', value: 60_000 }],
    ['a time with no offset', '2027-03-01T08:30', { type: 'date', value: '2027-03-01', time: '08:30' }],
    ['a date that does not exist', '2027-02-30', { type: 'text', value: '2027-02-30' }],
    ['an unanswered question', { id: 'q1', question: 'Age' }, { label: 'Age', answer: { type: 'blank' } }],
    [
      'a question with an extra field',
      { label: 'Weight', value: 70, unit: 'kg' },
      { label: 'Weight', answer: { items: [{ value: 70 }, { label: 'Unit', answer: { value: 'kg' } }] } },
    ],
  ])('parses %s', (_description, value, expectedAnswer) => {
    expect(parseAnswers([value])).toMatchObject([expectedAnswer]);
  });

  test('lists answers stored as JSON text in the numeric order of their keys', () => {
    expect(parseAnswers('{"q10": 1, "q2": 2}').map(({ label }) => label)).toEqual(['Q2', 'Q10']);
  });
});
