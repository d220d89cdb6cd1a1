import {
  buildFormResponsesQuery,
  buildHistoryQuery,
  buildMeasurementsQuery,
  buildPatientQuery,
  buildPlansQuery,
  buildSignedConsultationsQuery,
  buildTestResultsQuery,
} from '../api/patientFile';
import { usePagedQuery } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

export function usePatient(patientId: string) {
  return useRemoteQuery(buildPatientQuery(patientId));
}

// The hooks below require `clinical.view`.

/** The data is null until a section is first recorded. */
export function useMedicalHistory(patientId: string) {
  return useRemoteQuery(buildHistoryQuery(patientId));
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

export function useSignedConsultations(patientId: string) {
  return usePagedQuery((rowLimit) => buildSignedConsultationsQuery(patientId, rowLimit));
}

export function useFormResponses(patientId: string) {
  return usePagedQuery((rowLimit) => buildFormResponsesQuery(patientId, rowLimit));
}
