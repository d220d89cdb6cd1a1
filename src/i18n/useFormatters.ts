import { createContext, use, useMemo } from 'react';
import { createFormatters, type Formatters } from './createFormatters';
import { useLocale } from './LocaleProvider';

/** The active practice's time zone. No screen shows an instant before a practice is active. */
export const TimeZoneContext = createContext('UTC');

export function useFormatters(): Formatters {
  const { languageTag, is24Hour } = useLocale();
  const timeZone = use(TimeZoneContext);
  return useMemo(() => createFormatters(languageTag, timeZone, is24Hour), [languageTag, timeZone, is24Hour]);
}
