import { getPatientName, type Patient } from '../records/patient';
import { APOSTROPHE_PATTERN, listNormalizedWords } from './nameWords';
import { getDialableNumber } from './phone';

// These three bound a patient's tokens, each of which is an index entry, at 2 × 12 × 20 + 7 = 487.
const MAX_WORD_COUNT_PER_NAME = 12;
const MAX_PREFIX_LENGTH = 20;
/** The last seven digits are the same with or without a country code or trunk prefix. */
const MAX_PHONE_SUFFIX_LENGTH = 7;

const MAX_TERM_COUNT = 10;
const DIGITS_PATTERN = /^\d+$/;
/** Scripts in which a full name is written with no space between its parts. */
const UNSPACED_SCRIPT_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

type SearchablePatient = Pick<Patient, 'firstName' | 'lastName' | 'phone'>;

/** Counts code points, so that no prefix ends in half of a surrogate pair. */
function getPrefix(word: string, length: number): string {
  return Array.from(word).slice(0, length).join('');
}

function listPrefixes(word: string): string[] {
  return Array.from(getPrefix(word, MAX_PREFIX_LENGTH), (_letter, index) => getPrefix(word, index + 1));
}

/** Returns the words of `name`, also concatenated (`delacruz`) and split at apostrophes (`neil`). */
function listIndexedWords(name: string, otherName: string): string[] {
  const unspacedName = UNSPACED_SCRIPT_PATTERN.test(name) ? name + otherName : name;
  const words = new Set([
    listNormalizedWords(unspacedName).join(''),
    ...listNormalizedWords(name),
    ...listNormalizedWords(name.replace(APOSTROPHE_PATTERN, ' ')),
  ]);
  return [...words].slice(0, MAX_WORD_COUNT_PER_NAME);
}

/** Returns the longest indexed suffix of `phone`, or an empty string when it has no digit. */
export function getPhoneSuffix(phone: string | null): string {
  return getDialableNumber(phone ?? '')
    .replace(/\D/g, '')
    .slice(-MAX_PHONE_SUFFIX_LENGTH);
}

/** Maps each name prefix and phone suffix to true. A key has no punctuation, so it is a valid field path segment. */
export function buildSearchTokens({ firstName, lastName, phone }: SearchablePatient): Record<string, true> {
  const words = [...listIndexedWords(firstName, lastName), ...listIndexedWords(lastName, firstName)];
  const phoneSuffix = getPhoneSuffix(phone);
  const phoneTokens = Array.from(phoneSuffix, (_digit, index) => phoneSuffix.slice(index));
  return Object.fromEntries([...words.flatMap(listPrefixes), ...phoneTokens].map((token) => [token, true]));
}

/** Orders patients by their displayed name, ignoring case and diacritics. */
export function buildNameSortKey(patient: Pick<Patient, 'firstName' | 'lastName'>): string {
  return listNormalizedWords(getPatientName(patient)).join(' ');
}

/** Returns the keys that `searchTokens` must all contain to match `searchText`. Its digit groups form one term. */
export function listSearchTerms(searchText: string): string[] {
  const words = listNormalizedWords(searchText);
  const phoneTerm = getPhoneSuffix(words.filter((word) => DIGITS_PATTERN.test(word)).join(''));
  const nameTerms = words
    .filter((word) => !DIGITS_PATTERN.test(word))
    .map((word) => getPrefix(word, MAX_PREFIX_LENGTH));
  return [...new Set([...nameTerms, phoneTerm])].filter((term) => term !== '').slice(0, MAX_TERM_COUNT);
}

/** Evaluates the search query for `terms` on a cached `patient`. */
export function matchesSearchTerms(patient: SearchablePatient, terms: readonly string[]): boolean {
  const searchTokens = buildSearchTokens(patient);
  return terms.every((term) => searchTokens[term] === true);
}
