import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value with no time zone: `YYYY-MM-DD` in `date` mode, `HH:mm` in `time` mode. */
  value: string;
  accessibilityLabel: string;
  locale: string;
  is24Hour: boolean;
  colorScheme: 'dark' | 'light';
  /** An inline picker calls this on each change; a dialog calls it once, when the user accepts. */
  onChange: (value: string) => void;
  /** Called when the user cancels a dialog. An inline picker never calls it. */
  onDismiss: () => void;
}

export interface PdfViewProps {
  /** A `file://` URI. */
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface BlurViewProps {
  colorScheme: 'dark' | 'light';
  style?: StyleProp<ViewStyle>;
}

/** Components that exist only as native views. */
export interface NativeViews {
  /** `inline` (iOS) renders in place, so the caller wraps it in a sheet. `dialog` (Android) opens when mounted. */
  dateTimePickerPresentation: 'inline' | 'dialog';
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  BlurView: ComponentType<BlurViewProps>;
}
