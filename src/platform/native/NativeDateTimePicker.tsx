import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../NativeViews';

type PickerMode = DateTimePickerProps['mode'];

const MONDAY_INDEX = 1;

/** The picker works in the device's time zone. Noon and 15 January avoid the hours that a clock change skips. */
function parseValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${new Date().getFullYear()}-01-15T${value}:00`);
}

function formatValue(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? joinFields([date.getFullYear(), date.getMonth() + 1, date.getDate()], '-')
    : joinFields([date.getHours(), date.getMinutes()], ':');
}

function joinFields(fields: number[], separator: string): string {
  return fields.map((field) => String(field).padStart(2, '0')).join(separator);
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, accessibilityLabel, locale, is24Hour, colorScheme } = props;

  // The Android dialog resets its selection whenever a callback's identity changes.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onChange(formatValue(mode, date)),
    [mode],
  );

  const commonProps = { mode, value: parseValue(mode, value), onValueChange: handleValueChange };
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker {...commonProps} is24Hour={is24Hour} firstDayOfWeek={MONDAY_INDEX} onDismiss={handleDismiss} />
    );
  }

  // iOS has no `is24Hour` option: the locale selects the hour cycle.
  const timeLocale = is24Hour ? 'en-GB' : 'en-US';
  return (
    <DateTimePicker
      {...commonProps}
      display="spinner"
      accessibilityLabel={accessibilityLabel}
      locale={mode === 'time' ? timeLocale : locale}
      themeVariant={colorScheme}
    />
  );
}
