import { getStoragePath } from '../../src/platform/native/filePaths';
import { nativeFiles } from '../../src/platform/native/nativeFiles';
import { nativeRecorder } from '../../src/platform/native/nativeRecorder';
import { concatAudioFiles, recorder, UNFINALIZED_CONTENTS } from './support/audioApiMock';
import { contentsByPath, resetFileSystem } from './support/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fileSystemMock'));
jest.mock('react-native-audio-api', () => require('./support/audioApiMock'));

const NAME = 'user1/uploads/clip1';
const options = {
  name: NAME,
  segmentDirectoryName: 'user1/recordings/visit1',
  onFinish: jest.fn(),
  onError: jest.fn(),
};

/** Returns the `file://` URI of each segment. */
async function writeSegments(...segmentContents) {
  const uris = [];
  for (const [index, contents] of segmentContents.entries()) {
    const name = `${options.segmentDirectoryName}/recording_20270108_100${index}00.m4a`;
    await nativeFiles.writeBase64(name, btoa(contents));
    uris.push(`file://${getStoragePath(name)}`);
  }
  return uris;
}

function expectOnlyClipFile(expectedContents) {
  expect([...contentsByPath]).toEqual([[getStoragePath(NAME), Buffer.from(expectedContents)]]);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

afterEach(() => nativeRecorder.stop());

describe('recording segments', () => {
  test('are joined into one clip on stop', async () => {
    await nativeRecorder.start(options);
    recorder.stop.mockResolvedValueOnce({ status: 'success', paths: await writeSegments('a', 'b'), duration: 75 });

    await nativeRecorder.stop();

    expect(options.onFinish.mock.calls).toMatchObject([
      [{ sizeBytes: 2, durationSeconds: 75, stopReason: 'requested' }],
    ]);
    expectOnlyClipFile('ab');
  });

  test('of a terminated app are recovered once and in order, without the unfinalized one', async () => {
    await writeSegments('a', 'b', UNFINALIZED_CONTENTS);

    await Promise.all([nativeRecorder.recoverClip(options), nativeRecorder.recoverClip(options)]);

    expect(options.onFinish.mock.calls).toMatchObject([[{ durationSeconds: 120, stopReason: 'terminated' }]]);
    expectOnlyClipFile('ab');
    expect(options.onError).not.toHaveBeenCalled();
  });

  test('are recovered when stop fails to close the last one', async () => {
    await nativeRecorder.start(options);
    await writeSegments('a', UNFINALIZED_CONTENTS);
    recorder.stop.mockResolvedValueOnce({ status: 'error', message: 'Failed to write trailer' });

    await nativeRecorder.stop();

    expect(options.onFinish.mock.calls).toMatchObject([[{ durationSeconds: 60, stopReason: 'terminated' }]]);
  });

  test('remain recoverable after a failed join', async () => {
    await writeSegments('a', 'b');
    concatAudioFiles.mockRejectedValueOnce(new Error('No space left on device'));
    await nativeRecorder.recoverClip(options);

    await nativeRecorder.recoverClip(options);

    expectOnlyClipFile('ab');
  });

  test('of an active recording are not recovered', async () => {
    await nativeRecorder.start(options);
    await writeSegments('a', UNFINALIZED_CONTENTS);

    await nativeRecorder.recoverClip(options);

    expect(contentsByPath.size).toBe(2);
  });

  test('are reported through onError when none was finalized', async () => {
    await nativeRecorder.start(options);
    await writeSegments(UNFINALIZED_CONTENTS);
    recorder.stop.mockResolvedValueOnce({ status: 'error', message: 'Failed to close file' });

    await nativeRecorder.stop();

    expect(options.onError).toHaveBeenCalledWith(new Error(`Recording "${NAME}" has no readable segment`));
    expect(options.onFinish).not.toHaveBeenCalled();
  });
});
