import { buildPatientQuery } from '../api/patientFile';
import { useRemoteQuery } from './useRemoteQuery';

/** Makes no request for an empty `patientId`. */
export function useOptionalPatient(patientId: string) {
  return useRemoteQuery(buildPatientQuery(patientId), { isEnabled: patientId !== '' }).data;
}
