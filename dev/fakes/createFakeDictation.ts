import type { Dictation, DictationError, DictationHandlers } from '../../src/platform/Dictation';

/** The `speak` methods and `emitError` do nothing when dictation is stopped. */
export interface FakeDictation extends Dictation {
  isListening(): boolean;
  /** Returns null when dictation is stopped. */
  getLanguageTag(): string | null;
  /** Delivers `text` as the unfinished text of the current segment. */
  speakPartial(text: string): void;
  /** Delivers `text` as a phrase followed by a pause. */
  speakSegment(text: string): void;
  emitError(error: DictationError): void;
}

export function createFakeDictation(): FakeDictation {
  let session: { languageTag: string; handlers: DictationHandlers; partialText: string } | null = null;

  function endSession() {
    const endedSession = session;
    session = null;
    if (endedSession?.partialText) endedSession.handlers.onSegment(endedSession.partialText);
  }

  return {
    async start(languageTag, handlers) {
      endSession();
      session = { languageTag, handlers, partialText: '' };
    },
    stop: async () => endSession(),
    isListening: () => session !== null,
    getLanguageTag: () => session?.languageTag ?? null,
    speakPartial(text) {
      if (!session) return;
      session.partialText = text;
      session.handlers.onPartial(text);
    },
    speakSegment(text) {
      if (!session) return;
      session.partialText = '';
      session.handlers.onSegment(text);
    },
    emitError(error) {
      const handlers = session?.handlers;
      endSession();
      handlers?.onError(error);
    },
  };
}
