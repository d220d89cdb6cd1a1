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

/** Not every combining mark: the vowel signs of Indic scripts distinguish names. */
const IGNORED_CHARACTER_PATTERN = /[\p{Diacritic}\p{Script=Inherited}\p{Cf}]/gu;

export const APOSTROPHE_PATTERN = /['‘’ʼ`´]/g;

/** Splits `text` into words with no case, diacritics or punctuation: `O’Neil-Ruíz` gives `oneil` and `ruiz`. */
export function listNormalizedWords(text: string): string[] {
  const baseText = text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '');
  const normalizedText = Array.from(baseText, (letter) => LETTER_REPLACEMENTS[letter] ?? letter).join('');
  return normalizedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
