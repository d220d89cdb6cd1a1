import { hasPracticeWideScope, type Appointment } from '@sorrel/domain';
import { useEffect, useRef } from 'react';
import { usePractice } from '../../auth/PracticeContext';
import { usePatient } from '../../hooks/patientFile';

/** Returns the patient of `appointment`. An associate can be the provider for a patient who is out of their scope. */
export function useAppointmentPatient({ patientId, state }: Appointment) {
  const isPracticeWide = hasPracticeWideScope(usePractice().membership);
  const { data: patient, error, refetch } = usePatient(patientId);
  const isDenied = error?.reason === 'not_allowed';
  const stateAtLastRequest = useRef(state);

  // Confirming assigns an unassigned patient to the associate, and a denied listener does not restart by itself.
  useEffect(() => {
    if (!isDenied || stateAtLastRequest.current === state) return;
    stateAtLastRequest.current = state;
    void refetch();
  }, [isDenied, state, refetch]);

  return {
    patient,
    canOpenFile: isPracticeWide ? !isDenied : Boolean(patient),
    isOutOfScope: !isPracticeWide && isDenied,
  };
}
