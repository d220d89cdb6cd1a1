import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { usePermission, usePractice } from '../../auth/PracticeContext';
import { ControlledTextField } from '../../components/ControlledTextField';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { StartTimeFields } from '../../components/appointments/StartTimeFields';
import { SuggestionChips } from '../../components/SuggestionChips';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useStartValidator } from '../../components/appointments/useStartValidator';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useCallable } from '../../hooks/useCallable';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { BookingBusyTimes } from './BookingBusyTimes';
import { bookingSchema, parseDuration, type BookingValues } from './bookingSchema';
import { getDefaultStart } from './getDefaultStart';
import { ParticipantFields } from './ParticipantFields';
import { styles } from './styles';

const SUGGESTED_TYPES = ['followUp', 'firstVisit', 'online'] as const;
const SUGGESTED_DURATIONS = ['30', '45', '60', '90'];
const resolver = yupResolver(bookingSchema);

export function BookingScreen({ navigation, route: { params } }: ScreenProps<'Booking'>) {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const { clock } = useDependencies();
  const { timezone } = usePractice().practice;
  const canViewSchedule = usePermission('schedule.view');
  const validateStart = useStartValidator();
  const [appointmentId] = useState(() => createUuid());
  const { control, setValue, setFocus, handleSubmit, subscribe, formState } = useForm<BookingValues>({
    resolver,
    defaultValues: {
      patientId: params.patientId ?? '',
      providerUserId: '',
      type: t('types.followUp'),
      durationText: '45',
      start: getDefaultStart(params.date, clock.getNow(), timezone),
    },
  });
  // The provider is filled in automatically, so it is not an unsaved change.
  const allowLeaving = useLeaveGuard(Object.keys(formState.dirtyFields).some((name) => name !== 'providerUserId'));
  const createAppointment = useCallable('createAppointment', {
    onSuccess(_response, { start }) {
      showSnackbar(t('success', { dateTime: formatDateTime(start, 'long') }));
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  // An error such as an overlap describes the submitted values, so any edit clears it.
  const { error, reset: clearError } = createAppointment;
  useEffect(() => {
    if (error) return subscribe({ formState: { values: true }, callback: clearError });
  }, [error, clearError, subscribe]);

  const submitBooking = handleSubmit(async ({ durationText, start: chosenStart, ...fields }) => {
    const start = await validateStart(chosenStart);
    if (start === null) return;
    createAppointment.mutate({ ...fields, appointmentId, start, durationMin: parseDuration(durationText) });
  });

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenContent
        footer={
          <SaveFooter label={t('submit')} error={error} isSaving={createAppointment.isPending} onSave={submitBooking} />
        }
      >
        <ParticipantFields
          control={control}
          setValue={setValue}
          initialProviderId={params.providerUserId}
          onPatientRestored={clearError}
        />
        <Controller
          control={control}
          name="start"
          render={({ field }) => <StartTimeFields value={field.value} onChange={field.onChange} />}
        />
        {canViewSchedule && <BookingBusyTimes control={control} appointmentId={appointmentId} />}
        <View style={styles.fieldWithSuggestions}>
          <ControlledTextField
            control={control}
            name="type"
            label={t('type')}
            onNext={() => setFocus('durationText')}
          />
          <SuggestionChips
            control={control}
            name="type"
            suggestions={SUGGESTED_TYPES.map((type) => t(`types.${type}`))}
          />
        </View>
        <View style={styles.fieldWithSuggestions}>
          <ControlledTextField
            control={control}
            name="durationText"
            label={t('duration')}
            suffix={t('minuteUnit')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <SuggestionChips
            control={control}
            name="durationText"
            suggestions={SUGGESTED_DURATIONS}
            suffix={t('minuteUnit')}
          />
        </View>
      </ScreenContent>
    </Screen>
  );
}
