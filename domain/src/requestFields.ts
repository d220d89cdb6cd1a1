import { number, string } from 'yup';
import type { ErrorReason } from './AppError';
import { LIMITS } from './limits';
import { isCalendarDate } from './time';

// Fields shared by request schemas. A form and its callable validate with the same schema.

const MAX_INSTANT = Date.UTC(2200, 0, 1);

/** Type-checks a validation message. A failed test without such a message is reported as `invalid_request`. */
export function toMessage(reason: ErrorReason): string {
  return reason;
}

/** A single Firestore path segment. Firestore reserves ids that start with two underscores. */
export const idField = string()
  .required(toMessage('required'))
  .matches(/^(?!__)[\w-]{1,200}$/, { excludeEmptyString: true });

export const instantField = number().integer().min(0).max(MAX_INSTANT).required();

export const revisionField = number().integer().min(0).required();

export const calendarDateField = string()
  .required(toMessage('required'))
  .test('calendar-date', toMessage('date_invalid'), (value) => !value || isCalendarDate(value));

/** A required name or title. */
export const nameField = string()
  .trim()
  .required(toMessage('required'))
  .max(LIMITS.nameLength, toMessage('name_too_long'));

/** Free clinical text: may be empty, and is stored exactly as typed. */
export const clinicalTextField = string().defined().max(LIMITS.clinicalTextLength, toMessage('clinical_text_too_long'));

export const emailField = string()
  .trim()
  .lowercase()
  .max(LIMITS.nameLength, toMessage('name_too_long'))
  .email(toMessage('email_invalid'));
