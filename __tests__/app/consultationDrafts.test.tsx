import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, firestore, listDocuments } from '../support/admin';
import {
  APPOINTMENT_NAME,
  createVisit,
  expectFieldValue,
  NOTES_LABEL,
  openConsultationsSegment,
  openNewConsultation,
  selectMenuOption,
  signOff,
  startConsultation,
  startRecording,
} from '../support/consultations';
import { createDraftFixture } from '../support/drafts';
import { fillField, findField, pressButton } from '../support/userActions';

const DRAFT_BANNER_NAME = 'Unsigned draft, 1';

describe('drafts', () => {
  test('a restart while offline keeps the text and the clip, and reconnecting sends both', async () => {
    const { app, device, expectStored } = await openNewConsultation();
    app.setOnline(false);
    await fillField(NOTES_LABEL, 'Typed before the app was killed.');
    await screen.findByText('Lucía Fernández · Saved on this phone 10:00');
    await startRecording(device, 12);
    await pressButton('Stop');
    await screen.findByText('Queued');

    await app.restart();
    await pressButton(DRAFT_BANNER_NAME);

    await expectFieldValue(NOTES_LABEL, 'Typed before the app was killed.');
    await screen.findByText('Audio clip · 0:12');
    app.setOnline(true);
    await expectStored({ notes: 'Typed before the app was killed.', audioKeys: [expect.any(String)] });
  });

  test('text that was sent reopens offline, even if no listener delivered it, and continues without a conflict', async () => {
    const { app, device, expectStored } = await openNewConsultation();
    app.proxy.setMode('cut', ['firestore']);
    await fillField(NOTES_LABEL, 'Sent.');
    device.lifecycle.setState('background');
    device.lifecycle.setState('active');
    await screen.findByText(/Saved to your account/);
    app.setOnline(false);

    await app.restart();
    await startConsultation();
    await expectFieldValue(NOTES_LABEL, 'Sent.');
    await fillField(NOTES_LABEL, 'Sent. Continued.');
    await pressButton('Back');
    app.setOnline(true);

    await expectStored({ notes: 'Sent. Continued.', revision: 2 });
  });

  test('two phones that edit one draft lose neither text', async () => {
    const { launchApp, saveFields, expectStored } = await createVisit();
    const app = await launchApp();
    await screen.findByRole('button', { name: APPOINTMENT_NAME });
    app.setOnline(false);
    await saveFields({ notes: 'From the other phone.', weightKg: '70' });
    await startConsultation();
    await fillField(NOTES_LABEL, 'From this phone.');
    await screen.findByText(/Saved on this phone/);

    app.setOnline(true);
    await pressButton('Keep both');

    await expectFieldValue(NOTES_LABEL, 'From the other phone.\n\nFrom this phone.');
    await expectStored({ notes: 'From the other phone.\n\nFrom this phone.', measurementInputs: { weightKg: '70' } });
  });

  test('text typed after the record was signed elsewhere becomes an addendum', async () => {
    const { app, saveFields, signRevision, expectStored } = await openNewConsultation();
    app.setOnline(false);
    await saveFields({ notes: 'Signed text.' });
    await signRevision(1);
    await fillField('Assessment', 'Late assessment.');

    app.setOnline(true);
    await pressButton('Use as addendum');
    await pressButton('Save addendum');

    await expectStored({
      notes: expect.stringMatching(/^Signed text\.\n\nAddendum.*\nAssessment: Late assessment\.$/),
    });
    await waitFor(() => expect(screen.queryByText('Not in the signed record')).not.toBeOnTheScreen());
  });

  test('the author signs a draft after the patient is reassigned', async () => {
    const { launchApp, saveFields, expectStored, patientId, owner } = await createVisit('associate');
    await saveFields({ notes: 'Started.' });
    await firestore.doc(`patients/${patientId}`).update({ assignedUserId: owner.id });
    await launchApp();
    await pressButton(DRAFT_BANNER_NAME);
    await expectFieldValue(NOTES_LABEL, 'Started.');

    await fillField(NOTES_LABEL, 'Started. Finished.');
    await signOff();

    await screen.findByText('Signed off');
    await expectStored({ state: 'signed', notes: 'Started. Finished.' });
  });

  test('over-limit text is reported at once and survives a restart', async () => {
    const { app } = await openNewConsultation();
    const longText = 'a'.repeat(50_001);

    await fillField(NOTES_LABEL, longText);
    await screen.findByText('Use 50,000 characters or fewer.');
    await screen.findByText(/Saved on this phone/);
    await app.restart();
    await pressButton(DRAFT_BANNER_NAME);

    await screen.findByText('Saved only on this phone');
    await expectFieldValue(NOTES_LABEL, longText);
  });

  test('a full disk while offline is reported, guards against leaving, and can be retried', async () => {
    const { app, device } = await openNewConsultation();
    app.setOnline(false);
    device.storage.setFull(true);

    await fillField(NOTES_LABEL, 'Only in memory.');
    await screen.findByText('Lucía Fernández · Not saved');
    await pressButton('Back');
    await pressButton('Keep editing');
    device.storage.setFull(false);
    await pressButton(/^Not saved, Couldn’t save on this phone/);

    await screen.findByText(/Saved on this phone/);
    await expectFieldValue(NOTES_LABEL, 'Only in memory.');
  });

  test('the file lists a draft that is only on this phone', async () => {
    const app = await (await createVisit()).launchApp();
    await openConsultationsSegment();
    await screen.findByText('No consultations yet');
    app.setOnline(false);

    await pressButton('New consultation');
    await fillField('Reason for the visit', 'Phone call');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Phone call, Draft on this phone/ })).toBeOnTheScreen();
  });

  test('a keystroke and its save render no other input', async () => {
    const { launchApp, saveFields } = await createVisit();
    await saveFields({ reason: 'Review' });
    await launchApp();
    await startConsultation();
    await screen.findByText('No allergies recorded');
    await expectFieldValue('Reason for the visit', 'Review');
    const otherFields = await Promise.all(['Reason for the visit', 'Weight', 'Assessment'].map(findField));
    // `TextField` creates this handler in each render.
    const listFocusHandlers = () => otherFields.map((field) => field.props.onFocus);
    const initialHandlers = listFocusHandlers();

    await fillField(NOTES_LABEL, 'S');
    await screen.findByText(/Saved on this phone/);

    expect(listFocusHandlers()).toEqual(initialHandlers);
  });
});

