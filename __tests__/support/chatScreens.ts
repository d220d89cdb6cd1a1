import { getPatientName } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore, listDocuments } from './admin';
import { createTestConversation } from './chatDocuments';
import { createSyncedPractice } from './createSyncedPractice';
import { renderApp } from './renderApp';
import { fillField, findField, pressButton, selectTab } from './userActions';

/** Like `createTestConversation`, with the derived fields that the list needs. */
export function createSyncedConversation(patients, staff, fields = {}) {
  return createTestConversation(patients, staff, {
    memberNames: Object.fromEntries(patients.map((patient) => [patient.id, getPatientName(patient)])),
    lastActivityAt: Timestamp.now(),
    ...fields,
  });
}

/**
 * Writes `messages` in one commit, marked as processed, so that their triggers change neither the conversation nor its
 * unread counts. Each needs a `senderId`.
 */
export async function createProcessedMessages(conversation, messages) {
  const reference = firestore.doc(`conversations/${conversation.id}`);
  const batch = firestore.batch();
  for (const fields of messages) {
    const message = reference.collection('messages').doc();
    batch.set(message, { kind: 'text', text: 'Hello', createdAt: Timestamp.now(), ...fields });
    batch.set(reference.collection('processedMessages').doc(message.id), {});
  }
  await batch.commit();
}

/** Creates a practice whose owner has an empty one-to-one with Lucía Fernández. */
export async function createChatPractice() {
  const practice = await createSyncedPractice();
  const patient = await practice.createPatient();
  return { ...practice, patient, conversation: await createSyncedConversation([patient], [practice.owner]) };
}

/** Opens the conversation `title` from the Chats tab and waits until it stops loading. */
export async function openConversation(title = 'Lucía Fernández') {
  await selectTab(/^Chats/);
  await pressButton(new RegExp(`^${title}, `));
  await findField('Message');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

export async function renderConversation(user, title?) {
  const app = await renderApp({ user });
  await openConversation(title);
  return app;
}

export async function sendMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Send', disabled: true });
}

/** Waits for the user's own bubble with `summary` and `status`. */
export function findOwnMessage(summary, status) {
  return screen.findByLabelText(new RegExp(`^You: ${summary}, .+, ${status}$`));
}

/** Oldest first. */
export async function listStoredMessages(conversation) {
  const messages = await listDocuments(`conversations/${conversation.id}/messages`);
  return messages.sort((first, second) => first.createdAt - second.createdAt);
}
