import { isCalendarDate, type CalendarDate, type Instant, type WallClockTime } from '@sorrel/domain';

export type ScalarAnswer =
  | { type: 'blank' }
  | { type: 'text'; value: string }
  | { type: 'number'; value: number }
  | { type: 'boolean'; value: boolean }
  | { type: 'instant'; value: Instant }
  | { type: 'date'; value: CalendarDate; time?: WallClockTime };

interface Question {
  type: 'question';
  label: string;
  answer: Answer;
}

export type Answer = ScalarAnswer | Question | { type: 'list'; items: Answer[] };

const QUESTION_KEYS = ['question', 'questionText', 'question_text', 'label', 'prompt', 'title'];
const ANSWER_KEYS = ['answer', 'answers', 'response', 'value'];
/** The keys of a question object that describe the form's structure and not the patient's answer. */
const METADATA_KEYS = ['id', 'questionId', 'question_id', 'type', 'required'];
const ISO_DATE_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:T((?:[01]\d|2[0-3]):[0-5]\d)(?::[0-5]\d(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/;

const keyCollator = new Intl.Collator(undefined, { numeric: true });

/** Turns a camelCase or snake_case `key` into words. A phrase, or an abbreviation such as HbA1c, is unchanged. */
export function formatAnswerKey(key: string): string {
  if (/\s/.test(key)) return key;
  const [firstWord = key, ...otherWords] = key
    .replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1_$2')
    .replace(/([\p{Lu}\d])(\p{Lu}\p{Ll}{2})/gu, '$1_$2')
    .split('_')
    .filter(Boolean);
  return [
    firstWord.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase()),
    ...otherWords.map((word) => (/^\p{Lu}\p{Ll}+$/u.test(word) ? word.toLowerCase() : word)),
  ].join(' ');
}

function parseText(text: string): ScalarAnswer {
  if (text === '') return { type: 'blank' };
  const [, date, time, offset] = ISO_DATE_PATTERN.exec(text) ?? [];
  if (!date || !isCalendarDate(date) || Number.isNaN(Date.parse(text))) return { type: 'text', value: text };
  return offset ? { type: 'instant', value: Date.parse(text) } : { type: 'date', value: date, time };
}

/** Reads a Firestore timestamp, or its JSON form from the cache or from the Admin SDK. */
function parseTimestamp(fields: Record<string, unknown>): ScalarAnswer | null {
  const seconds = fields.seconds ?? fields._seconds;
  if (typeof seconds !== 'number' || typeof (fields.nanoseconds ?? fields._nanoseconds) !== 'number') return null;
  const instant = new Date(seconds * 1000).getTime();
  return Number.isNaN(instant) ? null : { type: 'instant', value: instant };
}

/** Reads an object such as `{ question, answer }`. Other fields, such as a unit or a comment, follow the answer. */
function parseQuestion(fields: Record<string, unknown>): Question | null {
  const questionKey = QUESTION_KEYS.find((key) => typeof fields[key] === 'string');
  const answerKey = ANSWER_KEYS.find((key) => key in fields);
  if (!questionKey || !(answerKey || questionKey.startsWith('question'))) return null;

  const answer = parseAnswer(answerKey && fields[answerKey]);
  const otherFields = parseFields(fields, [questionKey, answerKey, ...METADATA_KEYS]);
  return {
    type: 'question',
    label: String(fields[questionKey]),
    answer: otherFields.length > 0 ? { type: 'list', items: [answer, ...otherFields] } : answer,
  };
}

/** Sorts by key, because Firestore does not preserve the order of a map's keys. */
function parseFields(fields: Record<string, unknown>, excludedKeys: (string | undefined)[] = []): Question[] {
  return Object.keys(fields)
    .filter((key) => !excludedKeys.includes(key))
    .sort((firstKey, secondKey) => keyCollator.compare(firstKey, secondKey))
    .map((key) => ({ type: 'question', label: formatAnswerKey(key), answer: parseAnswer(fields[key]) }));
}

function buildList(items: Answer[]): Answer {
  return items.length > 0 ? { type: 'list', items } : { type: 'blank' };
}

function parseAnswer(value: unknown): Answer {
  if (typeof value === 'string') return parseText(value.trim());
  if (typeof value === 'number' && Number.isFinite(value)) return { type: 'number', value };
  if (typeof value === 'boolean') return { type: 'boolean', value };
  if (Array.isArray(value)) return buildList(value.map(parseAnswer));
  if (typeof value !== 'object' || value === null) return { type: 'blank' };
  const fields = { ...value };
  return parseTimestamp(fields) ?? parseQuestion(fields) ?? buildList(parseFields(fields));
}

/** Decodes `answers` when it is an object or an array stored as JSON text. */
function decodeJsonText(answers: unknown): unknown {
  if (typeof answers !== 'string' || !/^\s*[[{]/.test(answers)) return answers;
  try {
    return JSON.parse(answers);
  } catch {
    return answers;
  }
}

/** Returns the top-level entries of `answers`, which is any JSON value. */
export function parseAnswers(answers: unknown): Answer[] {
  const answer = parseAnswer(decodeJsonText(answers));
  if (answer.type === 'blank') return [];
  return answer.type === 'list' ? answer.items : [answer];
}
