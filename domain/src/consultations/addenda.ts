import { AppError } from '../AppError';
import { LIMITS } from '../limits';
import type { Language } from '../records/user';
import { getCalendarDate, getWallClockTime, type Instant } from '../time';

/** At three UTF-8 bytes per code unit, this keeps a consultation within Firestore's 1 MiB document limit. */
const MAX_NOTES_LENGTH = 3 * LIMITS.clinicalTextLength;

const HEADINGS: Record<Language, string> = { en: 'Addendum', es: 'Adenda', pt: 'Adendo' };
const HEADING_PATTERN = new RegExp(`^(${Object.values(HEADINGS).join('|')}) · [0-9-]{10} [0-9:]{5} · .*\n`, 'gm');

interface Addendum {
  text: string;
  authorName: string;
  createdAt: Instant;
  timeZone: string;
  language: Language;
}

/** Returns `notes`, unchanged, followed by the addendum under a heading with its date and author. */
export function appendAddendum(notes: string, { text, authorName, createdAt, timeZone, language }: Addendum): string {
  const dateTime = `${getCalendarDate(createdAt, timeZone)} ${getWallClockTime(createdAt, timeZone)}`;
  const separator = notes ? '\n\n' : '';
  const amendedNotes = `${notes}${separator}${HEADINGS[language]} · ${dateTime} · ${authorName}\n${text}`;
  if (amendedNotes.length > MAX_NOTES_LENGTH) {
    throw new AppError('addenda_too_long', `Notes length ${amendedNotes.length} exceeds ${MAX_NOTES_LENGTH}`, {
      maxLength: MAX_NOTES_LENGTH,
    });
  }
  return amendedNotes;
}

/** Removes the dates and authors that `appendAddendum` wrote. The addenda's text stays, because it corrects `notes`. */
export function removeAddendumHeadings(notes: string): string {
  return notes.replace(HEADING_PATTERN, '');
}
