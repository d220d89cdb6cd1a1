import { View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { MAX_CALENDAR_FONT_SCALE, useStyles } from './styles';

export type MarkedDates = NonNullable<CalendarProps['markedDates']>;

/** The props that `Calendar` passes to its `dayComponent`. Its `state` is unused: that follows the phone's date. */
interface CalendarDayProps {
  date?: DateData;
  marking?: MarkedDates[string];
  onPress?(date?: DateData): void;
}

function DayNumber({ date, marking }: CalendarDayProps) {
  return (
    <AppText
      variant="bodyStrong"
      color={marking?.today ? 'primary' : 'text'}
      maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
    >
      {date?.day}
    </AppText>
  );
}

export function WeekdayName({ date }: { date: string }) {
  const { formatDate } = useFormatters();
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
      style={useStyles().weekdayName}
    >
      {formatDate(date, 'weekday')}
    </AppText>
  );
}

/** Renders nothing for a date that has no marking. */
export function StripDay({ date, marking, onPress }: CalendarDayProps) {
  const styles = useStyles();
  if (!date || !marking) return null;
  return (
    <Touchable
      aria-label={marking.accessibilityLabel}
      aria-selected={marking.selected}
      hitSlop={2}
      onPress={() => onPress?.(date)}
      style={[styles.stripDay, marking.selected && styles.selectedStripDay]}
    >
      <WeekdayName date={date.dateString} />
      <DayNumber date={date} marking={marking} />
      <View style={styles.dots}>
        {marking.dots?.map(({ key, color }) => (
          <View key={key} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

export function MonthDay({ date, marking, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  if (!date) return null;
  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'long')}
      aria-selected={marking?.selected}
      onPress={() => onPress?.(date)}
      style={[styles.monthDay, marking?.selected && styles.selectedMonthDay]}
    >
      <DayNumber date={date} marking={marking} />
    </Touchable>
  );
}
