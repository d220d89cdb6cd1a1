import { useNavigation } from '@react-navigation/native';
import { getWeekStart } from '@sorrel/domain';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type FlatList } from 'react-native';
import { usePermission } from '../../auth/PracticeContext';
import { ActionButton } from '../../components/ActionButton';
import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { Button } from '../../components/Button';
import { EmptyState, IsEmptyStateCompactContext } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBottomInset } from '../../components/useBottomInset';
import { useMemberNames } from '../../hooks/practices';
import { useToday } from '../../hooks/time';
import { AgendaListHeader } from './AgendaListHeader';
import type { AgendaRow } from './agendaRows';
import { AgendaToolbar } from './AgendaToolbar';
import { DateStrip } from './DateStrip';
import { DayHeading } from './DayHeading';
import { useStyles } from './styles';
import { useAgendaData } from './useAgendaData';
import { useAgendaSelection } from './useAgendaSelection';

/** Below this window height, at the normal text size, the floating buttons would cover part of a full `EmptyState`. */
const MIN_TALL_WINDOW_HEIGHT = 760;

export function AgendaScreen() {
  const { t } = useTranslation(['agenda', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const getMemberName = useMemberNames();
  const canBook = usePermission('schedule.edit');
  const today = useToday();
  const selection = useAgendaSelection();
  const { listQuery, appointmentsByDate, pendingCount } = useAgendaData(selection);

  const { date, period, providerUserId, isPendingFilterOn } = selection;
  const listRef = useRef<FlatList<AgendaRow>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [date, period, isPendingFilterOn]);

  const isTodayListed = period === 'day' ? date === today : getWeekStart(date) === getWeekStart(today);
  const { height, fontScale } = useWindowDimensions();
  const isWindowTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const openBooking = () => navigation.navigate('Booking', { date, providerUserId });
  const emptyState = isPendingFilterOn ? (
    <EmptyState
      icon="calendar-check-outline"
      title={t('empty.pending')}
      action={{ label: t('showAll'), onPress: selection.togglePendingFilter }}
    />
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`empty.${period}`)}
      action={canBook && isWindowTall ? { label: t('book'), onPress: openBooking } : undefined}
    />
  );

  function renderRow({ item: row }: { item: AgendaRow }) {
    return 'date' in row ? (
      <DayHeading date={row.date} isToday={row.date === today} appointmentCount={row.appointmentCount} />
    ) : (
      <AppointmentCard appointment={row} providerName={getMemberName(row.providerUserId)} />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Agenda')} />
      <AgendaToolbar
        date={date}
        period={isPendingFilterOn ? null : period}
        onSelectDate={selection.selectDate}
        onSelectPeriod={selection.selectPeriod}
        onChangeWeek={selection.changeWeek}
      />
      <DateStrip
        date={date}
        isDateSelected={period === 'day' && !isPendingFilterOn}
        appointmentsByDate={appointmentsByDate}
        onSelectDate={selection.showDay}
        onChangeWeek={selection.changeWeek}
      />
      <IsEmptyStateCompactContext value={!isWindowTall}>
        <QueryList
          ref={listRef}
          query={listQuery}
          renderItem={renderRow}
          ListHeaderComponent={<AgendaListHeader selection={selection} pendingCount={pendingCount} />}
          emptyState={emptyState}
          hasActionButton
        />
      </IsEmptyStateCompactContext>
      {!isTodayListed && !isPendingFilterOn && (
        <View style={[styles.todayButton, { bottom: bottomInset }]}>
          <Button
            label={t('today')}
            accessibilityLabel={t('backToToday')}
            icon="calendar-today"
            variant="link"
            isCompact
            onPress={() => selection.selectDate(today)}
          />
        </View>
      )}
      {canBook && <ActionButton label={t('newAppointment')} onPress={openBooking} />}
    </Screen>
  );
}
