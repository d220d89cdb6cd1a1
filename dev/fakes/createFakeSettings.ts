import type { DeviceSettings } from '../../src/platform/DeviceSettings';

export interface FakeSettings extends DeviceSettings {
  setLanguageTags(languageTags: string[]): void;
  set24HourClock(isEnabled: boolean): void;
}

export function createFakeSettings(): FakeSettings {
  let currentLanguageTags = ['en-GB'];
  let is24HourClock = true;

  return {
    getLanguageTags: () => currentLanguageTags,
    uses24HourClock: () => is24HourClock,
    setLanguageTags(languageTags) {
      currentLanguageTags = languageTags;
    },
    set24HourClock(isEnabled) {
      is24HourClock = isEnabled;
    },
  };
}
