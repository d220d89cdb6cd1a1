import { LIMITS } from '@sorrel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildUploadName } from '../../src/constants/localFileNames';
import { USER_STORAGE_NAMES } from '../../src/constants/storageNames';
import { firestore, listDocuments } from '../support/admin';
import {
  createChatPractice,
  createSyncedConversation,
  findOwnMessage,
  listStoredMessages,
  openConversation,
  renderConversation,
  sendMessage,
} from '../support/chatScreens';
import { createPdfBytes, PNG_BYTES } from '../support/mediaFiles';
import { fillField, findField, pressButton } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function renderEmptyConversation() {
  const practice = await createChatPractice();
  return { ...practice, app: await renderConversation(practice.owner) };
}

function waitForEmptyOutbox(app) {
  return waitUntil(() =>
    expect([...app.device.storage.entries.keys()].join()).not.toContain(USER_STORAGE_NAMES.outboxItem),
  );
}

async function pickFile(app, originalName, bytes) {
  app.device.filePicker.setNextFile({ originalName, bytes, mimeType: 'application/octet-stream' });
  await pressButton('Attach a photo or file');
  await pressButton('Choose a file');
  await screen.findByRole('heading', { name: 'Send to Lucía Fernández' });
}

async function attachFile(app, originalName, bytes) {
  await pickFile(app, originalName, bytes);
  await pressButton('Send');
}

describe('sending text', () => {
  test('messages written offline persist across a restart and arrive once and in order', async () => {
    const { app, conversation } = await renderEmptyConversation();
    app.setOnline(false);
    for (const text of ['First', 'Second', 'Third']) await sendMessage(text);

    await app.restart();
    await openConversation();
    await findOwnMessage('Third', 'Waiting');
    app.setOnline(true);
    await findOwnMessage('Third', 'Sent');

    expect((await listStoredMessages(conversation)).map(({ text }) => text)).toEqual(['First', 'Second', 'Third']);
    expect(screen.getAllByLabelText(/^You: /)).toHaveLength(3);
  });

  test('a message whose response was lost is stored once and leaves the outbox without a refusal', async () => {
    const { app, conversation } = await renderEmptyConversation();
    app.proxy.setMode('losingResponses', ['firestore']);
    await sendMessage('Hello');
    await waitUntil(async () => expect(await listStoredMessages(conversation)).toHaveLength(1));

    app.proxy.setMode('connected');
    await waitForEmptyOutbox(app);

    expect(await findOwnMessage('Hello', 'Sent')).toBeOnTheScreen();
    expect(await listStoredMessages(conversation)).toHaveLength(1);
  });

  test('a message sent while its conversation was closed is readable offline', async () => {
    const { app } = await renderEmptyConversation();
    app.setOnline(false);
    await sendMessage('Hello');
    await app.restart();
    app.setOnline(true);
    await waitForEmptyOutbox(app);

    app.setOnline(false);
    await openConversation();

    expect(await findOwnMessage('Hello', 'Sent')).toBeOnTheScreen();
  });

  test('a double tap on Send enqueues one message', async () => {
    const { conversation } = await renderEmptyConversation();
    await fillField('Message', 'First');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await findOwnMessage('First', 'Sent');
    await sendMessage('Second');
    await findOwnMessage('Second', 'Sent');

    expect(await listStoredMessages(conversation)).toHaveLength(2);
  });

  test('a refused message stays in the conversation until Retry sends it', async () => {
    const { app, conversation, owner } = await renderEmptyConversation();
    const { id, ...conversationFields } = conversation;
    app.setOnline(false);
    await sendMessage('Hello');
    await firestore.doc(`conversations/${id}`).delete();
    app.setOnline(true);
    await screen.findByText('1 item needs your attention.');
    await firestore.doc(`conversations/${id}`).set(conversationFields);
    await app.restart();
    await openConversation();
    await findOwnMessage('Hello', 'Not sent');

    await pressButton('Retry');
    await findOwnMessage('Hello', 'Sent');

    expect(await listStoredMessages(conversation)).toMatchObject([{ text: 'Hello', senderId: owner.id }]);
  });
});

