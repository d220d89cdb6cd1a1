import { hasPracticeWideScope, type Patient, type PatientFormValues } from '@sorrel/domain';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { usePractice } from '../../auth/PracticeContext';
import { useDuplicateSearch, usePatientCaching } from '../../hooks/patients';
import { useCallable } from '../../hooks/useCallable';
import { SaveFooter } from '../SaveFooter';
import { DuplicatePatientSheet } from './DuplicatePatientSheet';
import { PatientFields } from './PatientFields';
import { toPatientDetails, usePatientForm } from './usePatientForm';

/**
 * Returns the parts of the "Add patient" form, for a screen or a sheet to lay out. `onComplete` receives the new
 * patient, or the existing one that the user chose in the duplicate warning.
 */
export function usePatientCreation(onComplete: (patient: Patient) => void) {
  const { membership } = usePractice();
  const form = usePatientForm();
  const creation = useCallable('createPatient');
  const listDuplicates = useDuplicateSearch();
  const cachePatient = usePatientCaching();
  const [patientId] = useState(() => createUuid());
  const [duplicates, setDuplicates] = useState<Patient[]>([]);
  const { practiceId } = membership;

  function buildPatient(values: PatientFormValues): Patient {
    const assignedUserId = hasPracticeWideScope(membership) ? null : membership.userId;
    return { ...toPatientDetails(values), id: patientId, practiceId, assignedUserId, archived: false };
  }

  function completeForm(patient: Patient) {
    setDuplicates([]);
    void cachePatient(patient);
    onComplete(patient);
  }

  function createPatient(values: PatientFormValues) {
    setDuplicates([]);
    creation.mutate(
      { ...toPatientDetails(values), patientId, practiceId },
      { onSuccess: () => completeForm(buildPatient(values)) },
    );
  }

  async function createUniquePatient(values: PatientFormValues) {
    const likelyDuplicates = await listDuplicates(buildPatient(values));
    if (likelyDuplicates.length > 0) setDuplicates(likelyDuplicates);
    else createPatient(values);
  }

  const { isDirty, isSubmitting } = form.formState;
  return {
    isDirty,
    fields: <PatientFields control={form.control} getValues={form.getValues} setFocus={form.setFocus} />,
    footer: (
      <SaveFooter
        error={creation.error}
        isSaving={isSubmitting || creation.isPending}
        onSave={form.handleSubmit(createUniquePatient)}
      />
    ),
    duplicateSheet: duplicates.length > 0 && (
      <DuplicatePatientSheet
        duplicates={duplicates}
        onSelect={completeForm}
        onAddAnyway={form.handleSubmit(createPatient)}
        onClose={() => setDuplicates([])}
      />
    ),
  };
}
