import { screen, waitFor } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { auth, firestore } from '../support/admin';
import { APPOINTMENT_NAME, expectFieldValue, NOTES_LABEL, startRecording } from '../support/consultations';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { fillField, findField, pressButton, selectOption, selectTab } from '../support/userActions';
import { flushSnapshots } from './support/flushSnapshots';
import {
  NOTE_TEXT,
  openFile,
  openUnsentItems,
  renderPrefetchedAgenda,
  returnFromEditorToAgenda,
  writeUnsentNote,
} from './support/offlineScreens';
import { readCacheJson, waitForCachedText, waitForEvictedText } from './support/storedData';

async function signIn({ email, password }) {
  await fillField('Password', password);
  await fillField('Email', email);
  await pressButton('Sign in');
}

function updatePermissions(member, permissions) {
  return firestore.doc(`memberships/${member.membershipId}`).update({ permissions });
}

async function joinSecondPractice(device, user) {
  const { practiceId, createMember } = await createSyncedPractice({ name: 'Hillview Sports Clinic' });
  await createMember('assistant', { user });
  await waitForCachedText(device, user, practiceId);
}

describe('ending the session', () => {
  test('sign-out leaves nothing of the user in storage or files', async () => {
    const { app, device, owner } = await renderPrefetchedAgenda();
    await writeUnsentNote(app);
    await startRecording(device, 5);
    await returnFromEditorToAgenda();
    await pressButton('Settings');
    await screen.findByText('2 items not sent yet');

    await pressButton('Sign out');
    await pressButton('Delete and sign out');

    await findField('Email');
    const storage = new EncryptedStorage(device, '');
    const keys = await storage.listNames('');
    const values = await Promise.all(keys.map((key) => storage.read(key)));
    expect(JSON.stringify([keys, values])).not.toContain(owner.id);
    expect([...device.files.entries.keys()]).toEqual([]);
  });

  test('expiry deletes the cache and keeps the outbox for that user only', async () => {
    const { app, device, owner, author, expectStored, readConsultation } = await renderPrefetchedAgenda('associate');
    await writeUnsentNote(app);
    await auth.updateUser(author.id, { disabled: true });
    device.lifecycle.setState('active');
    await screen.findByText(/^Your session has expired/);
    expect(await readCacheJson(device, author)).toBe('[]');
    app.setNetworkMode('connected');

    await signIn(owner);
    await openUnsentItems();
    await screen.findByText('Everything has been sent');
    await pressButton('Back');
    await pressButton('Sign out');
    await screen.findByText('Sign out of Sorrel?');
    await pressButton('Sign out');
    expect(await readConsultation()).toBeUndefined();

    await auth.updateUser(author.id, { disabled: false });
    await signIn(author);
    await expectStored({ notes: NOTE_TEXT, authorId: author.id });
  });
});

describe('memberships', () => {
  test('switching practice hides the first practice’s data and still sends its outbox', async () => {
    const { app, device, owner, expectStored } = await renderPrefetchedAgenda();
    await joinSecondPractice(device, owner);
    await writeUnsentNote(app);
    await returnFromEditorToAgenda();

    await pressButton('Settings');
    await pressButton('Switch practice');
    await selectOption(/Hillview Sports Clinic/);

    await screen.findByText('No appointments for this day');
    expect(screen.queryAllByText(/Lucía|Unsigned draft/, { hidden: true })).toHaveLength(0);
    app.setNetworkMode('connected');
    await expectStored({ notes: NOTE_TEXT });
  });

  test('gaining a permission or a second practice keeps an open form and its text', async () => {
    const { device, author } = await renderPrefetchedAgenda('associate');
    await openFile(APPOINTMENT_NAME);
    await pressButton('Edit allergies');
    await fillField('Allergies', 'Peanuts');

    await updatePermissions(author, FieldValue.arrayUnion('payments.view'));
    await joinSecondPractice(device, author);
    await pressButton('Save');

    expect(await screen.findByRole('tab', { name: 'Payments' })).toBeOnTheScreen();
    expect(await screen.findByText('Peanuts')).toBeOnTheScreen();
  });

  test('losing clinical.view removes the editor and the cached file, but not the outbox', async () => {
    const { app, device, author } = await renderPrefetchedAgenda('associate');
    await writeUnsentNote(app);

    await updatePermissions(author, ['schedule.view']);

    await screen.findByRole('heading', { name: 'Appointment' });
    await waitFor(() => expect(screen.queryAllByText(/Hypothyroidism/, { hidden: true }).length).toBe(0));
    await waitForEvictedText(device, author, 'Hypothyroidism');
    await pressButton('Back');
    await openUnsentItems();
    expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
  });

  test('losing the membership removes every screen and cached record, but not the outbox', async () => {
    const { app, device, author, createMember, expectStored } = await renderPrefetchedAgenda('associate');
    await writeUnsentNote(app);

    await firestore.doc(`memberships/${author.membershipId}`).delete();

    await screen.findByRole('heading', { name: 'No practice yet' });
    await waitForEvictedText(device, author, 'Lucía');
    await flushSnapshots(app.dependencies.backend);
    await createMember('associate', { user: author });
    app.setNetworkMode('connected');
    await expectStored({ notes: NOTE_TEXT });
  });

  test('losing one of two memberships opens the other practice', async () => {
    const { device, author } = await renderPrefetchedAgenda('associate');
    await joinSecondPractice(device, author);

    await firestore.doc(`memberships/${author.membershipId}`).delete();

    expect(await screen.findByText('Hillview Sports Clinic')).toBeOnTheScreen();
    await waitForEvictedText(device, author, 'Lucía');
  });
});

describe('reassignment', () => {
  test('evicts a patient whose file and list are not opened again', async () => {
    const { app, device, author, owner, createPatient } = await renderPrefetchedAgenda('associate');
    const patient = await createPatient({ firstName: 'Tom', lastName: 'Whitaker', assignedUserId: author.id });
    await selectTab('Patients');
    await pressButton('Tom Whitaker');
    await screen.findByText('Conditions');
    await app.stop();

    await firestore.doc(`patients/${patient.id}`).update({ assignedUserId: owner.id });
    await app.restart();

    await waitForEvictedText(device, author, 'Whitaker');
    expect(await readCacheJson(device, author)).toContain('Hypothyroidism');
  });

  test('keeps the author’s draft readable offline', async () => {
    const { app, device, author, owner, patientId, saveFields } = await renderPrefetchedAgenda('associate');
    await saveFields({ notes: NOTE_TEXT });
    await waitForCachedText(device, author, NOTE_TEXT);
    await openFile(APPOINTMENT_NAME);

    await firestore.doc(`patients/${patientId}`).update({ assignedUserId: owner.id });
    await waitForEvictedText(device, author, 'Hypothyroidism');
    app.setOnline(false);
    await app.restart();

    await pressButton(/Unsigned draft/);
    await expectFieldValue(NOTES_LABEL, NOTE_TEXT);
  });
});
