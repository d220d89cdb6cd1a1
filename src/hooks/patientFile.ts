import { createEmptyHistory, type MedicalHistory, type Patient, type Plan } from '@sorrel/domain';
import { useCallback, useEffect } from 'react';
import {
  buildFormResponsesQuery,
  buildHistoryQuery,
  buildMeasurementsQuery,
  buildPatientQuery,
  buildPlanQuery,
  buildPlansQuery,
  buildSignedConsultationsQuery,
  buildTestResultsQuery,
} from '../api/patientFile';
import { PATIENT_LIST_KEY } from '../api/patients';
import type { Page } from '../api/remoteQuery';
import { useCache } from './useCache';
import { useCallable } from './useCallable';
import { usePagedQuery } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

/** A denial evicts the patient's cached file and removes their row from the cached lists. */
export function usePatient(patientId: string) {
  const cache = useCache();
  const query = useRemoteQuery(buildPatientQuery(patientId));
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

export function useMeasurements(patientId: string) {
  return useRemoteQuery(buildMeasurementsQuery(patientId));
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

export function useSignedConsultations(patientId: string) {
  return usePagedQuery((rowLimit) => buildSignedConsultationsQuery(patientId, rowLimit));
}

export function useFormResponses(patientId: string) {
  return usePagedQuery((rowLimit) => buildFormResponsesQuery(patientId, rowLimit));
}
