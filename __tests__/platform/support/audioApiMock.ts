// Replaces react-native-audio-api.
import { createEmitter } from '../../../src/platform/createEmitter';
import { contentsByPath, DocumentDirectoryPath, writeFile } from './fileSystemMock';

const SUCCESS = { status: 'success' };

export const RECORDED_CONTENTS = 'recorded audio';
export const interruptions = createEmitter();

export const FileDirectory = { Document: 0, Cache: 1 };
export const FileFormat = { Wav: 0, Caf: 1, M4A: 2 };
export const FilePreset = { Low: { sampleRate: 22050, bitRate: 48000 } };

export const AudioManager = {
  setAudioSessionOptions: jest.fn(),
  setAudioSessionActivity: jest.fn(async () => undefined),
  observeAudioInterruptions: jest.fn(),
  addSystemEventListener: (_eventName, listener) => ({ remove: interruptions.subscribe(listener) }),
};

export const RecordingNotificationManager = {
  show: jest.fn(async () => undefined),
  hide: jest.fn(async () => undefined),
};

export const recorder = {
  enableFileOutput: jest.fn(() => SUCCESS),
  onAudioReady: jest.fn(() => SUCCESS),
  onError: jest.fn(),
  clearOnAudioReady: jest.fn(),
  clearOnError: jest.fn(),
  getCurrentDuration: jest.fn(() => 0),
  start: jest.fn(async () => SUCCESS),
  stop: jest.fn(async () => {
    const [{ subDirectory }] = recorder.enableFileOutput.mock.lastCall;
    const path = `${DocumentDirectoryPath}/${subDirectory}/recording.m4a`;
    await writeFile(path, RECORDED_CONTENTS, 'utf8');
    const size = RECORDED_CONTENTS.length / 1024 ** 2;
    return { ...SUCCESS, paths: [`file://${path}`], size, duration: recorder.getCurrentDuration() };
  }),
};
export const AudioRecorder = jest.fn(() => recorder);

export const UNFINALIZED_CONTENTS = 'no moov box';
const readContents = (path) => contentsByPath.get(path.replace('file://', '')).toString();

export async function getAudioDuration(path) {
  if (readContents(path) === UNFINALIZED_CONTENTS) throw new Error('Audio duration metadata is unavailable');
  return 60;
}
export const concatAudioFiles = jest.fn((paths, outputPath) =>
  writeFile(outputPath, paths.map(readContents).join(''), 'utf8'),
);

export const sourceNode = { connect: jest.fn(), start: jest.fn(), onEnded: null };
export const context = { createBufferSource: () => sourceNode, close: jest.fn(async () => undefined) };
export const AudioContext = jest.fn(() => context);
export const decodeAudioData = jest.fn(async () => ({}));
