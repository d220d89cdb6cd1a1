import { string } from 'yup';
import { LIMITS } from '../limits';
import { toMessage } from '../requestFields';

const EXTENSION_PATTERN = /[,;]? ?(?:x|ext\.?|ramal|#) ?\d{1,6}$/i;
const FORMATTED_NUMBER_PATTERN = /^\(?\+?[\d ()./-]+$/;
/** E.164 allows 15 digits, and an international call prefix adds up to 3. */
const DIALABLE_NUMBER_PATTERN = /^\+?\d{6,18}$/;

/** A number copied from a contacts app contains direction marks, non-breaking spaces and non-breaking hyphens. */
function normalizePhone(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the plus sign and digits of `phone`, without its extension or the trunk prefix in `+44 (0)20`. */
export function getDialableNumber(phone: string): string {
  return normalizePhone(phone)
    .replace(EXTENSION_PATTERN, '')
    .replace(/(\d) ?\(0\)/, '$1')
    .replace(/[^+\d]/g, '');
}

function isPhoneNumber(phone: string): boolean {
  return (
    FORMATTED_NUMBER_PATTERN.test(phone.replace(EXTENSION_PATTERN, '')) &&
    DIALABLE_NUMBER_PATTERN.test(getDialableNumber(phone))
  );
}

/** Keeps the grouping that the user typed. May be empty. */
export const phoneField = string()
  .transform((value: unknown) => (typeof value === 'string' ? normalizePhone(value) : value))
  .max(LIMITS.nameLength, toMessage('phone_invalid'))
  .test('phone', toMessage('phone_invalid'), (phone) => !phone || isPhoneNumber(phone));
