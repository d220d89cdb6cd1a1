import { getPatientName, type Patient } from '@sorrel/domain';
import { useEffect, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/FieldFrame';
import { PatientPickerSheet } from '../../components/patients/PatientPickerSheet';
import { SelectField } from '../../components/SelectField';
import { useProviderOptions } from '../../hooks/appointments';
import { usePatient } from '../../hooks/patientFile';
import { ArchivedPatientNotice } from './ArchivedPatientNotice';
import type { BookingValues } from './bookingSchema';

interface ParticipantFieldsProps extends Pick<UseFormReturn<BookingValues>, 'control' | 'setValue'> {
  initialProviderId: string | undefined;
  onPatientRestored(): void;
}

/** The patient and the provider. Until the user chooses one, the provider is the patient's own or else the first. */
export function ParticipantFields({ control, setValue, initialProviderId, onPatientRestored }: ParticipantFieldsProps) {
  const { t } = useTranslation(['booking', 'common']);
  const providerOptions = useProviderOptions();
  const { field: patientField, fieldState: patientState } = useController({ control, name: 'patientId' });
  const { field: providerField, fieldState: providerState } = useController({ control, name: 'providerUserId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [chosenPatient, setChosenPatient] = useState<Patient>();
  const [chosenProviderId, setChosenProviderId] = useState(initialProviderId);

  const patient = usePatient(patientField.value, { isEnabled: patientField.value !== '' }).data ?? chosenPatient;
  const preferredProviderId = chosenProviderId ?? patient?.assignedUserId;
  const provider = providerOptions.find(({ value }) => value === preferredProviderId) ?? providerOptions[0];
  const providerUserId = provider?.value ?? '';
  useEffect(() => setValue('providerUserId', providerUserId), [providerUserId, setValue]);

  function selectPatient(nextPatient: Patient) {
    setChosenPatient(nextPatient);
    patientField.onChange(nextPatient.id);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('common:patient')}
        valueLabel={patient ? getPatientName(patient) : undefined}
        icon="account-search-outline"
        error={patientState.error && t('patientRequired')}
        onPress={() => setIsPickerOpen(true)}
      />
      {patient?.archived && <ArchivedPatientNotice patientId={patient.id} onRestored={onPatientRestored} />}
      <FieldFrame label={t('provider')} error={providerState.error && t('providerRequired')}>
        <ChipGroup<string> options={providerOptions} value={providerField.value} onChange={setChosenProviderId} />
      </FieldFrame>
      {isPickerOpen && (
        <PatientPickerSheet
          title={t('choosePatient')}
          canAddPatient
          onSelect={selectPatient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
