import { addCalendarDays, type CalendarDate } from '@sorrel/domain';
import { useCallback, useState } from 'react';
import { useProviderOptions } from '../../hooks/appointments';
import { useToday } from '../../hooks/time';

export type AgendaPeriod = 'day' | 'week';
export type AgendaSelection = ReturnType<typeof useAgendaSelection>;

/** Holds what the agenda lists. Selecting a date or a period turns the pending filter off. */
export function useAgendaSelection() {
  const today = useToday();
  const providerOptions = useProviderOptions();
  // Null stands for today, so that the selection advances at midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [chosenProviderId, selectProvider] = useState<string>();
  const [period, setPeriod] = useState<AgendaPeriod>('day');
  const [isPendingFilterOn, setIsPendingFilterOn] = useState(false);
  const date = chosenDate ?? today;

  const selectDate = useCallback(
    (nextDate: CalendarDate) => {
      setChosenDate(nextDate === today ? null : nextDate);
      setIsPendingFilterOn(false);
    },
    [today],
  );
  const showDay = useCallback(
    (nextDate: CalendarDate) => {
      selectDate(nextDate);
      setPeriod('day');
    },
    [selectDate],
  );

  function selectPeriod(nextPeriod: AgendaPeriod) {
    setPeriod(nextPeriod);
    setIsPendingFilterOn(false);
  }

  return {
    date,
    period,
    isPendingFilterOn,
    providerOptions,
    /** Undefined for all providers, also when the chosen one has left the practice. */
    providerUserId: providerOptions.find(({ value }) => value === chosenProviderId)?.value,
    selectDate,
    showDay,
    selectPeriod,
    selectProvider,
    changeWeek: (weekOffset: number) => selectDate(addCalendarDays(date, weekOffset * 7)),
    togglePendingFilter: () => setIsPendingFilterOn(!isPendingFilterOn),
  };
}
