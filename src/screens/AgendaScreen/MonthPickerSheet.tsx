import { addCalendarDays, listWeekDays, type CalendarDate } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useToday } from '../../hooks/time';
import { capitalizeText } from '../../i18n/capitalizeText';
import { useFormatters } from '../../i18n/useFormatters';
import { MonthDay, WeekdayName } from './CalendarDay';
import { useStyles } from './styles';
import { SwipeCalendar } from './SwipeCalendar';

interface MonthPickerSheetProps {
  selectedDate: CalendarDate;
  onSelectDate(date: CalendarDate): void;
  onClose(): void;
}

/** Thirty days before or after the 15th of a month is always in the adjacent month. */
function getAdjacentMonthDate(date: CalendarDate, monthOffset: number): CalendarDate {
  return addCalendarDays(`${date.slice(0, 7)}-15`, monthOffset * 30);
}

export function MonthPickerSheet({ selectedDate, onSelectDate, onClose }: MonthPickerSheetProps) {
  const { t } = useTranslation('agenda');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const monthTitle = capitalizeText(formatDate(visibleDate, 'monthYear'));
  useAnnouncement(monthTitle);

  function changeMonth(monthOffset: number) {
    setVisibleDate((date) => getAdjacentMonthDate(date, monthOffset));
  }

  function selectDate(date: CalendarDate) {
    onClose();
    onSelectDate(date);
  }

  return (
    <Sheet title={t('chooseDate')} onClose={onClose}>
      <View style={styles.monthHeader}>
        <IconButton icon="chevron-left" label={t('previousMonth')} onPress={() => changeMonth(-1)} />
        <AppText role="heading" variant="bodyStrong" style={styles.monthTitle}>
          {monthTitle}
        </AppText>
        <IconButton icon="chevron-right" label={t('nextMonth')} onPress={() => changeMonth(1)} />
      </View>
      <View style={styles.monthBody}>
        <View aria-hidden style={styles.weekdayRow}>
          {listWeekDays(today).map((date) => (
            <View key={date} style={styles.weekdayCell}>
              <WeekdayName date={date} />
            </View>
          ))}
        </View>
        <SwipeCalendar
          date={visibleDate}
          markedDates={{ [today]: { today: true }, [selectedDate]: { selected: true, today: selectedDate === today } }}
          hideExtraDays
          dayComponent={MonthDay}
          onSelectDate={selectDate}
          onChangePage={changeMonth}
          style={styles.monthGrid}
        />
      </View>
    </Sheet>
  );
}
