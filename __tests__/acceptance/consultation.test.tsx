import { act, screen, waitFor } from '@testing-library/react-native';
import { createDocument, listDocuments, readDocument } from '../support/admin';
import {
  APPOINTMENT_NAME,
  createVisit,
  expectFieldValue,
  NOTES_LABEL,
  openNewConsultation,
  openSignedConsultation,
  selectMenuOption,
  signOff,
  startRecording,
} from '../support/consultations';
import { fillField, pressButton } from '../support/userActions';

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

describe('clips', () => {
  test('check 8: a 30 s clip recorded in airplane mode is queued, then uploaded after reconnecting', async () => {
    const { app, device, expectStored } = await openNewConsultation();
    app.setOnline(false);

    await startRecording(device, 30);
    await screen.findByText('0:30 / 10:00');
    await pressButton('Stop');
    await screen.findByText('Audio clip · 0:30');
    expect(screen.getByText('Queued')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign off' })).toBeDisabled();
    app.setOnline(true);

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
    await expectStored({ audioKeys: [expect.any(String)] });
  });

  test('keeps the clips that a call, the 10-minute limit and leaving the screen end', async () => {
    const { app, device } = await openNewConsultation();
    app.setOnline(false);

    await startRecording(device, 5);
    device.recorder.interrupt();
    await screen.findByText('Recording was interrupted. The clip is kept.');
    await startRecording(device, 700);
    await screen.findByText('Recording stopped at 10 minutes. The clip is kept.');
    await startRecording(device, 3);
    device.lifecycle.setState('background');
    device.recorder.advanceBy(4);
    device.lifecycle.setState('active');
    await pressButton('Back');
    await pressButton('Start consultation');

    await screen.findByText('Audio clip · 0:07');
    expect(screen.getByText('Audio clip · 0:05')).toBeOnTheScreen();
    expect(screen.getByText('Audio clip · 10:00')).toBeOnTheScreen();
  });

  test('shows Uploading while a clip is being sent', async () => {
    const { device } = await openNewConsultation();
    const { readBase64 } = device.files;
    // The first read checks the file type. The second, of the first chunk, stays pending.
    jest
      .spyOn(device.files, 'readBase64')
      .mockImplementationOnce(readBase64)
      .mockReturnValue(new Promise(() => {}));
    await startRecording(device, 2);

    await pressButton('Stop');

    expect(await screen.findByText('Uploading')).toBeOnTheScreen();
  });

  test('recovers the complete segments of a recording after the app is terminated', async () => {
    const { app, device } = await openNewConsultation();
    app.setOnline(false);
    await startRecording(device, 150);
    await screen.findByText(/Saved on this phone/);

    device.recorder.terminate();
    await app.restart();
    await pressButton(/^Unsigned draft/);

    expect(await screen.findByText('Audio clip · 2:00')).toBeOnTheScreen();
    expect(screen.getByText(/its last minute may be missing/)).toBeOnTheScreen();
  });

  test('plays an uploaded clip until it is deleted', async () => {
    const { device, expectStored } = await openNewConsultation();
    await startRecording(device, 2);
    await pressButton('Stop');
    await screen.findByText('Uploaded');

    await pressButton('Play Audio clip · 0:02');
    await waitFor(() => expect(device.player.getPlayingName()).not.toBeNull());
    await pressButton('Delete Audio clip · 0:02');
    await pressButton('Delete');

    await expectStored({ audioKeys: [] });
    await waitFor(() => expect(screen.queryByText('Uploaded')).not.toBeOnTheScreen());
    expect(device.player.getPlayingName()).toBeNull();
  });

  test('signing off during a recording includes the clip', async () => {
    const { device, expectStored } = await openNewConsultation();
    await startRecording(device, 4);

    await signOff();

    await screen.findByText('Signed off');
    await expectStored({ state: 'signed', audioKeys: [expect.any(String)] });
    expect(screen.queryByRole('button', { name: /^Delete/ })).not.toBeOnTheScreen();
  });

  test('discarding during a recording deletes the draft and the clip', async () => {
    const { launchApp, saveFields, readConsultation } = await createVisit();
    await saveFields({ notes: 'Wrong patient' });
    const { device } = await launchApp();
    await pressButton(/^Unsigned draft/);
    await startRecording(device, 4);

    await selectMenuOption('Discard draft');
    await pressButton('Discard');

    await screen.findByRole('button', { name: APPOINTMENT_NAME });
    await waitFor(() => expect(screen.queryByText('Unsigned draft')).not.toBeOnTheScreen());
    expect(await readConsultation()).toBeUndefined();
    expect([...device.files.entries.keys()]).toEqual([]);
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
