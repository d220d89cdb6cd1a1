import { useNavigation } from '@react-navigation/native';
import { canEditPatients, type Patient } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { useConfirmation } from '../../components/ConfirmationProvider';
import type { SheetOption } from '../../components/OptionSheet';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { usePatientUpdate } from '../../hooks/patientFile';
import { AssignmentSheet } from './AssignmentSheet';
import { PersonalDetails } from './PersonalDetails';
import { useContactActions } from './useContactActions';

export function PatientMenu({ patient, title }: { patient: Patient; title: string }) {
  const { t } = useTranslation(['patientFile', 'patients']);
  const navigation = useNavigation();
  const { membership } = usePractice();
  const requestConfirmation = useConfirmation();
  const { showSnackbar, showError } = useSnackbar();
  const { emailPatient } = useContactActions(patient);
  const [openSheet, setOpenSheet] = useState<'details' | 'assignment'>();
  const closeSheet = () => setOpenSheet(undefined);
  const archival = usePatientUpdate();

  async function archivePatient() {
    const isConfirmed = await requestConfirmation({
      title: t('archive.title'),
      message: t('archive.message'),
      confirmLabel: t('archive.confirm'),
    });
    if (!isConfirmed) return;
    await archival.mutateAsync({ patientId: patient.id, archived: true });
    showSnackbar(t('archive.done'));
  }

  const options: SheetOption[] = [
    { title: t('details'), icon: 'card-account-details-outline', onPress: () => setOpenSheet('details') },
  ];
  if (emailPatient) options.push({ title: t('email'), icon: 'email-outline', onPress: emailPatient });
  if (canEditPatients(membership)) {
    const openPatientForm = () => navigation.navigate('PatientForm', { patientId: patient.id });
    options.push({ title: t('patients:edit'), icon: 'pencil-outline', onPress: openPatientForm });
    if (membership.role === 'owner') {
      const openAssignment = () => setOpenSheet('assignment');
      options.push({ title: t('assignment.action'), icon: 'account-switch-outline', onPress: openAssignment });
    }
    if (!patient.archived) {
      options.push({
        title: t('archive.action'),
        icon: 'archive-outline',
        onPress: () => archivePatient().catch(showError),
      });
    }
  }

  return (
    <>
      <OverflowMenu title={title} options={options} />
      {openSheet === 'details' && (
        <Sheet title={title} onClose={closeSheet}>
          <PersonalDetails patient={patient} />
        </Sheet>
      )}
      {openSheet === 'assignment' && <AssignmentSheet patient={patient} onClose={closeSheet} />}
    </>
  );
}
