import { randomUUID } from 'node:crypto';
import { buildMembershipId, DAY_MS, DEFAULT_PERMISSIONS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getEmulatorFirestore } from '../../dev/backend/getEmulatorFirestore';
import { createFakePushGateway } from '../../dev/functions/createFakePushGateway';
import { processMessage } from '../../functions/src/chat/processMessage';
import { notifyBooking } from '../../functions/src/notifications/notifyBooking';
import { notifyFormResponse } from '../../functions/src/notifications/notifyFormResponse';
import { auth } from '../support/admin';
import { createServerContext } from '../support/createApi';

const MEMBERS = {
  owner: { role: 'owner', permissions: DEFAULT_PERMISSIONS.owner },
  assistant: { role: 'assistant', permissions: DEFAULT_PERMISSIONS.assistant },
  associate: { role: 'associate', permissions: DEFAULT_PERMISSIONS.associate },
  otherAssociate: { role: 'associate', permissions: DEFAULT_PERMISSIONS.associate },
  accountant: { role: 'assistant', permissions: ['payments.view'] },
};
const practiceId = 'practice';
const patientId = 'patient';

let firestore, context;

// Triggers observe only the default database. In a database of its own, a test controls every delivery.
beforeEach(async () => {
  firestore = getEmulatorFirestore(auth.app, `test-${randomUUID()}`);
  context = createServerContext({ firestore, pushGateway: createFakePushGateway() });
  const batch = firestore.batch();
  for (const [userId, fields] of Object.entries(MEMBERS)) {
    batch.set(firestore.doc(`memberships/${buildMembershipId(practiceId, userId)}`), { practiceId, userId, ...fields });
  }
  batch.set(firestore.doc(`patients/${patientId}`), { practiceId, firstName: 'Lucía', assignedUserId: 'associate' });
  batch.set(firestore.doc('conversations/chat'), {
    practiceId,
    kind: 'direct',
    memberIds: [patientId],
    staffIds: ['owner', 'associate', 'accountant'],
  });
  await batch.commit();
});

afterEach(() => firestore.terminate());

// Each of these writes a document and returns a function that delivers its trigger.

async function writeBooking(fields = {}) {
  const start = Timestamp.fromMillis(Date.now() + DAY_MS);
  const booking = { providerUserId: 'associate', start, durationMin: 30, state: 'pending', source: 'patient_booking' };
  const { id } = await firestore.collection('appointments').add({ practiceId, patientId, ...booking, ...fields });
  return () => notifyBooking(context, id);
}

async function writeMessage({ senderId = patientId, text = 'Hello', ageMs = 0 } = {}) {
  const createdAt = Timestamp.fromMillis(Date.now() - ageMs);
  const { id } = await firestore.collection('conversations/chat/messages').add({ senderId, text, createdAt });
  return () => processMessage(context, 'chat', id);
}

async function writeFormResponse({ ageMs = 0, ...fields } = {}) {
  const submittedAt = Timestamp.fromMillis(Date.now() - ageMs);
  const { id } = await firestore
    .collection('formResponses')
    .add({ patientId, formTitle: 'Intake', submittedAt, ...fields });
  return () => notifyFormResponse(context, id);
}

async function writeAndDeliver(writeDocument, fields) {
  const deliverTrigger = await writeDocument(fields);
  await deliverTrigger();
}

async function listEvents(userId) {
  const events = await firestore.collection('notificationEvents').get();
  return events.docs
    .map((event) => ({ id: event.id, ...event.data() }))
    .filter((event) => !userId || event.userId === userId);
}

async function readConversation() {
  return (await firestore.doc('conversations/chat').get()).data();
}

describe.each([
  ['booking', writeBooking, ['assistant', 'associate', 'owner']],
  ['message', writeMessage, ['associate', 'owner']],
  ['form_completed', writeFormResponse, ['associate', 'owner']],
])('a %s notification', (kind, writeDocument, expectedUserIds) => {
  test('goes only to the members who may open its target', async () => {
    await writeAndDeliver(writeDocument);

    expect((await listEvents()).map((event) => event.userId).sort()).toEqual(expectedUserIds);
  });

  test('makes one event and one opaque push when delivered twice', async () => {
    const deliverTrigger = await writeDocument();

    await deliverTrigger();
    await deliverTrigger();

    const events = await listEvents('owner');
    expect(events).toMatchObject([{ id: expect.stringMatching(/^[0-9a-f]{64}$/), kind, practiceId, read: false }]);
    expect(context.pushGateway.listPushes('owner')).toEqual([{ kind, opaqueId: events[0].id }]);
  });
});

