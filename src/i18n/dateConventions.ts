import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';

const DAY_FIRST_PATTERNS = {
  /** 8 Jan 2027 */
  medium: 'd MMM yyyy',
  /** Friday 8 January */
  long: 'EEEE d MMMM',
  /** Fri, 8 Jan 2027 */
  weekdayDate: 'EEE, d MMM yyyy',
  /** 8 Jan */
  dayMonth: 'd MMM',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
  /** Jan 2027 */
  shortMonthYear: 'MMM yyyy',
  /** Jan */
  month: 'MMM',
  /** Fri */
  weekday: 'EEE',
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

interface DateConventions {
  locale: Locale;
  /** date-fns format patterns. */
  patterns: Record<DateStyle, string>;
}

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  medium: 'MMM d, yyyy',
  long: 'EEEE, MMMM d',
  weekdayDate: 'EEE, MMM d, yyyy',
  dayMonth: 'MMM d',
};
const SPANISH_AND_PORTUGUESE_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  long: "EEEE, d 'de' MMMM",
  monthYear: "MMMM 'de' yyyy",
};

/** In `ptBR` the abbreviated weekday (`EEE`) is a whole word, and the short one (`EEEEEE`) lacks the accent of `sáb`. */
const PORTUGUESE_LOCALE: Locale = {
  ...ptBR,
  localize: {
    ...ptBR.localize,
    day(dayIndex, options) {
      const weekday = ptBR.localize.day(dayIndex, options);
      return options?.width === 'abbreviated' ? weekday.slice(0, 3) : weekday;
    },
  },
};

const MONTH_FIRST_LANGUAGE_TAGS = ['en', 'en-US', 'en-CA', 'en-PH'];

export function isMonthFirst(languageTag: string): boolean {
  return MONTH_FIRST_LANGUAGE_TAGS.includes(languageTag);
}

export function getDateConventions(languageTag: string): DateConventions {
  if (languageTag.startsWith('es')) return { locale: es, patterns: SPANISH_AND_PORTUGUESE_PATTERNS };
  if (languageTag.startsWith('pt')) return { locale: PORTUGUESE_LOCALE, patterns: SPANISH_AND_PORTUGUESE_PATTERNS };
  return { locale: enUS, patterns: isMonthFirst(languageTag) ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS };
}
