import { Platform } from 'react-native';

import type { NativeViews } from '../NativeViews';
import { NativeBlurView } from './NativeBlurView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfView } from './NativePdfView';

/** The getters defer loading, as in `createNativeDevice`. */
export const nativeViews: NativeViews = {
  dateTimePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  BlurView: NativeBlurView,
  get DateTimePicker() {
    return NativeDateTimePicker;
  },
  get PdfView() {
    return NativePdfView;
  },
};
