import type { CalendarDate, Instant } from '@sorrel/domain';

/** The examples are en-GB. */
const DATE_STYLES = {
  /** 8 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 Jan 2027 */
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Fri */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type Formatters = ReturnType<typeof createFormatters>;

/** Constructing an `Intl` format is far slower than using one, so instances are shared by locale and options. */
function memoizeFormat<Options, Format>(IntlFormat: new (languageTag: string, options: Options) => Format) {
  const formats = new Map<string, Format>();
  return (languageTag: string, options: Options): Format => {
    const key = JSON.stringify([languageTag, options]);
    const format = formats.get(key) ?? new IntlFormat(languageTag, options);
    formats.set(key, format);
    return format;
  };
}

const getDateFormat = memoizeFormat<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>(Intl.DateTimeFormat);
const getNumberFormat = memoizeFormat<Intl.NumberFormatOptions, Intl.NumberFormat>(Intl.NumberFormat);

export function createFormatters(languageTag: string, timeZone: string, is24Hour: boolean) {
  const timeOptions: Intl.DateTimeFormatOptions = is24Hour
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12', timeZone };

  /** An instant is shown in `timeZone`; a calendar date is shown unchanged. */
  function formatDate(value: Instant | CalendarDate, style: DateStyle = 'medium'): string {
    const options = { ...DATE_STYLES[style], timeZone: typeof value === 'string' ? 'UTC' : timeZone };
    return getDateFormat(languageTag, options).format(new Date(value));
  }

  function formatTime(instant: Instant): string {
    return getDateFormat(languageTag, timeOptions).format(instant);
  }

  /** `time` is `HH:mm`. */
  function formatWallClockTime(time: string): string {
    return getDateFormat(languageTag, { ...timeOptions, timeZone: 'UTC' }).format(new Date(`2000-01-01T${time}:00Z`));
  }

  function formatDateTime(instant: Instant, style: DateStyle = 'medium'): string {
    return `${formatDate(instant, style)}, ${formatTime(instant)}`;
  }

  /** Shows at most one decimal unless `options` says otherwise. */
  function formatDecimal(value: number, options: Intl.NumberFormatOptions = {}): string {
    return getNumberFormat(languageTag, { maximumFractionDigits: 1, ...options })
      .format(value)
      .replace('-', '−');
  }

  /** Like `formatDecimal`, with a sign on every non-zero value. */
  function formatChange(value: number): string {
    return formatDecimal(value, { signDisplay: 'exceptZero' });
  }

  function formatMoney(amount: number, currency: string): string {
    return getNumberFormat(languageTag, { style: 'currency', currency }).format(amount);
  }

  return { formatDate, formatTime, formatWallClockTime, formatDateTime, formatDecimal, formatChange, formatMoney };
}
