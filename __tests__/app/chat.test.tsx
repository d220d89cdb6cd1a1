import { MINUTE_MS } from '@sorrel/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { buildUnreadFields } from '../../functions/src/chat/buildUnreadFields';
import { LOCK_TIMEOUT_MINUTES } from '../../src/auth/lockTimeout';
import { PAGE_SIZE } from '../../src/hooks/usePagedQuery';
import { firestore, readDocument } from '../support/admin';
import { createLockableDevice, runInBackground, unlockApp } from '../support/appLock';
import { createTestMessage } from '../support/chatDocuments';
import {
  createChatPractice,
  createProcessedMessages,
  createSyncedConversation,
  findOwnMessage,
  openConversation,
  renderConversation,
  sendMessage,
} from '../support/chatScreens';
import { delayCacheNotifications } from '../support/delayCacheNotifications';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, selectTab } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function readUnreadCount(conversation, user) {
  return (await readDocument(`conversations/${conversation.id}`)).unreadCounts?.[user.id];
}

/** Resolves a round trip after the app has rendered `unreadCount`, so any request that it causes has started. */
async function setUnreadCount(conversation, user, unreadCount) {
  await firestore.doc(`conversations/${conversation.id}`).update(buildUnreadFields({ [user.id]: unreadCount }));
  await screen.findByLabelText(`Chats, unread: ${unreadCount}`, { includeHiddenElements: true });
  await waitUntil(async () => expect(await readUnreadCount(conversation, user)).toBe(unreadCount));
}

function joinRequestedUrls(fetchSpy) {
  return fetchSpy.mock.calls.map(([url]) => url).join();
}

/** A host element receives a new props object each time its row renders. */
function getRenderedProps(text) {
  return screen.getByText(text).props;
}

describe('unread counts', () => {
  afterEach(() => jest.restoreAllMocks());

  test('the row and the tab count a patient’s messages until the conversation is opened', async () => {
    const { owner, patient, conversation } = await createChatPractice();
    await createTestMessage(conversation, patient, { text: 'First' });
    await createTestMessage(conversation, patient, { text: 'Second' });
    await renderApp({ user: owner });

    await selectTab('Chats, unread: 2');
    await pressButton(/^Lucía Fernández, 2 unread messages, Second, /);
    await waitUntil(async () => expect(await readUnreadCount(conversation, owner)).toBe(0));
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Lucía Fernández, Second, /)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });

  test('the tab counts a conversation that is not in the first page of the list', async () => {
    const { owner, patient } = await createChatPractice();
    const oldFields = { lastActivityAt: Timestamp.fromMillis(0), ...buildUnreadFields({ [owner.id]: 3 }) };
    await createSyncedConversation([patient], [owner], oldFields);
    await Promise.all(Array.from({ length: PAGE_SIZE - 1 }, () => createSyncedConversation([patient], [owner])));

    await renderApp({ user: owner });

    expect(await screen.findByLabelText('Chats, unread: 3')).toBeOnTheScreen();
  });

  test('an open conversation is marked read only when the app returns to the foreground', async () => {
    const { owner, conversation } = await createChatPractice();
    const { device } = await renderConversation(owner);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    act(() => device.lifecycle.setState('background'));

    await setUnreadCount(conversation, owner, 1);
    expect(joinRequestedUrls(fetchSpy)).not.toContain('markConversationRead');
    act(() => device.lifecycle.setState('active'));

    await waitUntil(async () => expect(await readUnreadCount(conversation, owner)).toBe(0));
  });

  test('a conversation under the app lock is marked read only after unlocking', async () => {
    const { owner, conversation } = await createChatPractice();
    const clock = createFakeClock();
    const { device } = await renderApp({ user: owner, clock, device: createLockableDevice() });
    await openConversation();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    runInBackground({ device, clock }, LOCK_TIMEOUT_MINUTES * MINUTE_MS);

    await setUnreadCount(conversation, owner, 1);
    expect(joinRequestedUrls(fetchSpy)).not.toContain('markConversationRead');
    await unlockApp(device);

    await waitUntil(async () => expect(await readUnreadCount(conversation, owner)).toBe(0));
  });
});

