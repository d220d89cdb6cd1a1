import { usePatient } from './patientFile';

/** Makes no request for an empty `patientId`. */
export function useOptionalPatient(patientId: string) {
  return usePatient(patientId, { isEnabled: patientId !== '' }).data;
}
