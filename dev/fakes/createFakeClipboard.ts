import type { Clipboard } from '../../src/platform/Clipboard';

export interface FakeClipboard extends Clipboard {
  getText(): string;
}

export function createFakeClipboard(): FakeClipboard {
  let copiedText = '';

  return {
    copyText(text) {
      copiedText = text;
    },
    getText: () => copiedText,
  };
}
