import type { Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../ConfirmationProvider';
import { Sheet } from '../Sheet';
import { usePatientCreation } from './usePatientCreation';

interface NewPatientSheetProps {
  onSelect(patient: Patient): void;
  onClose(): void;
}

export function NewPatientSheet({ onSelect, onClose }: NewPatientSheetProps) {
  const { t } = useTranslation(['common', 'patients']);
  const requestConfirmation = useConfirmation();
  const { isDirty, fields, footer, duplicateSheet } = usePatientCreation(onSelect);

  async function confirmClose() {
    const isConfirmed = await requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }

  return (
    <>
      <Sheet title={t('patients:add')} onClose={isDirty ? confirmClose : onClose} footer={footer}>
        {fields}
      </Sheet>
      {duplicateSheet}
    </>
  );
}
