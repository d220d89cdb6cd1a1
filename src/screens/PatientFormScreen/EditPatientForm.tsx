import { useNavigation } from '@react-navigation/native';
import type { Patient, PatientFormValues } from '@sorrel/domain';
import { useState } from 'react';
import { PatientFields } from '../../components/patientForm/PatientFields';
import { toPatientDetails, usePatientForm } from '../../components/patientForm/usePatientForm';
import { SaveFooter } from '../../components/SaveFooter';
import { ScreenContent } from '../../components/ScreenContent';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { usePatientUpdate } from '../../hooks/patientFile';

/** Sends only the edited fields, so that a colleague's concurrent change to another field is kept. */
export function EditPatientForm({ patient }: { patient: Patient }) {
  const navigation = useNavigation();
  const { control, formState, getValues, handleSubmit, setFocus } = usePatientForm(patient);
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const update = usePatientUpdate();
  const [initialFields] = useState<Record<string, unknown>>(patient);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  function savePatient(values: PatientFormValues) {
    // A failed request may have been applied, so its fields are sent again even if the user has reverted them.
    const failedRequest = update.variables ?? {};
    const changes = Object.entries(toPatientDetails(values)).filter(
      ([name, value]) => value !== initialFields[name] || name in failedRequest,
    );
    update.mutate({ ...Object.fromEntries(changes), patientId: patient.id }, { onSuccess: closeForm });
  }

  return (
    <ScreenContent
      footer={<SaveFooter error={update.error} isSaving={update.isPending} onSave={handleSubmit(savePatient)} />}
    >
      <PatientFields control={control} getValues={getValues} setFocus={setFocus} />
    </ScreenContent>
  );
}
