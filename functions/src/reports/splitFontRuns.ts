import { splitGraphemes } from './graphemes';
import type { FontName, PdfFont } from './pdfFonts';

interface FontRun {
  font: PdfFont;
  text: string;
}

/** U+FE0F requests the emoji form of the preceding character, and U+20E3 puts a keycap around it. */
const EMOJI_FORM_PATTERN = /\p{Emoji_Presentation}|\uFE0F|\u20E3/u;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}|\p{Cc}/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';
/** Shaping a run of combining marks takes time quadratic in its length. */
const MAX_RUN_LENGTH = 250;

function hasGlyphs(font: PdfFont, text: string): boolean {
  return Array.from(text).every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

function selectFont(grapheme: string, textFont: PdfFont, { math, symbols, emoji }: Record<FontName, PdfFont>): FontRun {
  const visibleText = grapheme.replace(INVISIBLE_PATTERN, '');
  // The emoji font needs the invisible joiners to combine a sequence into one glyph.
  if (EMOJI_FORM_PATTERN.test(grapheme) && hasGlyphs(emoji, visibleText)) return { font: emoji, text: grapheme };

  for (const text of [visibleText, visibleText.normalize('NFKC')]) {
    const font = [textFont, math, symbols, emoji].find((candidate) => hasGlyphs(candidate, text));
    if (font) return { font, text };
  }
  return { font: textFont, text: REPLACEMENT_CHARACTER };
}

/** Splits one line into runs that share a font. A character that no font has becomes U+FFFD, so its loss is visible. */
export function splitFontRuns(line: string, fontName: FontName, fonts: Record<FontName, PdfFont>): FontRun[] {
  const runs: FontRun[] = [];
  for (const grapheme of splitGraphemes(line)) {
    const run = selectFont(grapheme, fonts[fontName], fonts);
    const previousRun = runs.at(-1);
    if (previousRun?.font === run.font && previousRun.text.length < MAX_RUN_LENGTH) previousRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}
