import { getCalendarDate, getWallClockTime, type CalendarDate, type Instant, type WallClockTime } from '@sorrel/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getDateConventions, type DateStyle } from './dateConventions';

export type { DateStyle };
export type Formatters = ReturnType<typeof createFormatters>;

/** The options that Hermes supports on both platforms. */
type NumberOptions = Pick<
  Intl.NumberFormatOptions,
  'style' | 'currency' | 'useGrouping' | 'minimumIntegerDigits' | 'minimumFractionDigits' | 'maximumFractionDigits'
>;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing a format is far slower than using one, so instances are shared. */
function getNumberFormat(languageTag: string, options: NumberOptions): Intl.NumberFormat {
  const key = JSON.stringify([languageTag, options]);
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(languageTag, options);
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

export function createFormatters(languageTag: string, timeZone: string, is24Hour: boolean) {
  const { locale, patterns } = getDateConventions(languageTag);

  /** An instant is shown in `timeZone`; a calendar date is shown unchanged. */
  function formatDate(value: Instant | CalendarDate, style: DateStyle = 'medium'): string {
    const date = typeof value === 'string' ? value : getCalendarDate(value, timeZone);
    return format(parseISO(date), patterns[style], { locale });
  }

  function formatWallClockTime(time: WallClockTime): string {
    return format(parseISO(`2000-01-01T${time}`), is24Hour ? 'HH:mm' : 'h:mm\u00a0a', { locale });
  }

  function formatTime(instant: Instant): string {
    return formatWallClockTime(getWallClockTime(instant, timeZone));
  }

  function formatDateTime(instant: Instant, style: DateStyle = 'medium'): string {
    return `${formatDate(instant, style)}, ${formatTime(instant)}`;
  }

  /** Shows at most one decimal unless `options` says otherwise. */
  function formatDecimal(value: number, options: NumberOptions = {}): string {
    return getNumberFormat(languageTag, { maximumFractionDigits: 1, ...options })
      .format(value)
      .replace('-', '−');
  }

  function formatMoney(amount: number, currency: string): string {
    return getNumberFormat(languageTag, { style: 'currency', currency }).format(amount);
  }

  return { formatDate, formatTime, formatWallClockTime, formatDateTime, formatDecimal, formatMoney };
}
