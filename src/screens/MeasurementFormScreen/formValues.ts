import {
  calendarDateField,
  getCalendarDate,
  getDayRange,
  getWallClockTime,
  measurementInputsSchema,
  toInstant,
  toMessage,
  type CalendarDate,
  type Instant,
  type MeasurementInputs,
} from '@sorrel/domain';

export type MeasurementFormValues = MeasurementInputs & { date: CalendarDate };

export function buildFormSchema(today: CalendarDate) {
  return measurementInputsSchema.shape({
    date: calendarDateField.test('not-in-future', toMessage('date_in_future'), (date) => date <= today),
  });
}

/** Returns the instant on `date` with the wall-clock time of `instant`, or `instant` itself if it is on `date`. */
export function replaceDate(instant: Instant, date: CalendarDate, timeZone: string): Instant {
  const originalDate = getCalendarDate(instant, timeZone);
  if (date === originalDate) return instant;
  const elapsedMs = instant - getDayRange(originalDate, timeZone).start;
  // `toInstant` is null when a clock change on `date` skips that time.
  return (
    toInstant(date, getWallClockTime(instant, timeZone), timeZone) ?? getDayRange(date, timeZone).start + elapsedMs
  );
}
