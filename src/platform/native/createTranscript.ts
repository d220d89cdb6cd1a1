import type { DictationHandlers } from '../Dictation';

const MIN_PAUSE_MS = 1_000;

/** Holds the recognizer's uncommitted text, so that each segment is delivered once. */
export interface Transcript {
  /** True if `text` begins a new utterance rather than extending or correcting the pending text. */
  isNewUtterance(text: string): boolean;
  setPendingText(text: string): void;
  commitPendingText(): void;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s.,;:¿?¡!]+/g) ?? [];
}

export function createTranscript({ onPartial, onSegment }: DictationHandlers): Transcript {
  let pendingText = '';
  let changedAt = 0;

  return {
    isNewUtterance(text) {
      // A correction keeps about the same length, and one that follows a pause also keeps most of the words.
      if (text.length < pendingText.length / 2) return true;
      if (Date.now() - changedAt < MIN_PAUSE_MS) return false;

      const words = new Set(splitWords(text));
      const pendingWords = splitWords(pendingText);
      return pendingWords.filter((word) => words.has(word)).length <= pendingWords.length / 2;
    },
    setPendingText(text) {
      if (text === pendingText) return;
      pendingText = text;
      changedAt = Date.now();
      onPartial(text);
    },
    commitPendingText() {
      const text = pendingText;
      pendingText = '';
      if (text) onSegment(text);
    },
  };
}
