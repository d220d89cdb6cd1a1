import type { Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PatientRow } from '../patients/PatientRow';
import { Sheet } from '../Sheet';
import { useDemographicsFormatter } from '../../hooks/formatters/useDemographicsFormatter';

interface DuplicatePatientSheetProps {
  duplicates: Patient[];
  onSelect(patient: Patient): void;
  onAddAnyway(): unknown;
  onClose(): void;
}

export function DuplicatePatientSheet({ duplicates, onSelect, onAddAnyway, onClose }: DuplicatePatientSheetProps) {
  const { t } = useTranslation('patients');
  const formatDemographics = useDemographicsFormatter();

  return (
    <Sheet
      title={t('duplicate.title')}
      onClose={onClose}
      footer={<Button label={t('duplicate.addAnyway')} variant="secondary" onPress={onAddAnyway} />}
    >
      <AppText color="textSecondary">{t('duplicate.message', { count: duplicates.length })}</AppText>
      {duplicates.map((patient) => (
        <PatientRow key={patient.id} patient={patient} demographics={formatDemographics(patient)} onPress={onSelect} />
      ))}
    </Sheet>
  );
}
