import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { BusyTimes } from '../../components/appointments/BusyTimes';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SaveFooter } from '../../components/SaveFooter';
import { ScreenContent } from '../../components/ScreenContent';
import { useSnackbar } from '../../components/SnackbarProvider';
import { StartTimeFields, toWallClockStart, type WallClockStart } from '../../components/appointments/StartTimeFields';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useStartValidator } from '../../components/appointments/useStartValidator';
import { useTimeRangeFormatter } from '../../hooks/formatters/useTimeRangeFormatter';
import { useRescheduleAppointment } from '../../hooks/appointmentActions';
import { capitalizeText } from '../../i18n/capitalizeText';
import { useFormatters } from '../../i18n/useFormatters';

export function RescheduleForm({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('booking');
  const { formatDate, formatDateTime } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const navigation = useNavigation();
  const formatTimeRange = useTimeRangeFormatter();
  const validateStart = useStartValidator();
  const rescheduleAppointment = useRescheduleAppointment(appointment);
  const currentStart = toWallClockStart(appointment.start, usePractice().practice.timezone);
  // Until the user edits it, the form follows a colleague's change of `appointment.start`.
  const [editedStart, setEditedStart] = useState<WallClockStart>();
  const chosenStart = editedStart ?? currentStart;
  const [error, setError] = useState<unknown>();
  const isChanged = chosenStart.date !== currentStart.date || chosenStart.time !== currentStart.time;
  const allowLeaving = useLeaveGuard(isChanged);

  function changeStart(start: WallClockStart) {
    setError(undefined);
    setEditedStart(start);
  }

  async function saveStart() {
    setError(undefined);
    const start = await validateStart(chosenStart);
    if (start === null) return;
    await rescheduleAppointment(start);
    showSnackbar(t('reschedule.success', { dateTime: formatDateTime(start, 'long') }));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScreenContent
      footer={
        <SaveFooter
          label={t('reschedule.submit')}
          error={error}
          isDisabled={!isChanged}
          onSave={() => saveStart().catch(setError)}
        />
      }
    >
      <Card>
        <AppText variant="label">{t('reschedule.current')}</AppText>
        <ListRow
          icon="calendar-outline"
          title={`${capitalizeText(formatDate(appointment.start, 'long'))}, ${formatTimeRange(appointment)}`}
        />
      </Card>
      <StartTimeFields value={chosenStart} onChange={changeStart} />
      <BusyTimes slot={appointment} start={chosenStart} />
    </ScreenContent>
  );
}
