import { getLocales, uses24HourClock } from 'react-native-localize';

import type { DeviceSettings } from '../DeviceSettings';

export const nativeSettings: DeviceSettings = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  uses24HourClock,
};
