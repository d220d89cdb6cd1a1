import type { AssignPatientRequest, CreatePatientRequest, UpdatePatientRequest } from './requests';

export { getBirthDateError, parseBirthDateInput, toBirthDateInput, type BirthDateInput } from './birthDate';
export * from './duplicates';
export { getDialableNumber } from './phone';
export * from './requests';
export { buildNameSortKey, buildSearchTokens, listSearchTerms, matchesSearchTerms } from './search';

export interface PatientsCallables {
  createPatient(request: CreatePatientRequest): void;
  updatePatient(request: UpdatePatientRequest): void;
  assignPatient(request: AssignPatientRequest): void;
}

export type PatientsErrorReason = 'birth_date_incomplete' | 'birth_year_invalid' | 'date_in_future' | 'phone_invalid';
