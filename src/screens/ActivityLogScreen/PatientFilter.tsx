import { getPatientName, type Patient } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PatientPickerSheet } from '../../components/patients/PatientPickerSheet';
import { styles } from './styles';

interface PatientFilterProps {
  /** Null selects every patient. */
  patient: Patient | null;
  onChange(patient: Patient | null): void;
}

export function PatientFilter({ patient, onChange }: PatientFilterProps) {
  const { t } = useTranslation('activity');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = patient ? getPatientName(patient) : t('allPatients');

  function selectPatient(selectedPatient: Patient) {
    setIsPickerOpen(false);
    onChange(selectedPatient);
  }

  return (
    <View style={styles.filterBar}>
      <Button
        label={label}
        accessibilityLabel={`${t('filter')}, ${label}`}
        icon="filter-variant"
        variant="secondary"
        isCompact
        onPress={() => setIsPickerOpen(true)}
        style={styles.filterButton}
      />
      {patient && <IconButton icon="close" label={t('clearFilter')} onPress={() => onChange(null)} />}
      {isPickerOpen && (
        <PatientPickerSheet title={t('filter')} onSelect={selectPatient} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}
