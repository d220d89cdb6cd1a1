import { splitGraphemes } from './graphemes';

type MeasureWidth = (text: string) => number;

/** After spaces, and after a hyphen or slash between letters, so that `1/2` and `-5` stay on one line. */
const BREAK_OPPORTUNITY_PATTERN = /(?<=[ \u200B])(?! )|(?<=\p{L}[-–—/])(?=\p{L})/u;
/** The private-use characters that Microsoft Word puts on the clipboard for list bullets, and their Unicode forms. */
const WORD_BULLETS: Record<string, string> = {
  '\uF0B7': '•',
  '\uF0A7': '▪',
  '\uF0A8': '☐',
  '\uF076': '❖',
  '\uF0D8': '➢',
  '\uF0FC': '✓',
};
const ELLIPSIS = '…';

/** Composes accents and converts line separators, tabs and pasted bullets to the forms that are laid out. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, '    ')
    .replace(/\p{Private_Use}/gu, (character) => WORD_BULLETS[character] ?? character);
}

/** Breaks `paragraph` into lines of at most `maxWidth`. PDFKit's own wrapping measures with a single font. */
export function wrapParagraph(paragraph: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  const isTooWide = (word: string) => measureWidth(word.trimEnd()) > maxWidth;
  const segments = paragraph
    .split(BREAK_OPPORTUNITY_PATTERN)
    .flatMap((word) => (isTooWide(word) ? splitGraphemes(word) : word));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line && lineWidth + measureWidth(segment.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureWidth(segment);
  }
  return [...lines, line.trimEnd()];
}

/** Returns `line`, shortened with an ellipsis if it is wider than `maxWidth`. */
export function truncateLine(line: string, maxWidth: number, measureWidth: MeasureWidth): string {
  if (measureWidth(line) <= maxWidth) return line;
  let prefix = '';
  for (const grapheme of splitGraphemes(line)) {
    if (measureWidth(prefix + grapheme + ELLIPSIS) > maxWidth) break;
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
