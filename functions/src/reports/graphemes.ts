/** A flag, or a character with its marks, skin tone and joined emoji. `Intl.Segmenter` is quadratic on long text. */
const GRAPHEME_PATTERN =
  /\p{RI}{2}|.(?:\u200D\p{Extended_Pictographic}|\p{Grapheme_Extend}|\p{Emoji_Modifier}){0,8}/gsu;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}
