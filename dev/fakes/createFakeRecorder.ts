import { Buffer } from 'buffer';

import type { ClipRecorder, ClipTarget, RecordingOptions, RecordingStopReason } from '../../src/platform/ClipRecorder';
import type { FakeFiles } from './createFakeFiles';

/** A 28-byte `ftyp` box: the major brand, the minor version and three compatible brands. */
const M4A_HEADER = Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0M4A isommp42', 'latin1');
const BYTES_PER_SECOND = 6_000;
const SEGMENT_DURATION_SECONDS = 60;

export interface FakeRecorder extends ClipRecorder {
  isRecording(): boolean;
  /** Adds recorded time, and finishes the clip at its maximum duration. Does nothing when not recording. */
  advanceBy(durationSeconds: number): void;
  /** Finishes the clip as a phone call does. */
  interrupt(): void;
  /** Ends the recording with no callback, as a terminated app does. `recoverClip` finds its complete segments. */
  terminate(): void;
}

export function createFakeRecorder(files: FakeFiles): FakeRecorder {
  let recording: RecordingOptions | null = null;
  let elapsedSeconds = 0;
  const segmentCountsByDirectory = new Map<string, number>();

  function saveClip({ name, onFinish }: ClipTarget, durationSeconds: number, stopReason: RecordingStopReason) {
    const bytes = new Uint8Array(M4A_HEADER.length + Math.round(durationSeconds * BYTES_PER_SECOND));
    bytes.set(M4A_HEADER);
    files.entries.set(name, bytes);
    onFinish({ name, sizeBytes: bytes.length, durationSeconds, stopReason });
  }

  function finishRecording(stopReason: RecordingStopReason) {
    const target = recording;
    recording = null;
    if (target) saveClip(target, elapsedSeconds, stopReason);
  }

  return {
    async start(options) {
      finishRecording('interrupted');
      recording = options;
      elapsedSeconds = 0;
    },
    stop: async () => finishRecording('requested'),
    async recoverClip(target) {
      const segmentCount = segmentCountsByDirectory.get(target.segmentDirectoryName);
      if (segmentCount === undefined) return;
      segmentCountsByDirectory.delete(target.segmentDirectoryName);
      if (segmentCount > 0) saveClip(target, segmentCount * SEGMENT_DURATION_SECONDS, 'terminated');
      else target.onError(new Error(`Recording "${target.name}" has no readable segment`));
    },
    isRecording: () => recording !== null,
    advanceBy(durationSeconds) {
      if (!recording) return;
      const { maxDurationSeconds, onProgress } = recording;
      elapsedSeconds = Math.min(elapsedSeconds + durationSeconds, maxDurationSeconds);
      onProgress(Math.floor(elapsedSeconds));
      if (elapsedSeconds === maxDurationSeconds) finishRecording('max_duration');
    },
    interrupt: () => finishRecording('interrupted'),
    terminate() {
      const segmentCount = Math.floor(elapsedSeconds / SEGMENT_DURATION_SECONDS);
      if (recording) segmentCountsByDirectory.set(recording.segmentDirectoryName, segmentCount);
      recording = null;
    },
  };
}
