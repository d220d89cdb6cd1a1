import type { Appointment } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useConfirmAppointment } from '../../hooks/appointmentActions';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../Button';
import { useSnackbar } from '../SnackbarProvider';

interface ConfirmAppointmentButtonProps {
  appointment: Appointment;
  /** True for a list row, where the accessible name also gives the appointment's time. */
  isCompact?: boolean;
}

export function ConfirmAppointmentButton({ appointment, isCompact }: ConfirmAppointmentButtonProps) {
  const { t } = useTranslation('appointment');
  const { formatTime } = useFormatters();
  const { showError } = useSnackbar();
  const confirmAppointment = useConfirmAppointment(appointment);
  const announceSuccess = () => AccessibilityInfo.announceForAccessibility(t('confirmed'));

  return (
    <Button
      label={t('actions.confirm')}
      accessibilityLabel={isCompact ? t('actions.confirmAt', { time: formatTime(appointment.start) }) : undefined}
      icon={isCompact ? undefined : 'check'}
      isCompact={isCompact}
      onPress={() => confirmAppointment().then(announceSuccess, showError)}
    />
  );
}
