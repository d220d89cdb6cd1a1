export interface ClipPlayer {
  /**
   * Plays the M4A file `name` from `FileStorage`, after stopping any other clip or active recording. Rejects if
   * playback cannot start. Otherwise `onEnd` is called once when it ends for any reason, including `stop`.
   */
  play(name: string, onEnd: () => void): Promise<void>;
  /** Does nothing when no clip is playing. */
  stop(): Promise<void>;
}
