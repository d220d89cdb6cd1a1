import { Buffer } from 'buffer';

import type { ClipRecorder, RecordingOptions, RecordingStopReason } from '../../src/platform/ClipRecorder';
import type { FakeFiles } from './createFakeFiles';

/** A 28-byte `ftyp` box: the major brand, the minor version and three compatible brands. */
const M4A_HEADER = Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0M4A isommp42', 'latin1');
const BYTES_PER_SECOND = 6_000;

export interface FakeRecorder extends ClipRecorder {
  isRecording(): boolean;
  /** Adds recorded time, and finishes the clip at its maximum duration. Does nothing when not recording. */
  advanceBy(durationSeconds: number): void;
  /** Finishes the clip as a phone call does. */
  interrupt(): void;
}

export function createFakeRecorder(files: FakeFiles): FakeRecorder {
  let recording: RecordingOptions | null = null;
  let elapsedSeconds = 0;

  function finishRecording(stopReason: RecordingStopReason) {
    if (!recording) return;
    const { name, onFinish } = recording;
    recording = null;

    const bytes = new Uint8Array(M4A_HEADER.length + Math.round(elapsedSeconds * BYTES_PER_SECOND));
    bytes.set(M4A_HEADER);
    files.entries.set(name, bytes);
    onFinish({ name, sizeBytes: bytes.length, durationSeconds: elapsedSeconds, stopReason });
  }

  return {
    async start(options) {
      finishRecording('interrupted');
      recording = options;
      elapsedSeconds = 0;
    },
    stop: async () => finishRecording('requested'),
    isRecording: () => recording !== null,
    advanceBy(durationSeconds) {
      if (!recording) return;
      const { maxDurationSeconds, onProgress } = recording;
      elapsedSeconds = Math.min(elapsedSeconds + durationSeconds, maxDurationSeconds);
      onProgress(Math.floor(elapsedSeconds));
      if (elapsedSeconds === maxDurationSeconds) finishRecording('max_duration');
    },
    interrupt: () => finishRecording('interrupted'),
  };
}
