import { useNavigation } from '@react-navigation/native';
import { canEditPatients, type Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { ActionButton } from '../../components/ActionButton';
import { PatientSearchList } from '../../components/patients/PatientSearchList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PatientsScreen() {
  const { t } = useTranslation(['common', 'patients']);
  const navigation = useNavigation();
  const canAddPatient = canEditPatients(usePractice().membership);
  const openPatientForm = () => navigation.navigate('PatientForm', {});

  function openPatientFile(patient: Patient) {
    Keyboard.dismiss();
    navigation.navigate('PatientFile', { patientId: patient.id });
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Patients')} />
      <PatientSearchList
        onSelect={openPatientFile}
        onAddPatient={canAddPatient ? openPatientForm : undefined}
        hasActionButton={canAddPatient}
        hasArchiveFilter
      />
      {canAddPatient && <ActionButton label={t('patients:add')} onPress={openPatientForm} />}
    </Screen>
  );
}
