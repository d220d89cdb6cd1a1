import { isCalendarDate } from '@sorrel/domain';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { BlurViewProps, DateTimePickerProps, NativeViews, PdfViewProps } from '../../src/platform/NativeViews';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

function DateTimePicker({ mode, value, accessibilityLabel, colorScheme, onChange }: DateTimePickerProps) {
  const [text, setText] = useState(value);
  useEffect(() => setText(value), [value]);

  function handleChangeText(nextText: string) {
    setText(nextText);
    if (mode === 'date' ? isCalendarDate(nextText) : TIME_PATTERN.test(nextText)) onChange(nextText);
  }

  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={text}
      onChangeText={handleChangeText}
      style={[styles.input, styles[colorScheme]]}
    />
  );
}

function PdfView({ accessibilityLabel, style }: PdfViewProps) {
  return <View accessible accessibilityLabel={accessibilityLabel} style={style} />;
}

function BlurView({ style }: BlurViewProps) {
  return <View style={style} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 56, fontSize: 22, textAlign: 'center' },
  dark: { color: 'white' },
  light: { color: 'black' },
});

export const fakeViews: NativeViews = { dateTimePickerPresentation: 'inline', DateTimePicker, PdfView, BlurView };