describe('templates', () => {
  test('a built-in template follows typed text', async () => {
    await openNewConsultation();
    await fillField('Reason for the visit', 'Bloating');
    await fillField(NOTES_LABEL, 'Typed first.');

    await pressButton('Use a template');
    await pressButton('First visit');

    await expectFieldValue(NOTES_LABEL, expect.stringMatching(/^Typed first\.\n\nGoals: \n/));
    await expectFieldValue('Reason for the visit', 'Bloating');
  });

  test('starting from the last consultation copies its texts and no measurement', async () => {
    const { launchApp, author, patientId } = await createVisit();
    const lastConsultation = createDraftFixture(author, patientId);
    await lastConsultation.saveFields({ assessment: 'Evening snacking.', weightKg: '72' });
    await lastConsultation.signRevision(1);
    await launchApp();
    await startConsultation();

    await selectMenuOption('Use a template');
    await pressButton(/^Start from the last consultation/);

    await expectFieldValue('Assessment', 'Evening snacking.');
    await expectFieldValue('Weight', '');
  });

  test('a template that the user creates is offered in the editor', async () => {
    await openNewConsultation();
    await pressButton('Use a template');
    await pressButton('Manage my templates');

    await pressButton('New template');
    await fillField('Template name', ' Sports ');
    await fillField(NOTES_LABEL, 'Training load: ');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Sports' });
    await pressButton('Back');
    await pressButton('Use a template');
    await pressButton('Sports');

    await expectFieldValue(NOTES_LABEL, 'Training load: ');
  });

  test('the user renames a template and then deletes it', async () => {
    const { author } = await openNewConsultation();
    const collectionPath = `users/${author.id}/noteTemplates`;
    await createDocument(collectionPath, { name: 'Sports', notes: 'Training load: ' });
    await pressButton('Use a template');
    await pressButton('Manage my templates');
    await screen.findByText('My templates');

    await pressButton('Sports');
    await fillField('Template name', 'Runners');
    await pressButton('Save');
    await pressButton('Runners');
    expect(await listDocuments(collectionPath)).toMatchObject([{ name: 'Runners', notes: 'Training load: ' }]);
    await pressButton('Delete');
    await pressButton('Delete template');

    await screen.findByText('No templates of your own yet');
    expect(await listDocuments(collectionPath)).toEqual([]);
  });
});
