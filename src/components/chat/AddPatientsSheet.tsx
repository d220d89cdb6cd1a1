import { getPatientName, type Patient } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import type { GroupMember } from './GroupMemberList';
import { PatientSearchList } from '../patients/PatientSearchList';
import { Sheet } from '../Sheet';
import { useSnackbar } from '../SnackbarProvider';

interface AddPatientsSheetProps {
  /** The group's current patients. They are shown as selected and cannot be deselected. */
  memberIds: string[];
  /** The caller closes the sheet. A rejection is shown in it and keeps the selection. */
  onAdd(patients: GroupMember[]): void | Promise<void>;
  onClose(): void;
}

/** Selects several patients to add to a group. */
export function AddPatientsSheet({ memberIds, onAdd, onClose }: AddPatientsSheetProps) {
  const { t } = useTranslation('chat');
  const { showSnackbar } = useSnackbar();
  const [selection, setSelection] = useState<GroupMember[]>([]);
  const [addError, setAddError] = useState<unknown>(null);
  const selectedIds = selection.map(({ id }) => id);

  function togglePatient(patient: Patient) {
    if (memberIds.includes(patient.id)) showSnackbar(t('group.alreadyMember'));
    else if (selectedIds.includes(patient.id)) setSelection(selection.filter(({ id }) => id !== patient.id));
    else setSelection([...selection, { id: patient.id, name: getPatientName(patient) }]);
  }

  async function addSelection() {
    setAddError(null);
    try {
      await onAdd(selection);
    } catch (error) {
      setAddError(error);
    }
  }

  const footer = (
    <>
      <ErrorNotice error={addError} />
      <Button
        label={selection.length > 0 ? t('group.addSelected', { count: selection.length }) : t('group.addPatients')}
        isDisabled={selection.length === 0}
        onPress={addSelection}
      />
    </>
  );

  return (
    <Sheet title={t('group.addPatients')} onClose={onClose} footer={footer} isFullHeight>
      <PatientSearchList selectedIds={[...memberIds, ...selectedIds]} onSelect={togglePatient} />
    </Sheet>
  );
}
