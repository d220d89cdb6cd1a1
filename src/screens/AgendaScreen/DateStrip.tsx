import { listWeekDays, type CalendarDate } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { getAppointmentTone } from '../../components/appointments/AppointmentStateBadge';
import { useToday } from '../../hooks/time';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { omitCancelled, type AppointmentsByDate } from './agendaRows';
import { StripDay, type MarkedDates } from './CalendarDay';
import { useStyles } from './styles';
import { SwipeCalendar } from './SwipeCalendar';

const MAX_DOT_COUNT = 5;

interface DateStripProps {
  date: CalendarDate;
  /** False while the list shows more than the one `date`. */
  isDateSelected: boolean;
  appointmentsByDate: AppointmentsByDate | undefined;
  onSelectDate(date: CalendarDate): void;
  onChangeWeek(weekOffset: number): void;
}

/**
 * Shows the week that contains `date`, as a month grid in which only that week's days render. The library's
 * `WeekCalendar` is not used because it can page without `onDateChanged`, leaving the strip and the list on different weeks.
 */
export function DateStrip({ date, isDateSelected, appointmentsByDate, onSelectDate, onChangeWeek }: DateStripProps) {
  const { t } = useTranslation('agenda');
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();

  function buildMarking(day: CalendarDate): MarkedDates[string] {
    const appointments = omitCancelled(appointmentsByDate?.get(day) ?? []);
    const labelParts = [
      day === today && t('today'),
      formatDate(day, 'long'),
      appointmentsByDate && t('appointmentCount', { count: appointments.length }),
    ];
    return {
      today: day === today,
      selected: isDateSelected && day === date,
      dots: appointments
        .slice(0, MAX_DOT_COUNT)
        .map(({ id, state }) => ({ key: id, color: colors[getAppointmentTone(state)] })),
      accessibilityLabel: labelParts.filter(Boolean).join(', '),
    };
  }

  return (
    <SwipeCalendar
      date={date}
      markedDates={Object.fromEntries(listWeekDays(date).map((day) => [day, buildMarking(day)]))}
      dayComponent={StripDay}
      onSelectDate={onSelectDate}
      onChangePage={onChangeWeek}
      style={styles.dateStrip}
    />
  );
}