describe('composer', () => {
  test('names the limit and keeps a text that is too long', async () => {
    const text = 'a'.repeat(LIMITS.messageLength + 1);
    await renderEmptyConversation();

    await fillField('Message', text);

    expect(await screen.findByText(/up to 5,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(await findField('Message')).toHaveDisplayValue(text);
  });

  test('keeps the text when the disk is full', async () => {
    const { app } = await renderEmptyConversation();
    app.device.storage.setFull(true);

    await fillField('Message', 'Hello');
    await pressButton('Send');

    expect(await screen.findByText(/Free up some storage and try again/)).toBeOnTheScreen();
    expect(await findField('Message')).toHaveDisplayValue('Hello');
  });

  test('keeps unsent text per conversation across a restart', async () => {
    const { app, owner, createPatient } = await renderEmptyConversation();
    await createSyncedConversation([await createPatient({ firstName: 'Tom', lastName: 'Whitaker' })], [owner]);
    await fillField('Message', 'Half a sentence');
    await pressButton('Back');

    await openConversation('Tom Whitaker');
    expect(await findField('Message')).toHaveDisplayValue('');
    await app.restart();
    await openConversation();

    expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  test('uploads a PDF with progress and opens it in the viewer', async () => {
    const { app, conversation } = await renderEmptyConversation();
    app.proxy.setRoundTripDelay(200);

    await attachFile(app, 'Menu.pdf', createPdfBytes());
    await screen.findByRole('progressbar', { name: 'Uploading' });
    app.proxy.setRoundTripDelay(0);
    fireEvent.press(await findOwnMessage('Menu.pdf', 'Sent'));

    expect(await screen.findByLabelText('Menu.pdf')).toBeOnTheScreen();
    expect(await listStoredMessages(conversation)).toMatchObject([{ kind: 'file', fileName: 'Menu.pdf' }]);
  });

  test('sends a PNG as an image whatever the extension and length of its name', async () => {
    const { app, conversation } = await renderEmptyConversation();

    await attachFile(app, `${'a'.repeat(240)}.pdf`, PNG_BYTES);
    await findOwnMessage('Photo', 'Sent');

    expect(await listStoredMessages(conversation)).toMatchObject([{ kind: 'image' }]);
  });

  test('closing the preview sends nothing and removes the picked copy', async () => {
    const { app } = await renderEmptyConversation();
    await pickFile(app, 'Lunch.png', PNG_BYTES);

    await pressButton('Close');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    expect(app.device.files.entries.size).toBe(0);
  });

  test('a message whose upload expired while it was in the outbox uploads its file again', async () => {
    const { app, conversation, owner } = await renderEmptyConversation();
    const listMedia = () => listDocuments('media', { parentId: conversation.id });
    app.proxy.setMode('cut', ['firestore']);
    await attachFile(app, 'Menu.pdf', createPdfBytes());
    await waitUntil(async () => expect(await listMedia()).toMatchObject([{ state: 'complete' }]));
    const [{ id: key }] = await listMedia();
    await app.stop();
    await waitUntil(async () => {
      // Repeated, because a request that was in flight when the app stopped can renew the lease.
      await firestore.doc(`uploadLeases/${key}`).delete();
      expect(await listDocuments(`media/${key}/chunks`)).toHaveLength(0);
    });

    await app.restart();
    await waitForEmptyOutbox(app);

    expect(await listStoredMessages(conversation)).toMatchObject([{ fileKey: key }]);
    expect(await owner.api.getMediaUrl({ key })).toMatchObject({ contentType: 'application/pdf' });
    expect(await listDocuments(`media/${key}/chunks`)).toHaveLength(1);
  });

  test('discarding an uploaded attachment removes the media and the local file', async () => {
    const { app, conversation, owner } = await renderEmptyConversation();
    const listMedia = () => listDocuments('media', { parentId: conversation.id });
    app.proxy.setMode('cut', ['firestore']);
    await attachFile(app, 'Menu.pdf', createPdfBytes());
    await waitUntil(async () => expect(await listMedia()).toMatchObject([{ state: 'complete' }]));
    const [media] = await listMedia();

    fireEvent(await findOwnMessage('Menu.pdf', 'Sending'), 'longPress');
    await pressButton('Discard');
    await screen.findByText('Discard this message?');
    await pressButton('Discard');

    await waitUntil(async () => expect(await listMedia()).toEqual([]));
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    expect(await app.device.files.exists(buildUploadName(owner.id, media.id))).toBe(false);
  });
});
