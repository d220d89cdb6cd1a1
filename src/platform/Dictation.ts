/** `unavailable` means that the device has no speech recognizer, or none for the language. */
export type DictationError = 'permission_denied' | 'unavailable' | 'network' | 'failed';

export interface DictationHandlers {
  /** The whole text of the current segment so far. Each call replaces the previous partial text. */
  onPartial: (text: string) => void;
  /** The final, non-empty text of a segment, delivered exactly once. It replaces the partial text. */
  onSegment: (text: string) => void;
  /** Dictation has stopped or could not start. Pending partial text has already been passed to `onSegment`. */
  onError: (error: DictationError) => void;
}

export interface Dictation {
  /**
   * Listens across pauses until `stop` or an error. Requires the `dictation` permission and a stopped recorder and
   * player. `languageTag` must include a region, as in `pt-BR`. The screen stays awake while speech continues.
   */
  start(languageTag: string, handlers: DictationHandlers): Promise<void>;
  /** Passes pending partial text to `onSegment` and releases the microphone. Does nothing when not listening. */
  stop(): Promise<void>;
}
