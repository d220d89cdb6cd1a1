import { StackActions, useNavigation } from '@react-navigation/native';
import type { Patient } from '@sorrel/domain';
import { usePatientCreation } from '../../components/patientForm/usePatientCreation';
import { ScreenContent } from '../../components/ScreenContent';
import { useLeaveGuard } from '../../components/useLeaveGuard';

export function NewPatientForm() {
  const navigation = useNavigation();
  const { isDirty, fields, footer, duplicateSheet } = usePatientCreation(openPatientFile);
  const allowLeaving = useLeaveGuard(isDirty);

  function openPatientFile(patient: Patient) {
    allowLeaving();
    navigation.dispatch(StackActions.replace('PatientFile', { patientId: patient.id }));
  }

  return (
    <>
      <ScreenContent footer={footer}>{fields}</ScreenContent>
      {duplicateSheet}
    </>
  );
}
