import { useMeasurementRows } from '../../../hooks/measurements';
import {
  useFormResponses,
  useMedicalHistory,
  usePlans,
  useSignedConsultations,
  useTestResults,
} from '../../../hooks/patientFile';

export interface SummaryPartProps {
  patientId: string;
  queries: ReturnType<typeof useSummaryQueries>;
}

/** Starts the queries of all parts together. */
export function useSummaryQueries(patientId: string) {
  return {
    history: useMedicalHistory(patientId),
    measurements: useMeasurementRows(patientId),
    consultations: useSignedConsultations(patientId),
    plans: usePlans(patientId),
    tests: useTestResults(patientId),
    forms: useFormResponses(patientId),
  };
}
