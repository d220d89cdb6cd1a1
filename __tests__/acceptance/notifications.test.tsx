import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway';
import { notifyBooking } from '../../functions/src/notifications/notifyBooking';
import { displayPush } from '../../src/push/displayPush';
import { auth, listDocuments, readDocument } from '../support/admin';
import { createTestConversation, createTestMessage } from '../support/chatDocuments';
import {
  createChatPractice,
  createSyncedConversation,
  openConversation,
  renderConversation,
} from '../support/chatScreens';
import { createServerContext } from '../support/createApi';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createTestEvent } from '../support/notificationDocuments';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

function waitForRegistration(device) {
  return waitUntil(() => expect(device.backgroundTasks.isScheduled()).toBe(true));
}

async function tapNotification(device, event) {
  await displayPush(device, { kind: event.kind, opaqueId: event.id });
  device.notifier.tapNotification(event.id);
}

async function sendMessagePush(user, conversation) {
  const event = await createTestEvent(user, 'conversation', conversation);
  await createServerContext().pushGateway.send(user.id, event.kind, event.id);
  return event;
}

test('check 4: a booking made while the app is closed pushes no name, and a tap opens it after sign-in', async () => {
  const { owner, createAppointment } = await createSyncedPractice();
  const device = createFakeDevice();
  const pushGateway = createFakePushGateway(device, owner.id);
  const register = jest.spyOn(pushGateway, 'register');
  const app = await renderApp({ user: owner, device, pushGateway });
  await waitFor(() => expect(register).toHaveBeenCalled());
  await app.stop();

  const booking = await createAppointment({ state: 'pending', source: 'patient_booking' });
  // The emulator's trigger also runs. A different signing key gives this invocation its own event and push.
  await notifyBooking(createServerContext({ pushGateway, getSigningKey: () => 'check-4' }), booking.id);

  const opaquePayload = { kind: 'booking', opaqueId: expect.stringMatching(/^[0-9a-f]{64}$/) };
  expect(pushGateway.listPushes(owner.id)).toEqual([opaquePayload]);
  expect(device.notifier.listDisplayed()).toMatchObject([{ title: 'New appointment request' }]);
  expect(JSON.stringify(device.notifier.listDisplayed())).not.toMatch(/Lucía|Fernández/);

  // Disabling the account expires the stored session.
  await auth.updateUser(owner.id, { disabled: true });
  pushGateway.simulateTap(pushGateway.listPushes(owner.id)[0].opaqueId);
  await app.restart();
  await fillField('Email', owner.email);
  await fillField('Password', owner.password);
  await auth.updateUser(owner.id, { disabled: false });
  await pressButton('Sign in');

  expect(await findHeading('Appointment')).toBeVisible();
  expect(await screen.findByText('Lucía Fernández')).toBeVisible();
});

