import {
  calculateTextRevision,
  createEmptyHistory,
  type HistorySection,
  type MedicalHistory,
  type Patient,
  type Plan,
} from '@sorrel/domain';
import { useCallback, useEffect } from 'react';
import {
  buildFormResponsesQuery,
  buildHistoryQuery,
  buildPatientQuery,
  buildPlanQuery,
  buildPlansQuery,
  buildSignedConsultationsQuery,
  buildTestResultsQuery,
} from '../api/patientFile';
import { PATIENT_LIST_KEY } from '../api/patients';
import type { Page } from '../api/remoteQuery';
import { usePractice } from '../auth/PracticeContext';
import { useDependencies } from '../dependencies/DependenciesContext';
import type { QuerySettings } from '../offline/cache/useCachedQuery';
import { useCache } from './useCache';
import { useCallable } from './useCallable';
import { PAGE_SIZE, usePagedQuery } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

/** A denial evicts the patient's cached file and removes their row from the cached lists. */
export function usePatient(patientId: string, settings?: QuerySettings) {
  const cache = useCache();
  const query = useRemoteQuery(buildPatientQuery(patientId), settings);
  const isDenied = query.error?.reason === 'not_allowed';

  useEffect(() => {
    if (!isDenied) return;
    void cache.updateData<Page<Patient>>(PATIENT_LIST_KEY, (page) => ({
      ...page,
      rows: page.rows.filter(({ id }) => id !== patientId),
    }));
  }, [cache, isDenied, patientId]);

  return query;
}

/** Caches the accepted fields before the mutation settles, because the listener may deliver them later. */
export function usePatientUpdate() {
  const cache = useCache();
  return useCallable('updatePatient', {
    onSuccess: (_response, { patientId, ...fields }) =>
      cache.updateData<Patient | null>(
        buildPatientQuery(patientId).key,
        (patient) => patient && { ...patient, ...fields },
      ),
  });
}

// The hooks below require `clinical.view`.

/** The data is null until a section is first recorded. */
export function useMedicalHistory(patientId: string) {
  return useRemoteQuery(buildHistoryQuery(patientId));
}

/** Caches the accepted value before the mutation settles, because the listener may deliver it later. */
export function usePregnancyUpdate() {
  const cache = useCache();
  return useCallable('updateHistorySection', {
    onSuccess: (_response, { patientId, pregnant = false }) =>
      cache.updateData<MedicalHistory | null>(buildHistoryQuery(patientId).key, (history) => ({
        ...(history ?? createEmptyHistory(patientId)),
        pregnant,
      })),
  });
}

/** Returns a function that caches a `text` that the server has accepted, unless the listener has delivered it. */
export function useHistorySectionCaching(patientId: string, section: HistorySection): (text: string) => Promise<void> {
  const cache = useCache();
  const { clock } = useDependencies();
  const { userId } = usePractice().membership;

  return function cacheHistorySection(text) {
    const metadata = { revision: calculateTextRevision(text), updatedAt: clock.getNow(), updatedBy: userId };
    return cache.updateData<MedicalHistory | null>(buildHistoryQuery(patientId).key, (cachedHistory) => {
      const history = cachedHistory ?? createEmptyHistory(patientId);
      if (history.sections[section] === text) return cachedHistory;
      return {
        ...history,
        sections: { ...history.sections, [section]: text },
        sectionMetadata: { ...history.sectionMetadata, [section]: metadata },
      };
    });
  };
}

export function useTestResults(patientId: string) {
  return usePagedQuery((rowLimit) => buildTestResultsQuery(patientId, rowLimit));
}

export function usePlans(patientId: string) {
  return usePagedQuery((rowLimit) => buildPlansQuery(patientId, rowLimit));
}

export function usePlan(patientId: string, planId: string) {
  return useRemoteQuery(buildPlanQuery(patientId, planId));
}

/** Returns a function that caches `plan`, so that its screen opens at once, offline too. */
export function usePlanCaching(): (plan: Plan) => void {
  const cache = useCache();
  return useCallback((plan) => cache.setData(buildPlanQuery(plan.patientId, plan.id), plan), [cache]);
}

/** Returns a function that also caches an accepted `plan` in its list, because the listener may deliver it later. */
export function useSavedPlanCaching(): (plan: Plan) => Promise<void> {
  const cache = useCache();
  const cachePlan = usePlanCaching();

  return function cacheSavedPlan(plan) {
    cachePlan(plan);
    return cache.updateData<Page<Plan>>(buildPlansQuery(plan.patientId, PAGE_SIZE).key, (page) => ({
      ...page,
      rows: [plan, ...page.rows.filter(({ id }) => id !== plan.id)].sort(
        (first, second) => first.state.localeCompare(second.state) || second.startDate.localeCompare(first.startDate),
      ),
    }));
  };
}

export function useSignedConsultations(patientId: string) {
  return usePagedQuery((rowLimit) => buildSignedConsultationsQuery(patientId, rowLimit));
}

export function useFormResponses(patientId: string) {
  return usePagedQuery((rowLimit) => buildFormResponsesQuery(patientId, rowLimit));
}
