import { screen } from '@testing-library/react-native';
import { listDocuments, readDocument } from '../support/admin';
import {
  createChatPractice,
  createProcessedMessages,
  createSyncedConversation,
  findOwnMessage,
  renderConversation,
  sendMessage,
} from '../support/chatScreens';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { renderApp } from '../support/renderApp';
import { fillField, findField, pressButton, pressControl, selectTab } from '../support/userActions';

const PATIENT_NAMES = ['Amara Okafor', 'João Simões', 'Tom Whitaker'];

async function createPracticeWithPatients() {
  const practice = await createSyncedPractice();
  const patients = await Promise.all(
    PATIENT_NAMES.map((name) => name.split(' ')).map(([firstName, lastName]) =>
      practice.createPatient({ firstName, lastName }),
    ),
  );
  return { ...practice, patients };
}

async function renderNewConversation(user) {
  const app = await renderApp({ user });
  await selectTab('Chats');
  await pressButton('New conversation');
  return app;
}

async function addPatients(names) {
  await pressButton('Add patients');
  for (const name of names) await pressControl('checkbox', name);
  await pressButton(new RegExp(`^Add ${names.length} patient`));
}

test('check 10: a group created with 3 patients and a message appears in the list with 3 members', async () => {
  const { owner } = await createPracticeWithPatients();
  await renderApp({ user: owner });
  await selectTab('Chats');
  await screen.findByText('No conversations yet');

  await pressButton('New conversation');
  await pressButton('New group');
  await screen.findByText('The patients in this group will see each other’s messages.');
  await fillField('Group title', 'Runners');
  await addPatients(PATIENT_NAMES);
  await pressButton('Create group');
  await sendMessage('Welcome');
  await findOwnMessage('Welcome', 'Sent');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Runners, 3 members, You: Welcome, / })).toBeOnTheScreen();
  expect(screen.getByText('3 members')).toBeOnTheScreen();
});

describe('new conversation', () => {
  test('requires a title and a patient for a group', async () => {
    await renderNewConversation((await createSyncedPractice()).owner);
    await pressButton('New group');

    await pressButton('Create group');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(screen.getByText('A group needs at least one patient.')).toBeOnTheScreen();
  });

  test('creates one group with the edited values when creation is repeated after a lost response', async () => {
    const { owner, practiceId, patients } = await createPracticeWithPatients();
    const app = await renderNewConversation(owner);
    await pressButton('New group');
    await fillField('Group title', 'Runners');
    await addPatients(['Amara Okafor', 'Tom Whitaker']);
    app.proxy.setMode('losingResponses', ['functions']);
    await pressButton('Create group');
    await screen.findByText(/Check your connection and try again/);
    app.proxy.setMode('connected');

    await fillField('Group title', 'Walkers');
    await pressButton('Remove Tom Whitaker');
    await pressButton('Create group');
    await screen.findByRole('heading', { name: 'Walkers' });

    expect(await listDocuments('conversations', { practiceId })).toMatchObject([
      { title: 'Walkers', memberIds: [patients[0].id] },
    ]);
  });

  test('reopens the one-to-one that a colleague has with the patient', async () => {
    const { createMember, owner, practiceId, conversation } = await createChatPractice();
    await createProcessedMessages(conversation, [{ senderId: owner.id, text: 'See you on Monday' }]);
    await renderNewConversation(await createMember('assistant'));

    await pressButton('Lucía Fernández');

    expect(await screen.findByText('See you on Monday')).toBeOnTheScreen();
    expect(await listDocuments('conversations', { practiceId })).toHaveLength(1);
  });

  test('reopens a cached one-to-one from the patient file while offline', async () => {
    const app = await renderApp({ user: (await createChatPractice()).owner });
    await selectTab('Chats');
    await screen.findByText('Lucía Fernández');
    await selectTab('Patients');
    await pressButton('Lucía Fernández');
    await screen.findByRole('button', { name: 'Chat' });
    app.setOnline(false);

    await pressButton('Chat');

    expect(await findField('Message')).toBeOnTheScreen();
  });
});

describe('group details', () => {
  /** The group has Amara and João. */
  async function renderGroupDetails() {
    const { owner, patients } = await createPracticeWithPatients();
    const group = await createSyncedConversation(patients.slice(0, 2), [owner]);
    await renderConversation(owner, 'Runners');
    await pressButton('Group details');
    return { patients, readGroup: () => readDocument(`conversations/${group.id}`) };
  }

  test('renames the group and shows the title as typed', async () => {
    const title = '<b>Walkers</b> {{count}} $t(chat)';
    await renderGroupDetails();

    await pressButton('Rename group');
    await fillField('Group title', ` ${title} `);
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('adds a patient only after warning that earlier messages become visible', async () => {
    const { readGroup } = await renderGroupDetails();

    await addPatients(['Tom Whitaker']);
    await screen.findByText('Earlier messages become visible');
    expect((await readGroup()).memberIds).toHaveLength(2);
    await pressButton('Add to group');

    expect(await screen.findByRole('button', { name: 'Remove Tom Whitaker' })).toBeOnTheScreen();
  });

  test('removes a patient after confirmation', async () => {
    const { patients, readGroup } = await renderGroupDetails();

    await pressButton('Remove João Simões');
    await pressButton('Remove from group');
    await screen.findByRole('heading', { name: '1 member' });

    expect((await readGroup()).memberIds).toEqual([patients[0].id]);
  });
});