test.each([
  ['a staff booking', writeBooking, { source: 'staff' }],
  ['a synced calendar event', writeBooking, { source: 'calendar_sync' }],
  ['an imported booking that is already completed', writeBooking, { state: 'completed' }],
  ['a staff message', writeMessage, { senderId: 'owner' }],
  ['a form response with an invalid patient id', writeFormResponse, { patientId: 'a/b' }],
])('%s raises no event', async (_description, writeDocument, fields) => {
  await writeAndDeliver(writeDocument, fields);

  expect(await listEvents()).toEqual([]);
});

test('a malformed booking is logged and skipped', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await writeAndDeliver(writeBooking, { start: 'tomorrow' });

  expect(warnSpy).toHaveBeenCalledWith(expect.stringContaining('field "start" is invalid'));
  expect(await listEvents()).toEqual([]);
});

test('a toggle silences the push of its kind, and not the inbox', async () => {
  await firestore.doc('users/owner').set({ notificationSettings: { booking: false } });

  await writeAndDeliver(writeBooking);
  await writeAndDeliver(writeMessage);

  expect(await listEvents('owner')).toHaveLength(2);
  expect(context.pushGateway.listPushes('owner')).toMatchObject([{ kind: 'message' }]);
});

test('a retry sends only the push that failed', async () => {
  const deliverTrigger = await writeFormResponse();
  jest.spyOn(context.pushGateway, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));

  await expect(deliverTrigger()).rejects.toThrow('Gateway unavailable');
  await deliverTrigger();

  expect(['owner', 'associate'].map((userId) => context.pushGateway.listPushes(userId).length)).toEqual([1, 1]);
});

test('an imported old form response starts read and sends no push', async () => {
  await writeAndDeliver(writeFormResponse, { ageMs: 30 * DAY_MS });

  expect(await listEvents('owner')).toMatchObject([{ read: true }]);
  expect(context.pushGateway.listPushes('owner')).toEqual([]);
});

describe('processMessage', () => {
  test('counts and pushes a message once under concurrent deliveries', async () => {
    const deliverTrigger = await writeMessage();

    await Promise.all([deliverTrigger(), deliverTrigger()]);

    expect((await readConversation()).unreadCounts.owner).toBe(1);
    expect(context.pushGateway.listPushes('owner')).toHaveLength(1);
  });

  test('keeps the newest message as the last under out-of-order delivery', async () => {
    await writeAndDeliver(writeMessage, { text: 'Newer' });
    await writeAndDeliver(writeMessage, { text: 'Older', ageMs: DAY_MS });

    const conversation = await readConversation();
    expect(conversation).toMatchObject({ lastMessage: { text: 'Newer' }, unreadCounts: { owner: 2 } });
    expect(conversation.lastActivityAt.toMillis()).toBe(conversation.lastMessage.createdAt);
  });

  test("treats a reply as its sender's reading of the conversation", async () => {
    await writeAndDeliver(writeMessage, { ageMs: DAY_MS });
    await writeAndDeliver(writeMessage, { senderId: 'owner' });

    expect((await readConversation()).unreadCounts).toMatchObject({ owner: 0, associate: 2 });
    expect(await listEvents('owner')).toMatchObject([{ read: true }]);
  });

  test("marks a sender's events read on the retry of a failed attempt", async () => {
    await writeAndDeliver(writeMessage, { ageMs: DAY_MS });
    const deliverTrigger = await writeMessage({ senderId: 'owner' });
    jest.spyOn(firestore, 'batch').mockImplementationOnce(() => {
      throw new Error('Firestore unavailable');
    });

    await expect(deliverTrigger()).rejects.toThrow('Firestore unavailable');
    await deliverTrigger();

    expect(await listEvents('owner')).toMatchObject([{ read: true }]);
  });

  test('leaves the event of a message newer than the reply unread', async () => {
    await writeAndDeliver(writeMessage);
    await writeAndDeliver(writeMessage, { senderId: 'owner', ageMs: DAY_MS });

    expect(await listEvents('owner')).toMatchObject([{ read: false }]);
  });

  test('does not count an imported old message', async () => {
    await writeAndDeliver(writeMessage, { ageMs: 30 * DAY_MS });

    expect((await readConversation()).unreadCounts).toEqual({});
  });

  test('does not count a message for a member who has already answered it', async () => {
    await writeAndDeliver(writeMessage, { senderId: 'owner' });
    await writeAndDeliver(writeMessage, { ageMs: DAY_MS });

    expect((await readConversation()).unreadCounts).toMatchObject({ owner: 0, associate: 2 });
    expect(await listEvents('owner')).toEqual([]);
  });
});