describe('conversation', () => {
  test('names patients, colleagues and former members in a group', async () => {
    const { owner, patient, createMember } = await createChatPractice();
    const assistant = await createMember('assistant');
    const group = await createSyncedConversation([patient], [owner, assistant], { kind: 'group', title: 'Runners' });
    await createProcessedMessages(
      group,
      [patient.id, assistant.id, 'removed-patient'].map((senderId) => ({ senderId })),
    );

    await renderConversation(owner, 'Runners');

    for (const name of ['Lucía Fernández', 'Marco Silva', 'Former member']) {
      expect(await screen.findByText(name)).toBeOnTheScreen();
    }
  });

  test('names a colleague in a one-to-one', async () => {
    const { owner, conversation, createMember } = await createChatPractice();
    await createProcessedMessages(conversation, [{ senderId: (await createMember('assistant')).id }]);

    await renderConversation(owner);

    expect(await screen.findByText('Marco Silva')).toBeOnTheScreen();
  });

  test('separates days at midnight in the practice’s time zone', async () => {
    const { owner, conversation, toTimestamp } = await createChatPractice();
    const times = ['2027-02-01T23:30', '2027-02-02T00:30', '2027-02-02T09:00'];
    await createProcessedMessages(
      conversation,
      times.map((time) => ({ senderId: owner.id, text: time, createdAt: toTimestamp(time) })),
    );
    await renderApp({ user: owner, clock: createFakeClock(toTimestamp('2027-02-02T12:00').toMillis()) });

    await openConversation();

    const newestFirstTexts = screen.getAllByText(/^(Today|Yesterday|2027-.+)$/).map((text) => text.props.children);
    expect(newestFirstTexts).toEqual([
      '2027-02-02T09:00',
      'Today',
      '2027-02-02T00:30',
      'Yesterday',
      '2027-02-01T23:30',
    ]);
  });

  test('shows and copies markup, placeholders and line breaks as typed', async () => {
    const text = '<b>Oats</b> {{count}}\n$t(chat)';
    const app = await renderConversation((await createChatPractice()).owner);
    await sendMessage(text);

    fireEvent(await screen.findByText(text), 'longPress');
    await pressButton('Copy text');

    expect(app.device.clipboard.getText()).toBe(text);
  });

  test('hides the messages when the user is removed from the conversation', async () => {
    const { owner, conversation, createMember } = await createChatPractice();
    await createProcessedMessages(conversation, [{ senderId: owner.id, text: 'Hello' }]);
    await renderConversation(owner);
    await screen.findByText('Hello');

    await firestore
      .doc(`conversations/${conversation.id}`)
      .update({ staffIds: [(await createMember('assistant')).id] });

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
    expect(screen.queryByText('Hello')).toBeNull();
  });

  test('a keystroke or a new message renders no earlier row', async () => {
    const { owner, patient, conversation } = await createChatPractice();
    await createProcessedMessages(conversation, [{ senderId: owner.id, text: 'Earlier' }]);
    await renderConversation(owner);
    const initialProps = getRenderedProps('Earlier');

    await fillField('Message', 'H');
    await sendMessage('Hello');
    await findOwnMessage('Hello', 'Sent');
    await createTestMessage(conversation, patient, { text: 'Reply' });
    await screen.findByText('Reply');

    expect(getRenderedProps('Earlier')).toBe(initialProps);
  });

  test('a bubble stays mounted while its message moves from the outbox to the server', async () => {
    const app = await renderConversation((await createChatPractice()).owner);
    app.setOnline(false);
    await sendMessage('Hello');
    const bubble = await findOwnMessage('Hello', 'Waiting');
    delayCacheNotifications();

    app.setOnline(true);

    expect((await findOwnMessage('Hello', 'Sent')) === bubble).toBe(true);
  });

  test('loads the newest page first and older messages on scroll', async () => {
    const { owner, conversation } = await createChatPractice();
    await createProcessedMessages(
      conversation,
      Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
        senderId: owner.id,
        text: `Message ${index}`,
        createdAt: Timestamp.fromMillis(index),
      })),
    );
    await renderConversation(owner);
    const getList = () => screen.UNSAFE_getAllByProps({ inverted: true })[0];
    const listLoadedTexts = () => getList().props.data.map((row) => row.message.text);
    expect(listLoadedTexts()).not.toContain('Message 0');

    fireEvent(screen.getByText(`Message ${PAGE_SIZE}`), 'endReached');

    await waitUntil(() => expect(listLoadedTexts()).toHaveLength(PAGE_SIZE + 1));
    expect(listLoadedTexts().at(-1)).toBe('Message 0');
  });
});
