import {
  buildNameSortKey,
  isLikelyDuplicate,
  isNetworkError,
  listDuplicateSearches,
  listSearchTerms,
  matchesSearchTerms,
  type Patient,
} from '@sorrel/domain';
import pTimeout from 'p-timeout';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { buildPatientQuery, PATIENT_KEY } from '../api/patientFile';
import { buildPatientListQuery, buildPatientSearchQuery, PATIENT_LIST_KEY } from '../api/patients';
import type { Page } from '../api/remoteQuery';
import { usePractice } from '../auth/PracticeContext';
import { useIsOnline } from '../offline/connectivity';
import { useCache } from './useCache';
import { PAGE_SIZE, usePagedQuery, type PagedQueryState } from './usePagedQuery';

/** On a weak connection a request fails only at its timeout, so cached matches are shown after this delay. */
const CACHED_SEARCH_DELAY_MS = 2_000;
const DUPLICATE_SEARCH_TIMEOUT_MS = 5_000;

interface PatientListState extends PagedQueryState<Patient> {
  isSearch: boolean;
  /** True when the server is unreachable or slow, so `data` contains only cached patients. */
  isCacheOnly: boolean;
}

/** Active patients come first. */
function sortPatients(patients: Patient[]): Patient[] {
  return patients
    .map((patient) => ({ patient, sortKey: `${Number(patient.archived)} ${buildNameSortKey(patient)}` }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ patient }) => patient);
}

/** Sorts each page separately, so that loading more inserts no row above the scroll position. */
function sortSearchPages(patients: Patient[]): Patient[] {
  const sortedPatients: Patient[] = [];
  for (let startIndex = 0; startIndex < patients.length; startIndex += PAGE_SIZE) {
    sortedPatients.push(...sortPatients(patients.slice(startIndex, startIndex + PAGE_SIZE)));
  }
  return sortedPatients;
}

/** Keeps the last entry of each id. */
function deduplicatePatients(patients: Patient[]): Patient[] {
  return [...new Map(patients.map((patient) => [patient.id, patient])).values()];
}

async function listCachedFilePatients(cache: ReturnType<typeof useCache>): Promise<Patient[]> {
  return (await cache.listData<Patient | null>(PATIENT_KEY)).filter((patient) => patient !== null);
}

/** Returns the patients of the cached files and lists. Undefined until they are read, and unless `isEnabled`. */
function useCachedPatients(isEnabled: boolean): Patient[] | undefined {
  const cache = useCache();
  const [patients, setPatients] = useState<Patient[]>();

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    void Promise.all([listCachedFilePatients(cache), cache.listData<Page<Patient>>(PATIENT_LIST_KEY)]).then(
      ([filePatients, pages]) => {
        if (isCurrent) setPatients([...filePatients, ...pages.flatMap((page) => page.rows)]);
      },
    );
    return () => {
      isCurrent = false;
      setPatients(undefined);
    };
  }, [cache, isEnabled]);

  return patients;
}

/**
 * Fetches each patient whose file is cached but who is missing from the loaded range of `rows`. If the patient was
 * reassigned, the denial evicts the file, which the offline search would otherwise still find.
 */
function useCachedFileRevalidation(rows: Patient[] | undefined, hasMore: boolean, isArchived: boolean): void {
  const cache = useCache();

  useEffect(() => {
    if (!rows) return;
    const listedIds = new Set(rows.map(({ id }) => id));
    const lastRow = hasMore ? rows.at(-1) : undefined;
    const isInLoadedRange = (patient: Patient) =>
      patient.archived === isArchived && (!lastRow || buildNameSortKey(patient) < buildNameSortKey(lastRow));

    void listCachedFilePatients(cache).then((patients) => {
      const missingPatients = patients.filter((patient) => !listedIds.has(patient.id) && isInLoadedRange(patient));
      return Promise.allSettled(missingPatients.map(({ id }) => cache.fetchQuery(buildPatientQuery(id))));
    });
  }, [cache, rows, hasMore, isArchived]);
}

/** Returns the matches of `searchText` or, when it has no terms, the list that `isArchived` selects. */
export function usePatientList(searchText: string, isArchived: boolean): PatientListState {
  const { membership } = usePractice();
  const terms = useMemo(() => listSearchTerms(searchText), [searchText]);
  const isSearch = terms.length > 0;
  const query = usePagedQuery((rowLimit) =>
    isSearch
      ? buildPatientSearchQuery(membership, terms, rowLimit)
      : buildPatientListQuery(membership, isArchived, rowLimit),
  );
  const isSearchPending = isSearch && !query.data && !query.error;
  const [wasSearchPending] = useDebounce(isSearchPending, CACHED_SEARCH_DELAY_MS);
  const isCacheOnly = !useIsOnline() || isNetworkError(query.error) || (isSearchPending && wasSearchPending);
  const cachedPatients = useCachedPatients(isCacheOnly);
  useCachedFileRevalidation(isSearch || isCacheOnly ? undefined : query.data, query.hasMore, isArchived);

  const data = useMemo(() => {
    if (!cachedPatients) return isSearch && query.data ? sortSearchPages(query.data) : query.data;
    const patients = deduplicatePatients([...cachedPatients, ...(query.data ?? [])]);
    return sortPatients(
      patients.filter((patient) => (isSearch ? matchesSearchTerms(patient, terms) : patient.archived === isArchived)),
    );
  }, [cachedPatients, query.data, isSearch, terms, isArchived]);

  return { ...query, data, hasMore: query.hasMore && !isCacheOnly, isSearch, isCacheOnly };
}

/** Returns a function that caches `patient` unless their file is cached, so that it opens at once, offline too. */
export function usePatientCaching(): (patient: Patient) => Promise<void> {
  const cache = useCache();
  return useCallback(
    async (patient) => {
      const query = buildPatientQuery(patient.id);
      if ((await cache.listData(query.key)).length === 0) cache.setData(query, patient);
    },
    [cache],
  );
}

/** Returns a function that lists the likely duplicates of `newPatient`. A failed or slow search finds none. */
export function useDuplicateSearch(): (newPatient: Patient) => Promise<Patient[]> {
  const cache = useCache();
  const { membership } = usePractice();

  return async function listDuplicates(newPatient) {
    const results = await Promise.allSettled(
      listDuplicateSearches(newPatient).map((terms) =>
        pTimeout(cache.fetchQuery(buildPatientSearchQuery(membership, terms, PAGE_SIZE)), {
          milliseconds: DUPLICATE_SEARCH_TIMEOUT_MS,
        }),
      ),
    );
    const candidates = results.flatMap((result) => (result.status === 'fulfilled' ? result.value.rows : []));
    // After a lost response, the search also finds `newPatient` itself.
    return deduplicatePatients(candidates).filter(
      (candidate) => candidate.id !== newPatient.id && isLikelyDuplicate(newPatient, candidate),
    );
  };
}
