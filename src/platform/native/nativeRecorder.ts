import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  RecordingNotificationManager,
  type Result,
} from 'react-native-audio-api';

import type { ClipRecorder, ClipTarget, RecordedClip, RecordingOptions, RecordingStopReason } from '../ClipRecorder';
import { type AudioActivity, runUnlessRecording, startAudioActivity, stopAudioActivity } from './audioSession';
import { getRelativePath, getStoragePath } from './filePaths';
import { NOTIFICATION_ICON } from './notificationIcon';
import { joinSegments, listSegmentPaths, recoverSegments } from './recordingSegments';

/** One minute at the preset's 48 kbit/s: the most that a terminated app loses. Each rotation can cause a short gap. */
const SEGMENT_SIZE_BYTES = 360_000;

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

async function enableFileOutput(recorder: AudioRecorder, directoryName: string): Promise<void> {
  await mkdir(getStoragePath(directoryName), { NSURLIsExcludedFromBackupKey: true });
  assertSuccess(
    recorder.enableFileOutput({
      format: FileFormat.M4A,
      preset: FilePreset.Low,
      channelCount: 1,
      directory: FileDirectory.Document,
      subDirectory: getRelativePath(directoryName),
      rotateIntervalBytes: SEGMENT_SIZE_BYTES,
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

async function saveClip(
  recorder: AudioRecorder,
  target: ClipTarget,
  stopReason: RecordingStopReason,
): Promise<RecordedClip> {
  const result = await recorder.stop();
  // A full disk or a lost input device fails only the last segment.
  if (result.status === 'error') return recoverSegments(target);

  const sizeBytes = await joinSegments(result.paths, target.name);
  return { name: target.name, sizeBytes, durationSeconds: result.duration, stopReason };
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
        await enableFileOutput(recorder, options.segmentDirectoryName);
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
      await saveClip(recorder, options, stopReason ?? 'interrupted').then(options.onFinish, options.onError);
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
  recoverClip: (target) =>
    runUnlessRecording(async () => {
      if ((await listSegmentPaths(target)).length === 0) return;
      await recoverSegments(target).then(target.onFinish, target.onError);
    }),
};
