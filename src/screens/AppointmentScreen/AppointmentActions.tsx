import { useNavigation } from '@react-navigation/native';
import { buildConsultationId, getAppointmentActions, hasPermission, type Appointment } from '@sorrel/domain';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CancelAppointmentSheet } from '../../components/appointments/CancelAppointmentSheet';
import { ConfirmAppointmentButton } from '../../components/appointments/ConfirmAppointmentButton';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useMarkNoShow } from '../../hooks/appointmentActions';
import { useClockValue } from '../../hooks/time';
import { styles } from './styles';

interface AppointmentActionsProps {
  appointment: Appointment;
  canOpenFile: boolean;
}

function SecondaryButton(props: ComponentProps<typeof Button>) {
  return <Button variant="secondary" isCompact style={styles.secondaryAction} {...props} />;
}

/** The actions that the appointment's state and the user's permissions allow. */
export function AppointmentActions({ appointment, canOpenFile }: AppointmentActionsProps) {
  const { t } = useTranslation('appointment');
  const navigation = useNavigation();
  const { membership } = usePractice();
  const { clock } = useDependencies();
  const { showError } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const markNoShow = useMarkNoShow(appointment);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  const { id: appointmentId, patientId } = appointment;
  const canEdit = hasPermission(membership, 'schedule.edit');
  const { canConfirm, canReschedule, canCancel } = getAppointmentActions(appointment, clock.getNow());
  const canMarkNoShow = useClockValue((now) => getAppointmentActions(appointment, now).canMarkNoShow);
  const canRecordConsultations =
    hasPermission(membership, 'clinical.view') && hasPermission(membership, 'clinical.edit');

  function startConsultation() {
    const consultationId = buildConsultationId(appointmentId, membership.userId);
    navigation.navigate('Consultation', { consultationId, patientId, appointmentId });
  }

  async function confirmNoShow() {
    const isConfirmed = await requestConfirmation({
      title: t('noShow.title'),
      message: t('noShow.message'),
      confirmLabel: t('noShow.submit'),
      cancelLabel: t('cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await markNoShow().catch(showError);
  }

  return (
    <View style={styles.actions}>
      {canEdit && canConfirm && <ConfirmAppointmentButton appointment={appointment} />}
      {canRecordConsultations && canOpenFile && appointment.state === 'confirmed' && (
        <Button label={t('actions.startConsultation')} icon="stethoscope" onPress={startConsultation} />
      )}
      <ButtonRow>
        {canOpenFile && (
          <SecondaryButton
            label={t('actions.openFile')}
            onPress={() => navigation.navigate('PatientFile', { patientId })}
          />
        )}
        {canEdit && canReschedule && (
          <SecondaryButton
            label={t('actions.reschedule')}
            onPress={() => navigation.navigate('Reschedule', { appointmentId })}
          />
        )}
        {canEdit && canCancel && (
          // Nested, so that the two destructive actions wrap together.
          <ButtonRow>
            {canMarkNoShow && <SecondaryButton label={t('actions.noShow')} variant="danger" onPress={confirmNoShow} />}
            <SecondaryButton label={t('actions.cancel')} variant="danger" onPress={() => setIsCancelSheetOpen(true)} />
          </ButtonRow>
        )}
      </ButtonRow>
      {isCancelSheetOpen && (
        <CancelAppointmentSheet appointment={appointment} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </View>
  );
}
