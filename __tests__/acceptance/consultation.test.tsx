import { act, screen, waitFor } from '@testing-library/react-native';
import { createDocument, listDocuments, readDocument } from '../support/admin';
import {
  APPOINTMENT_NAME,
  createVisit,
  expectFieldValue,
  NOTES_LABEL,
  openNewConsultation,
  openSignedConsultation,
  signOff,
} from '../support/consultations';
import { fillField, findField, pressButton } from '../support/userActions';

const DICTATE_NOTES = `Dictate: ${NOTES_LABEL}`;

async function openAddendumForm() {
  const { launchApp, saveFields, signRevision, readConsultation } = await createVisit();
  await saveFields({ reason: 'Iron review', notes: 'Less tired.' });
  await signRevision(1);
  const app = await launchApp();
  await openSignedConsultation('Iron review');
  await pressButton('Add addendum');
  return { app, device: app.device, readConsultation };
}

describe('dictation', () => {
  test('starts three taps from the agenda, in the app’s language, with the allergies in view', async () => {
    const { launchApp, patientId } = await createVisit();
    await createDocument('medicalHistories', { id: patientId, patientId, sections: { allergies: 'Peanuts' } });
    const { device } = await launchApp();

    await pressButton(APPOINTMENT_NAME);
    await pressButton('Start consultation');
    await pressButton(DICTATE_NOTES);

    await waitFor(() => expect(device.dictation.getLanguageTag()).toBe('en-GB'));
    expect(await screen.findByText('Allergies: Peanuts')).toBeOnTheScreen();
  });

  test('appends two sentences after typed text, in order and once each', async () => {
    const { device } = await openNewConsultation();
    await fillField(NOTES_LABEL, 'Sleeping better.');
    await pressButton(DICTATE_NOTES);
    await screen.findByText('Listening');

    device.dictation.speakPartial('Walks');
    await screen.findByText('Walks');
    device.dictation.speakSegment('Walks daily.');
    device.dictation.speakPartial('Eats fruit.');
    await pressButton(/Stop dictating/);

    await expectFieldValue(NOTES_LABEL, 'Sleeping better. Walks daily. Eats fruit.');
  });

  test('saves partial text and releases the microphone when the user leaves', async () => {
    const { device, expectStored } = await openNewConsultation();
    await pressButton('Dictate: Assessment');
    await screen.findByText('Listening');
    device.dictation.speakPartial('Steady progress');

    await pressButton('Back');

    await expectStored({ assessment: 'Steady progress' });
    expect(device.dictation.isListening()).toBe(false);
  });

  test('links to the settings and still accepts typing when the microphone is denied', async () => {
    const { device } = await openNewConsultation();
    device.permissions.setAnswer('dictation', 'denied');
    device.permissions.setAnswer('microphone', 'denied');

    await pressButton(DICTATE_NOTES);
    await screen.findByText(/^To dictate, allow the microphone/);
    await pressButton('Record');
    await pressButton('Start recording');
    await screen.findByText(/^To record, allow the microphone/);
    await pressButton('Open device settings');
    await fillField(NOTES_LABEL, 'Typed instead');

    expect(device.permissions.getOpenSettingsCount()).toBe(1);
    expect(await screen.findByText(/Saved on this phone/)).toBeOnTheScreen();
  });
});

describe('signing off', () => {
  test('check 9: a signed consultation has no editable field and offers only "Add addendum"', async () => {
    const { launchApp, saveFields, signRevision } = await createVisit();
    await saveFields({ reason: 'Iron review', notes: 'Less tired.' });
    await signRevision(1);
    await launchApp();

    await openSignedConsultation('Iron review');

    expect(await screen.findByText('Less tired.')).toBeOnTheScreen();
    expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Add addendum',
    ]);
  });

  test('sends the latest text, records the measurement, completes the appointment and offers the follow-up', async () => {
    const { appointmentId, patientId, expectStored } = await openNewConsultation();
    await fillField('Weight', '70,0');
    await fillField('Height', '175');
    await screen.findByText('BMI 22.9');
    await fillField(NOTES_LABEL, 'Typed just before signing.');

    await signOff();
    await pressButton('Book the follow-up');

    await screen.findByText('New appointment');
    await expectStored({ state: 'signed', notes: 'Typed just before signing.' });
    expect(await listDocuments('measurements', { patientId })).toMatchObject([{ weightKg: 70, heightCm: 175 }]);
    expect(await readDocument(`appointments/${appointmentId}`)).toMatchObject({ state: 'completed' });
  });

  test('a half-typed measurement is saved, and blocks only signing', async () => {
    const { device, expectStored } = await openNewConsultation();
    await fillField('Height', '1,');

    device.lifecycle.setState('background');
    await expectStored({ measurementInputs: { heightCm: '1,' } });
    device.lifecycle.setState('active');
    await pressButton('Sign off');

    expect(await screen.findByText(/40 to 250/)).toBeOnTheScreen();
    expect(screen.queryByText('Sign off this consultation?')).not.toBeOnTheScreen();
  });

  test('an addendum survives a lost response and a restart, and is added once', async () => {
    const { app, readConsultation } = await openAddendumForm();
    await fillField('Addendum', 'Takes iron with tea.');

    app.proxy.setMode('losingResponses', ['functions']);
    await pressButton('Save addendum');
    await screen.findByText(/can’t be reached/);
    await app.restart();
    await openSignedConsultation('Iron review');
    await expectFieldValue('Addendum', 'Takes iron with tea.');
    await pressButton('Save addendum');

    await screen.findByText('Addendum added');
    expect((await readConsultation()).notes).toMatch(
      /^Less tired\.\n\nAddendum · .* · Irene Castro\nTakes iron with tea\.$/,
    );
  });

  test('saving an addendum offline keeps the text and reports the failure outside the field', async () => {
    const { app } = await openAddendumForm();
    await fillField('Addendum', 'Takes iron with tea.');
    app.setOnline(false);

    await pressButton('Save addendum');

    await screen.findByText(/^This needs a connection/);
    const field = await findField('Addendum');
    expect(field).toHaveDisplayValue('Takes iron with tea.');
    expect(field.props.accessibilityHint).toMatch(/^It goes under the notes/);
  });

  test('an empty addendum is a field error', async () => {
    await openAddendumForm();

    await pressButton('Save addendum');

    await screen.findByText('Fill in this field.');
    expect((await findField('Addendum')).props.accessibilityHint).toBe('Fill in this field.');
  });

  test('an addendum keeps two segments that are dictated between renders', async () => {
    const { device } = await openAddendumForm();
    await pressButton('Dictate: Addendum');
    await screen.findByText('Listening');

    await act(async () => ['Takes iron.', 'With tea.'].forEach(device.dictation.speakSegment));

    await expectFieldValue('Addendum', 'Takes iron. With tea.');
  });

  test('an addendum that a full disk cannot store is reported, and guards against leaving', async () => {
    const { device } = await openAddendumForm();
    device.storage.setFull(true);

    await fillField('Addendum', 'Only in memory.');
    await screen.findByText(/^Couldn’t save on this phone/);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('a member without clinical.edit can read a consultation and cannot add to it', async () => {
    const { launchApp, saveFields, signRevision, createMember } = await createVisit();
    await saveFields({ reason: 'Iron review', notes: 'Less tired.' });
    await signRevision(1);
    await launchApp(await createMember('assistant', { permissions: ['schedule.view', 'clinical.view'] }));

    await openSignedConsultation('Iron review');

    await screen.findByText('Less tired.');
    expect(screen.queryByRole('button', { name: 'Add addendum' })).not.toBeOnTheScreen();
  });
});
