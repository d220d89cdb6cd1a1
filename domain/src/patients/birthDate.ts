import type { ErrorReason } from '../AppError';
import { isCalendarDate, type CalendarDate } from '../time';

export const MIN_BIRTH_DATE: CalendarDate = '1900-01-01';

/** A birth date as typed into three separate fields. */
export interface BirthDateInput {
  day: string;
  month: string;
  year: string;
}

/** Returns three empty fields for a null `birthDate`. */
export function toBirthDateInput(birthDate: CalendarDate | null): BirthDateInput {
  const [year = '', month = '', day = ''] = birthDate?.split('-') ?? [];
  return { day, month, year };
}

/** The result is a valid date only when `getBirthDateError` returns null for the same fields. */
export function parseBirthDateInput({ day, month, year }: BirthDateInput): CalendarDate {
  return [year, month, day].map((text) => text.trim().padStart(2, '0')).join('-');
}

/** Returns null when `input` is a date from `MIN_BIRTH_DATE` to `today`. A year such as `25` is ambiguous. */
export function getBirthDateError(input: BirthDateInput, today: CalendarDate): ErrorReason | null {
  if ([input.day, input.month, input.year].some((text) => text.trim() === '')) return 'birth_date_incomplete';
  if (!/^\d{4}$/.test(input.year.trim())) return 'birth_year_invalid';

  const birthDate = parseBirthDateInput(input);
  if (!isCalendarDate(birthDate)) return 'date_invalid';
  if (birthDate < MIN_BIRTH_DATE) return 'birth_year_invalid';
  return birthDate > today ? 'date_in_future' : null;
}
