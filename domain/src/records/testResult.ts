import { mixed, object, type InferType } from 'yup';
import { formatJsonText, isJsonObject } from './jsonText';
import { flagOrFalse, numberOrNull, requiredDate, requiredText, textOrEmpty, textOrNull } from './recordFields';

/** One line of a lab report. Each field is text as typed, and is empty when absent. */
export interface TestValue {
  name: string;
  value: string;
  unit: string;
  referenceRange: string;
}

const TEST_VALUE_KEYS = ['name', 'value', 'unit', 'referenceRange'];

/** An `entry` of any other shape is formatted whole into `value`, so that none of its content is hidden. */
function toTestValue(entry: unknown, key = ''): TestValue {
  const isTestValue = isJsonObject(entry) && Object.keys(entry).every((name) => TEST_VALUE_KEYS.includes(name));
  const fields: Record<string, unknown> = isTestValue ? entry : { value: entry };
  return {
    name: formatJsonText(fields.name ?? key),
    value: formatJsonText(fields.value),
    unit: formatJsonText(fields.unit),
    referenceRange: formatJsonText(fields.referenceRange),
  };
}

function toTestValues(storedValues: unknown): TestValue[] {
  if (storedValues === null || storedValues === '') return [];
  if (isJsonObject(storedValues)) return Object.entries(storedValues).map(([key, entry]) => toTestValue(entry, key));
  return [storedValues].flat().map((entry) => toTestValue(entry));
}

export const testResultSchema = object({
  id: requiredText,
  patientId: requiredText,
  name: textOrEmpty,
  takenOn: requiredDate,
  /** This app stores a `TestValue` array. The computer version stores any JSON, such as `{"LDL": 130}`. */
  values: mixed<TestValue[]>()
    .transform(toTestValues)
    .default(() => []),
  fileKey: textOrNull,
  /** The type detected from the file's bytes. Null for a test that another product wrote. */
  fileContentType: textOrNull,
  /** Null for a test that another product wrote. */
  createdAt: numberOrNull,
  /** True when entered in error: the record stays stored and is excluded from lists. */
  voided: flagOrFalse,
});
export type TestResult = InferType<typeof testResultSchema>;
