import type { Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../Sheet';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { usePatientCreation } from './usePatientCreation';

interface NewPatientSheetProps {
  onSelect(patient: Patient): void;
  onClose(): void;
}

export function NewPatientSheet({ onSelect, onClose }: NewPatientSheetProps) {
  const { t } = useTranslation('patients');
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty, fields, footer, duplicateSheet } = usePatientCreation(onSelect);

  async function confirmClose() {
    if (await confirmDiscard()) onClose();
  }

  return (
    <>
      <Sheet title={t('add')} onClose={isDirty ? confirmClose : onClose} footer={footer}>
        {fields}
      </Sheet>
      {duplicateSheet}
    </>
  );
}
