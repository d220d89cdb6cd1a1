import { screen, waitFor } from '@testing-library/react-native';
import {
  APPOINTMENT_NAME,
  createVisit,
  openNewConsultation,
  selectMenuOption,
  signOff,
  startRecording,
} from '../support/consultations';
import { delayCacheNotifications } from '../support/delayCacheNotifications';
import { pressButton } from '../support/userActions';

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

  test('a clip stays mounted while it moves from the outbox to the server', async () => {
    const { app, device } = await openNewConsultation();
    app.setOnline(false);
    await startRecording(device, 30);
    await pressButton('Stop');
    const clipTitle = await screen.findByText('Audio clip · 0:30');
    delayCacheNotifications();

    app.setOnline(true);

    await screen.findByText('Uploaded');
    expect(screen.getByText('Audio clip · 0:30') === clipTitle).toBe(true);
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
