export interface DeviceSettings {
  /** BCP 47 tags in the user's order of preference, such as `['pt-BR', 'en-US']`. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}
