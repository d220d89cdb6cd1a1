import { useNavigation } from '@react-navigation/native';
import {
  hasMeasurementValue,
  parseMeasurementInputs,
  type Measurement,
  type SaveMeasurementRequest,
} from '@sorrel/domain';
import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useWeightConfirmation } from '../../components/clinical/useWeightConfirmation';
import { useMeasurementMutations } from '../../hooks/measurements';
import { useFormatters } from '../../i18n/useFormatters';
import type { MeasurementFormValues } from './formValues';

interface MeasurementFormActionsProps {
  form: UseFormReturn<MeasurementFormValues>;
  entry: Omit<SaveMeasurementRequest, 'values'>;
  /** Undefined for a new entry. */
  measurement: Measurement | undefined;
}

/** Owns the dirty state and the requests, so that a change in either renders no input. */
export function MeasurementFormActions({ form, entry, measurement }: MeasurementFormActionsProps) {
  const { t } = useTranslation(['measurements', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const confirmWeight = useWeightConfirmation(entry.patientId);
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const [error, setError] = useState<unknown>();
  const { saveMutation, voidMutation } = useMeasurementMutations(entry.patientId, setError);

  function closeForm(message: string) {
    showSnackbar(message);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveMeasurement(inputs: MeasurementFormValues) {
    const { values } = parseMeasurementInputs(inputs);
    if (!hasMeasurementValue(values)) return setError('measurement_empty');
    const isWeightChanged = values.weightKg !== measurement?.weightKg || entry.takenAt !== measurement.takenAt;
    if (isWeightChanged && !(await confirmWeight({ ...entry, weightKg: values.weightKg }))) return;
    saveMutation.mutate({ ...entry, values }, { onSuccess: () => closeForm(t('form.saved')) });
  }

  function submitForm() {
    setError(undefined);
    return form.handleSubmit(saveMeasurement)();
  }

  async function deleteMeasurement({ id, takenAt }: Measurement) {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message', { date: formatDate(takenAt) }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setError(undefined);
    voidMutation.mutate({ measurementId: id }, { onSuccess: () => closeForm(t('deletion.done')) });
  }

  return (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        {measurement && (
          <Button
            label={t('common:actions.delete')}
            variant="danger"
            isBusy={voidMutation.isPending}
            isDisabled={saveMutation.isPending}
            onPress={() => deleteMeasurement(measurement)}
          />
        )}
        <Button
          label={t('common:actions.save')}
          isBusy={saveMutation.isPending}
          isDisabled={voidMutation.isPending}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
}
