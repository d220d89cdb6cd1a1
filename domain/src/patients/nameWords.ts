/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

export const APOSTROPHE_PATTERN = /['‘’ʼ`´]/g;

/** Splits `text` into words with no case, diacritics or punctuation: `O’Neil-Ruíz` gives `oneil` and `ruiz`. */
export function listNormalizedWords(text: string): string[] {
  const baseText = text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Diacritic}\p{Cf}]/gu, '');
  const normalizedText = Array.from(baseText, (letter) => LETTER_REPLACEMENTS[letter] ?? letter).join('');
  return normalizedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
