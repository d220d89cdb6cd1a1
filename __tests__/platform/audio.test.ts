import { nativeFiles } from '../../src/platform/native/nativeFiles';
import { nativePlayer } from '../../src/platform/native/nativePlayer';
import { nativeRecorder } from '../../src/platform/native/nativeRecorder';
import { waitUntil } from '../support/waitUntil';
import {
  AudioManager,
  context,
  decodeAudioData,
  FileDirectory,
  FileFormat,
  FilePreset,
  interruptions,
  RECORDED_CONTENTS,
  recorder,
  RecordingNotificationManager,
  sourceNode,
} from './support/audioApiMock';
import { resetFileSystem } from './support/fileSystemMock';
import { setPlatform } from './support/setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fileSystemMock'));
jest.mock('react-native-audio-api', () => require('./support/audioApiMock'));

const NAME = 'user1/uploads/clip1';
const options = {
  name: NAME,
  segmentDirectoryName: 'user1/recordings/visit1',
  maxDurationSeconds: 600,
  notification: { title: 'Grabando', text: 'Toca para volver', pauseLabel: 'Pausar', resumeLabel: 'Reanudar' },
  onProgress: jest.fn(),
  onFinish: jest.fn(),
  onError: jest.fn(),
};

function emitAudioBuffer(durationSeconds) {
  recorder.getCurrentDuration.mockReturnValue(durationSeconds);
  recorder.onAudioReady.mock.lastCall[1]();
}

function expectOneClip(expectedFields) {
  return waitUntil(() => expect(options.onFinish.mock.calls).toMatchObject([[expectedFields]]));
}

function expectSessionReleased() {
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  resetFileSystem();
});

afterEach(() => Promise.all([nativeRecorder.stop(), nativePlayer.stop()]));

describe('recorder', () => {
  test("records low-bitrate mono M4A inside the user's directory", async () => {
    await nativeRecorder.start(options);

    expect(recorder.enableFileOutput).toHaveBeenCalledWith({
      format: FileFormat.M4A,
      preset: FilePreset.Low,
      channelCount: 1,
      directory: FileDirectory.Document,
      subDirectory: 'private/user1/recordings/visit1',
      rotateIntervalBytes: 360_000,
    });
  });

  test('delivers the clip under the given name with its size in bytes', async () => {
    await nativeRecorder.start(options);
    emitAudioBuffer(30.5);

    await nativeRecorder.stop();

    await expectOneClip({
      name: NAME,
      sizeBytes: RECORDED_CONTENTS.length,
      durationSeconds: 30.5,
      stopReason: 'requested',
    });
    expect(await nativeFiles.exists(NAME)).toBe(true);
  });

  test('reports each whole second once', async () => {
    await nativeRecorder.start(options);

    [0.5, 1.1, 1.9, 2.2].forEach(emitAudioBuffer);

    expect(options.onProgress.mock.calls).toEqual([[1], [2]]);
  });

  test('stops at the maximum duration and keeps the clip', async () => {
    await nativeRecorder.start(options);

    [600.1, 600.4].forEach(emitAudioBuffer);

    await expectOneClip({ stopReason: 'max_duration' });
  });

  test.each([
    ['a phone call', () => interruptions.emit({ type: 'began', shouldResume: false })],
    ['a stream error', () => recorder.onError.mock.lastCall[0]({ message: 'Stream disconnected' })],
  ])('keeps the clip after %s', async (_description, interruptRecording) => {
    await nativeRecorder.start(options);

    interruptRecording();

    await expectOneClip({ stopReason: 'interrupted' });
  });

  test('stops a recording that is still starting', async () => {
    await Promise.all([nativeRecorder.start(options), nativeRecorder.stop()]);

    await expectOneClip({ stopReason: 'requested' });
  });

  test("shows the Android notification with the caller's text", async () => {
    await nativeRecorder.start(options);

    expect(RecordingNotificationManager.show.mock.lastCall[0]).toMatchObject({
      title: 'Grabando',
      contentText: 'Toca para volver',
      pauseActionTitle: 'Pausar',
      resumeActionTitle: 'Reanudar',
    });
  });

  test('releases its listeners, notification and audio session on stop', async () => {
    await nativeRecorder.start(options);

    await nativeRecorder.stop();

    expect(recorder.clearOnAudioReady).toHaveBeenCalled();
    expect(recorder.clearOnError).toHaveBeenCalled();
    expect(RecordingNotificationManager.hide).toHaveBeenCalled();
    expectSessionReleased();
  });

  test('rejects and cleans up when start returns an error value', async () => {
    recorder.start.mockResolvedValueOnce({ status: 'error', message: 'Microphone is in use' });

    await expect(nativeRecorder.start(options)).rejects.toThrow('Microphone is in use');

    expect(RecordingNotificationManager.hide).toHaveBeenCalled();
    expectSessionReleased();
  });
});

describe('player', () => {
  const STORED_NAME = 'user1/downloads/clip2';
  const onEnd = jest.fn();

  beforeEach(() => nativeFiles.writeBase64(STORED_NAME, btoa('stored audio')));

  test("plays the file's bytes decoded at 16 kHz", async () => {
    await nativePlayer.play(STORED_NAME, onEnd);

    const [arrayBuffer, sampleRate] = decodeAudioData.mock.lastCall;
    expect([Buffer.from(arrayBuffer).toString(), sampleRate]).toEqual(['stored audio', 16_000]);
    expect(sourceNode.start).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the end of the clip', () => sourceNode.onEnded()],
    ['an interruption', () => interruptions.emit({ type: 'began', shouldResume: false })],
    ['two stop calls', () => Promise.all([nativePlayer.stop(), nativePlayer.stop()])],
  ])('ends playback once after %s', async (_description, endPlayback) => {
    await nativePlayer.play(STORED_NAME, onEnd);

    await endPlayback();

    await waitUntil(expectSessionReleased);
    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(context.close).toHaveBeenCalledTimes(1);
  });

  test('ends the previous clip when another starts', async () => {
    await nativePlayer.play(STORED_NAME, onEnd);

    await nativePlayer.play(STORED_NAME, jest.fn());

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('saves an active recording before it takes the audio session', async () => {
    await nativeRecorder.start(options);

    await nativePlayer.play(STORED_NAME, onEnd);

    await expectOneClip({ stopReason: 'interrupted' });
  });

  test('rejects and releases the audio session when decoding fails', async () => {
    decodeAudioData.mockRejectedValueOnce(new Error('Failed to decode audio data.'));

    await expect(nativePlayer.play(STORED_NAME, onEnd)).rejects.toThrow('Failed to decode');

    expectSessionReleased();
  });
});
