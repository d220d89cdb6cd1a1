export type ContactDetailKind = 'email' | 'phone';

const EMAIL_PATTERN = /[^\s@(]@(?:[^\s@.]{1,63}\.){1,8}[a-z]{2}/i;

/** Numeric text that resembles a phone number. It is removed before `PHONE_FORMATS` are matched. */
const NON_PHONE_PATTERNS = [
  // URL, except a WhatsApp link, whose path is a phone number.
  /https?:\/\/(?!wa\.me|api\.whatsapp)\S+/gi,
  // DOI.
  /\b10\.\d{4,9}\/\S+/g,
  // Labelled publication or product identifier.
  /\b(?:ISBN(?:-1[03])?|ISSN|PMID|EAN|UPC):? ?[\d-]+/gi,
  // Date.
  /(?<![\d.-])(?:\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:19|20)\d\d)\b/g,
  // Range between multiples of 50, such as 800-1200.
  /(?<![\d-])[1-9]\d{0,3}[05]0-[1-9]\d{0,3}[05]0(?![\d-])/g,
];

const PHONE_FORMATS = [
  // International: +34 612 345 678, +1 (202) 555-0142.
  /(?:\+ ?|00)[1-9](?:[ ().-]{0,2}\d){7,14}/,
  // Area code in parentheses: (11) 98765-4321.
  /\(\d{2,4}\) ?(?:9 )?\d{3,5}[ .-]?\d{4}/,
  // The Americas: 202-555-0142, 55 1234 5678.
  /\d{2,3}[ .-]\d{3,5}[ .-]\d{4}/,
  // Without an area code: 555-0142, 98765-4321.
  /(?:[2-9]\d\d|9\d{4})-\d{4}/,
  // Spain and Portugal: 612 345 678, 612 34 56 78, 91 234 56 78.
  /[26-9]\d\d(?:[ .-]?\d{3}){2}|[6-9]\d(?:\d(?:[ .-]\d\d){3}| \d{3} \d\d \d\d)/,
  // Trunk prefix: 07700 900123, 06 12 34 56 78.
  /0[1-9](?:[ .-]?\d){8,9}/,
  // Without separators.
  /\d{9,12}/,
];

const UNIT_PATTERN =
  / ?(?:%|(?:k?cal|calor[ií][ae]s|kj|[mkµμ]?g|mcg|[md]?l|iu|ui|cfu|ufc|mmol|steps|pass?os)(?![a-zà-ÿ]))/;

const PHONE_PATTERN = new RegExp(
  `(?<!\\w|\\d[.,])(?:${PHONE_FORMATS.map((format) => format.source).join('|')})(?![.,]?\\d|${UNIT_PATTERN.source})`,
  'i',
);

function containsPhoneNumber(text: string): boolean {
  // A number copied from a contacts app has non-breaking spaces and typographic hyphens.
  const normalizedText = text.replace(/[\u00a0\u202f]/g, ' ').replace(/[\u2010-\u2013]/g, '-');
  return PHONE_PATTERN.test(NON_PHONE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, '#'), normalizedText));
}

/** Returns the kinds of contact detail that `text` appears to contain. A heuristic: warn with it, never refuse. */
export function detectContactDetails(text: string): ContactDetailKind[] {
  const kinds: ContactDetailKind[] = [];
  if (EMAIL_PATTERN.test(text)) kinds.push('email');
  if (containsPhoneNumber(text)) kinds.push('phone');
  return kinds;
}
