import { canEditPatients, type Patient } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { Button } from '../Button';
import { NewPatientSheet } from '../patientForm/NewPatientSheet';
import { PatientSearchList } from './PatientSearchList';
import { Sheet } from '../Sheet';

interface PatientPickerSheetProps {
  title: string;
  /** Receives the chosen or newly added patient. The caller closes the sheet. */
  onSelect(patient: Patient): void;
  onClose(): void;
  /** True offers "Add patient" to members who may add one. */
  canAddPatient?: boolean;
}

export function PatientPickerSheet({ title, onSelect, onClose, canAddPatient }: PatientPickerSheetProps) {
  const { t } = useTranslation('patients');
  const { membership } = usePractice();
  const [isAdding, setIsAdding] = useState(false);

  if (isAdding) return <NewPatientSheet onSelect={onSelect} onClose={() => setIsAdding(false)} />;

  const footer =
    canAddPatient && canEditPatients(membership) ? (
      <Button label={t('add')} icon="account-plus-outline" variant="secondary" onPress={() => setIsAdding(true)} />
    ) : undefined;
  return (
    <Sheet title={title} onClose={onClose} footer={footer} isFullHeight>
      <PatientSearchList onSelect={onSelect} />
    </Sheet>
  );
}
