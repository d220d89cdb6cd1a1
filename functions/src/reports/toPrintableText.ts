/** Text equivalents of symbols that Noto Sans lacks and whose omission would change an instruction's meaning. */
const SYMBOLS_BY_SUBSTITUTE = {
  '<=': '≤⩽≦',
  '>=': '≥⩾≧',
  '=/=': '≠',
  '~': '≈≃≅∼',
  '->': '→⇒⟶⇨➡➔➜➝➞',
  '<-': '←⇐⟵⬅',
  '<->': '↔⇔⇄',
  '(+)': '↑⇑⬆▲🔺➕',
  '(−)': '↓⇓⬇▼🔻➖',
  '(OK)': '✓✔✅☑👍',
  '(X)': '✗✘❌❎☒🚫⛔👎',
  '(!)': '⚠❗❕🚨',
  '[ ]': '☐□',
  '×': '✖✕',
  '/': '∕',
  // U+20E3 is the keycap around a digit in an emoji-numbered list.
  ')': '\u20E3',
  // U+F0B7 and U+F0A7 are the bullets in text pasted from Microsoft Word.
  '•': '◦▪▫●○■◆◇▶►▸➤➢∙⋅★☆🔸🔹\uF0B7\uF0A7',
};

const SUBSTITUTES = new Map(
  Object.entries(SYMBOLS_BY_SUBSTITUTE).flatMap(([substitute, symbols]) =>
    Array.from(symbols, (symbol) => [symbol, substitute]),
  ),
);

const EMOJI_OR_CONTROL_PATTERN = /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Cc}\p{Cf}]/u;
const NON_ASCII_OR_CONTROL_PATTERN = /[^\n -~]/gu;
const LONG_WORD_SEGMENT_PATTERN = /[^\n ]{250}/gu;
const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Returns `text` with only characters for which `hasGlyph` is true. Emoji and control characters that have no
 * substitute are omitted; any other unsupported character becomes `?`, so that its loss is visible.
 */
export function toPrintableText(text: string, hasGlyph: (character: string) => boolean): string {
  function substituteCharacter(character: string, offset: number, source: string): string {
    if (hasGlyph(character) && !/\p{Cc}/u.test(character)) return character;
    const substitute = SUBSTITUTES.get(character);
    if (substitute) return substitute;
    // The space keeps the words or numbers on both sides of an omitted character separate.
    if (EMOJI_OR_CONTROL_PATTERN.test(character)) return /[\p{L}\p{N}]/u.test(source.charAt(offset - 1)) ? ' ' : '';
    const compatibilityForm = character.normalize('NFKC');
    return Array.from(compatibilityForm).every(hasGlyph) ? compatibilityForm : '?';
  }

  const printableText = text
    .normalize('NFC')
    .replace(/\p{Variation_Selector}/gu, '')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, '    ')
    .replace(NON_ASCII_OR_CONTROL_PATTERN, substituteCharacter);
  // PDFKit wraps a word in time quadratic in its length, so a very long word is given break opportunities.
  return printableText.replace(LONG_WORD_SEGMENT_PATTERN, `$&${ZERO_WIDTH_SPACE}`);
}