describe('delivery', () => {
  test("a patient's message displays nothing of the patient's, and a tap opens the chat", async () => {
    const { owner, createPatient } = await createSyncedPractice();
    const patient = await createPatient();
    const conversation = await createTestConversation([patient], [owner]);
    const { device } = await renderApp({ user: owner });
    await waitForRegistration(device);

    const message = await createTestMessage(conversation, patient);
    await waitUntil(() => expect(device.notifier.listDisplayed()).toMatchObject([{ title: 'New message' }]));
    const [notification] = device.notifier.listDisplayed();
    device.notifier.tapNotification(notification.id);

    for (const privateText of [patient.firstName, patient.lastName, patient.id, conversation.id, message.text]) {
      expect(JSON.stringify(notification)).not.toContain(privateText);
    }
    expect(await screen.findByText(message.text)).toBeVisible();
  });

  test('displays no notification for the open conversation, and does for another', async () => {
    const { owner, patient, conversation } = await createChatPractice();
    const group = await createSyncedConversation([patient], [owner], { kind: 'group', title: 'Runners' });
    const { device } = await renderConversation(owner);
    await waitForRegistration(device);
    const [{ id: token }] = await listDocuments(`users/${owner.id}/devices`);

    await sendMessagePush(owner, conversation);
    const groupEvent = await sendMessagePush(owner, group);

    await waitUntil(async () =>
      expect(await listDocuments(`users/${owner.id}/devices/${token}/pushMessages`)).toEqual([]),
    );
    expect(device.notifier.listDisplayed()).toMatchObject([{ id: groupEvent.id }]);
  });

  test('removes a displayed notification when its conversation is read', async () => {
    const { owner, patient, conversation } = await createChatPractice();
    const { device } = await renderApp({ user: owner });
    await waitForRegistration(device);
    await createTestMessage(conversation, patient);
    await waitUntil(() => expect(device.notifier.listDisplayed()).toHaveLength(1));

    await openConversation();

    await waitUntil(() => expect(device.notifier.listDisplayed()).toEqual([]));
  });

  test('starts on reconnecting after an offline launch', async () => {
    const { owner } = await createSyncedPractice();
    const app = await renderApp({ user: owner });
    await waitForRegistration(app.device);
    app.setOnline(false);
    await app.restart();
    await findHeading('Agenda');
    await createServerContext().pushGateway.send(owner.id, 'message', 'event-1');

    app.setOnline(true);

    await waitUntil(() => expect(app.device.notifier.listDisplayed()).toHaveLength(1));
    expect(await listDocuments(`users/${owner.id}/devices`)).toHaveLength(1);
  });

  test('ends at sign-out, which deletes the device document', async () => {
    const { owner } = await createSyncedPractice();
    const { device } = await renderApp({ user: owner });
    await waitForRegistration(device);

    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Cancel' });
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });

    expect(await listDocuments(`users/${owner.id}/devices`)).toEqual([]);
    expect(device.backgroundTasks.isScheduled()).toBe(false);
  });
});

describe('a tapped notification', () => {
  test('switches to the practice of its event, opens the target once and marks the event read', async () => {
    const { owner } = await createSyncedPractice();
    const other = await createSyncedPractice({ name: 'Hillview Clinic' });
    await other.createMember('assistant', { user: owner });
    const event = await createTestEvent(owner, 'appointment', await other.createAppointment());
    const { device } = await renderApp({ user: owner });
    await pressButton(/Riverside Nutrition/);

    await tapNotification(device, event);
    await findHeading('Appointment');
    await pressButton('Back');

    expect(await findHeading('Agenda')).toBeVisible();
    expect(screen.getByText('Hillview Clinic')).toBeVisible();
    await waitUntil(async () =>
      expect(await readDocument(`notificationEvents/${event.id}`)).toMatchObject({ read: true }),
    );
  });

  test('says that a deleted target was removed', async () => {
    const { owner, practiceId } = await createSyncedPractice();
    const { device } = await renderApp({ user: owner });

    await tapNotification(device, await createTestEvent(owner, 'formResponse', { id: 'deleted', practiceId }));

    expect(await screen.findByText(/This was removed/)).toBeVisible();
  });

  test("says that another user's event is for another account", async () => {
    const { owner, createAppointment } = await createSyncedPractice();
    const { device } = await renderApp({ user: owner });

    await tapNotification(
      device,
      await createTestEvent({ id: 'other-user' }, 'appointment', await createAppointment()),
    );

    expect(await screen.findByText(/is for another account/)).toBeVisible();
  });

  test('uses the cached event in an offline cold start', async () => {
    const { owner, createAppointment } = await createSyncedPractice();
    const event = await createTestEvent(owner, 'appointment', await createAppointment());
    const app = await renderApp({ user: owner });
    await screen.findByRole('button', { name: 'Notifications, unread: 1' });
    await waitForRegistration(app.device);
    app.setOnline(false);
    await app.stop();

    await tapNotification(app.device, event);
    await app.restart();

    expect(await findHeading('Appointment')).toBeVisible();
  });

  test('says that it needs a connection when its event is not cached', async () => {
    const { owner } = await createSyncedPractice();
    const app = await renderApp({ user: owner });
    await findHeading('Agenda');
    app.setOnline(false);

    await tapNotification(app.device, { id: 'uncached', kind: 'booking' });

    expect(await screen.findByText(/Opening this notification needs a connection/)).toBeVisible();
  });
});
