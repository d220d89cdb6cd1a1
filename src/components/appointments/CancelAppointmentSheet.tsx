import { yupResolver } from '@hookform/resolvers/yup';
import { cancelAppointmentSchema, type Appointment } from '@sorrel/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCancelAppointment } from '../../hooks/appointmentActions';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ControlledTextField } from '../ControlledTextField';
import { ErrorNotice } from '../ErrorNotice';
import { Sheet } from '../Sheet';
import { useSnackbar } from '../SnackbarProvider';
import { SuggestionChips } from '../SuggestionChips';
import { useDiscardConfirmation } from '../useDiscardConfirmation';

const SUGGESTED_REASONS = ['patientRequest', 'illness', 'providerUnavailable'] as const;
const resolver = yupResolver(cancelAppointmentSchema.pick(['reason']));

interface CancelAppointmentSheetProps {
  appointment: Appointment;
  onClose(): void;
}

export function CancelAppointmentSheet({ appointment, onClose }: CancelAppointmentSheetProps) {
  const { t } = useTranslation('appointment');
  const { formatDateTime } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const confirmDiscard = useDiscardConfirmation();
  const cancelAppointment = useCancelAppointment(appointment);
  const { control, getValues, handleSubmit } = useForm({ resolver, defaultValues: { reason: '' } });
  const [error, setError] = useState<unknown>();
  const suggestions: string[] = SUGGESTED_REASONS.map((reason) => t(`cancellation.reasons.${reason}`));

  const submitCancellation = handleSubmit(async ({ reason }) => {
    setError(undefined);
    await cancelAppointment(reason);
    showSnackbar(t('cancellation.success'));
    onClose();
  });

  async function requestClose() {
    const hasTypedText = !['', ...suggestions].includes(getValues('reason').trim());
    if (!hasTypedText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('cancellation.title')}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('cancellation.submit')}
            variant="danger"
            onPress={() => submitCancellation().catch(setError)}
          />
          <Button label={t('cancellation.keep')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">
        {[appointment.patientName, formatDateTime(appointment.start, 'long')].filter(Boolean).join(' · ')}
      </AppText>
      <ControlledTextField
        control={control}
        name="reason"
        label={t('cancellation.reason')}
        hint={t('cancellation.hint')}
        returnKeyType="done"
      />
      <SuggestionChips control={control} name="reason" suggestions={suggestions} />
    </Sheet>
  );
}
