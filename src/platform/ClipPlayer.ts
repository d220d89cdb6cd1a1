export interface ClipPlayer {
  /**
   * Plays the M4A file `name` from `FileStorage`, stopping any other clip. Resolves when playback has started, and
   * rejects if it cannot start. `onEnd` is called once when playback ends for any reason, including `stop`.
   */
  play(name: string, onEnd: () => void): Promise<void>;
  /** Does nothing when no clip is playing. */
  stop(): Promise<void>;
}
