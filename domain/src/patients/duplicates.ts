import { getPatientName, type Patient } from '../records/patient';
import { listNormalizedWords } from './nameWords';
import { getPhoneSuffix, listSearchTerms, matchesSearchTerms } from './search';

type PatientIdentity = Pick<Patient, 'firstName' | 'lastName' | 'birthDate' | 'phone'>;

/** The first word of each name, since a middle name or a second surname is often omitted. */
function listPrimaryNameTerms({ firstName, lastName }: PatientIdentity): string[] {
  return [firstName, lastName].flatMap((name) => listSearchTerms(name).slice(0, 1));
}

/** Ignores either spacing or word order. */
function hasSameName(first: PatientIdentity, second: PatientIdentity): boolean {
  const firstWords = listNormalizedWords(getPatientName(first));
  const secondWords = listNormalizedWords(getPatientName(second));
  return firstWords.join('') === secondWords.join('') || firstWords.sort().join() === secondWords.sort().join();
}

/** Returns the terms of each search (at most two) whose results are the candidates for `isLikelyDuplicate`. */
export function listDuplicateSearches(newPatient: PatientIdentity): string[][] {
  const searches = [listPrimaryNameTerms(newPatient), listSearchTerms(getPhoneSuffix(newPatient.phone))];
  return searches.filter((terms) => terms.length > 0);
}

/** True for the same name, the same phone, or the same birth date with a matching first name and surname. */
export function isLikelyDuplicate(newPatient: PatientIdentity, candidate: PatientIdentity): boolean {
  const phoneSuffix = getPhoneSuffix(newPatient.phone);
  return (
    hasSameName(newPatient, candidate) ||
    (phoneSuffix !== '' && phoneSuffix === getPhoneSuffix(candidate.phone)) ||
    (newPatient.birthDate === candidate.birthDate && matchesSearchTerms(candidate, listPrimaryNameTerms(newPatient)))
  );
}
