import {
  getCalendarDate,
  getWallClockTime,
  toInstant,
  type CalendarDate,
  type Instant,
  type WallClockTime,
} from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { DateTimeField } from '../DateTimeField';
import { ErrorNotice } from '../ErrorNotice';

/** An appointment's start in the practice's time zone. */
export interface WallClockStart {
  date: CalendarDate;
  time: WallClockTime;
}

export function toWallClockStart(instant: Instant, timeZone: string): WallClockStart {
  return { date: getCalendarDate(instant, timeZone), time: getWallClockTime(instant, timeZone) };
}

interface StartTimeFieldsProps {
  value: WallClockStart;
  onChange(value: WallClockStart): void;
}

/** The date and time of an appointment, with an error under them while a clock change skips that time. */
export function StartTimeFields({ value: { date, time }, onChange }: StartTimeFieldsProps) {
  const { t } = useTranslation('booking');
  const { fontScale } = useWindowDimensions();
  const isSkippedTime = toInstant(date, time, usePractice().practice.timezone) === null;

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.field, { flexBasis: 210 * fontScale }]}>
          <DateTimeField
            mode="date"
            label={t('date')}
            value={date}
            onChange={(nextDate) => onChange({ date: nextDate, time })}
          />
        </View>
        <View style={[styles.field, { flexBasis: 128 * fontScale }]}>
          <DateTimeField
            mode="time"
            label={t('time')}
            value={time}
            onChange={(nextTime) => onChange({ date, time: nextTime })}
          />
        </View>
      </View>
      <ErrorNotice error={isSkippedTime && 'time_nonexistent'} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 14 },
  field: { flexGrow: 1, flexShrink: 1 },
});
