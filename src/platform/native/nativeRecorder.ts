import { Platform } from 'react-native';
import {
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  RecordingNotificationManager,
  type Result,
} from 'react-native-audio-api';

import type { ClipRecorder, RecordedClip, RecordingOptions, RecordingStopReason } from '../ClipRecorder';
import { type AudioActivity, startAudioActivity, stopAudioActivity } from './audioSession';
import { getParentPath, getRelativePath } from './filePaths';
import { createParentDirectory, moveIntoStorage } from './nativeFiles';
import { NOTIFICATION_ICON } from './notificationIcon';

/** Four buffers per second. They drive the elapsed time, because Android suspends timers in the background. */
const PROGRESS_BUFFER_OPTIONS = { sampleRate: 16_000, bufferLength: 4_000, channelCount: 1 };

interface Recording extends AudioActivity {
  requestStop(reason: RecordingStopReason): Promise<void>;
}

let sharedRecorder: AudioRecorder | undefined;
let latestRecording: Recording | undefined;

/** The library returns its errors as values. */
function assertSuccess<Value>(result: Result<Value>): asserts result is { status: 'success' } & Value {
  if (result.status === 'error') throw new Error(`AudioRecorder failed: ${result.message}`);
}

async function enableFileOutput(recorder: AudioRecorder, name: string): Promise<void> {
  // Recording next to `name` excludes an unfinished file from backups, and removes it along with that directory.
  await createParentDirectory(name);
  assertSuccess(
    recorder.enableFileOutput({
      format: FileFormat.M4A,
      preset: FilePreset.Low,
      channelCount: 1,
      directory: FileDirectory.Document,
      subDirectory: getParentPath(getRelativePath(name)),
    }),
  );
}

/** Starts Android's microphone foreground service, which keeps the recording running while the screen is locked. */
function showNotification({ title, text, pauseLabel, resumeLabel }: RecordingOptions['notification']): Promise<void> {
  return RecordingNotificationManager.show({
    title,
    contentText: text,
    pauseActionTitle: pauseLabel,
    resumeActionTitle: resumeLabel,
    paused: false,
    smallIconResourceName: NOTIFICATION_ICON,
  });
}

async function saveClip(recorder: AudioRecorder, name: string, stopReason: RecordingStopReason): Promise<RecordedClip> {
  const result = await recorder.stop();
  assertSuccess(result);
  const [path] = result.paths;
  if (!path) throw new Error('AudioRecorder.stop returned no file path');

  // `result.size` is in megabytes, so the exact size comes from the file system.
  const sizeBytes = await moveIntoStorage(path, name);
  return { name, sizeBytes, durationSeconds: result.duration, stopReason };
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.clearOnAudioReady();
  recorder.clearOnError();
  await RecordingNotificationManager.hide();
}

function createRecording(recorder: AudioRecorder, options: RecordingOptions): Recording {
  let stopReason: RecordingStopReason | undefined;
  let reportedSeconds = 0;

  function reportProgress() {
    const elapsedSeconds = Math.min(Math.floor(recorder.getCurrentDuration()), options.maxDurationSeconds);
    if (elapsedSeconds <= reportedSeconds) return;
    reportedSeconds = elapsedSeconds;
    options.onProgress(elapsedSeconds);
    if (elapsedSeconds === options.maxDurationSeconds) void recording.requestStop('max_duration');
  }

  const recording: Recording = {
    category: 'record',
    async start() {
      try {
        await enableFileOutput(recorder, options.name);
        assertSuccess(recorder.onAudioReady(PROGRESS_BUFFER_OPTIONS, reportProgress));
        recorder.onError(() => void recording.requestStop('interrupted'));
        if (Platform.OS === 'android') await showNotification(options.notification);
        assertSuccess(await recorder.start());
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
    },
    async stop() {
      await saveClip(recorder, options.name, stopReason ?? 'interrupted').then(options.onFinish, options.onError);
      await releaseRecorder(recorder);
    },
    requestStop(reason) {
      stopReason ??= reason;
      return stopAudioActivity(recording);
    },
  };
  return recording;
}

export const nativeRecorder: ClipRecorder = {
  async start(options) {
    sharedRecorder ??= new AudioRecorder();
    latestRecording = createRecording(sharedRecorder, options);
    await startAudioActivity(latestRecording);
  },
  stop: async () => latestRecording?.requestStop('requested'),
};
