/** A `terminated` recording ended without closing its last segment, so the clip lacks that segment. */
export type RecordingStopReason = 'requested' | 'max_duration' | 'interrupted' | 'terminated';

/** A mono M4A file. */
export interface RecordedClip {
  /** The clip's name in `FileStorage`. */
  name: string;
  sizeBytes: number;
  durationSeconds: number;
  stopReason: RecordingStopReason;
}

export interface ClipTarget {
  /** The name that the finished clip gets in `FileStorage`. */
  name: string;
  /** The `FileStorage` directory that holds the recording, in segments of about a minute, until it is finished. */
  segmentDirectoryName: string;
  /** Called with the finished clip, whatever stopped the recording. */
  onFinish: (clip: RecordedClip) => void;
  /** Called instead of `onFinish` if the clip could not be saved. */
  onError: (error: unknown) => void;
}

export interface RecordingOptions extends ClipTarget {
  maxDurationSeconds: number;
  /** Android shows this on the lock screen during the recording, so it must hold no patient data. */
  notification: { title: string; text: string; pauseLabel: string; resumeLabel: string };
  /** Called once per recorded second, with a whole number. */
  onProgress: (elapsedSeconds: number) => void;
}

export interface ClipRecorder {
  /**
   * Stops any playback and interrupts any active recording first. Requires the `microphone` permission and stopped
   * dictation. Rejects if the recording cannot start.
   */
  start(options: RecordingOptions): Promise<void>;
  /** Resolves after `onFinish` or `onError` has been called. Does nothing when no recording is active. */
  stop(): Promise<void>;
  /**
   * Finishes the clip whose segments a terminated app or a failed save left in `segmentDirectoryName`. Does nothing
   * when there are none, or while a recording is active.
   */
  recoverClip(target: ClipTarget): Promise<void>;
}
