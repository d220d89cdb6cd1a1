import { number, object, string } from 'yup';
import { MEASUREMENT_FIELDS, type MeasurementField, type MeasurementValues } from '../records/measurement';
import { toMessage } from '../requestFields';
import { parseDecimalInput } from './decimals';

const MEASUREMENT_RULES = {
  weightKg: { min: 2, max: 400, unitPattern: /kg|kilo/i, reason: 'weight_invalid' },
  heightCm: { min: 40, max: 250, unitPattern: /cm/i, reason: 'height_invalid' },
  waistCm: { min: 30, max: 250, unitPattern: /cm/i, reason: 'waist_invalid' },
  bodyFatPct: { min: 2, max: 75, unitPattern: /%/, reason: 'body_fat_invalid' },
} as const;

export type MeasurementFieldErrorReason = (typeof MEASUREMENT_RULES)[MeasurementField]['reason'];

/** The four fields as typed. A blank text means that the value was not measured. */
export type MeasurementInputs = Record<MeasurementField, string>;

export interface ParsedMeasurementInputs {
  /** Null for each blank or invalid field. */
  values: MeasurementValues;
  /** Has a key for each invalid field only. */
  errors: Partial<Record<MeasurementField, MeasurementFieldErrorReason>>;
}

export function mapMeasurementFields<Value>(
  getValue: (field: MeasurementField) => Value,
): Record<MeasurementField, Value> {
  return {
    weightKg: getValue('weightKg'),
    heightCm: getValue('heightCm'),
    waistCm: getValue('waistCm'),
    bodyFatPct: getValue('bodyFatPct'),
  };
}

export function hasMeasurementValue(values: MeasurementValues): boolean {
  return MEASUREMENT_FIELDS.some((field) => values[field] !== null);
}

const valueSchemas = mapMeasurementFields((field) => {
  const { min, max, reason } = MEASUREMENT_RULES[field];
  return number().min(min, toMessage(reason)).max(max, toMessage(reason)).nullable().default(null);
});

export const measurementValuesSchema = object(valueSchemas).test(
  'has-value',
  toMessage('measurement_empty'),
  hasMeasurementValue,
);

function parseFieldInput(field: MeasurementField, text: string): number | null {
  const value = parseDecimalInput(text);
  const hasWrongUnit = /[a-z%]/i.test(text) && !MEASUREMENT_RULES[field].unitPattern.test(text);
  return !hasWrongUnit && valueSchemas[field].isValidSync(value) ? value : null;
}

function isValidFieldInput(field: MeasurementField, text: string): boolean {
  return text.trim() === '' || parseFieldInput(field, text) !== null;
}

/** Validates each of `inputs` separately. Four blank fields are not an error here: see `hasMeasurementValue`. */
export function parseMeasurementInputs(inputs: MeasurementInputs): ParsedMeasurementInputs {
  const errors: ParsedMeasurementInputs['errors'] = {};
  for (const field of MEASUREMENT_FIELDS) {
    if (!isValidFieldInput(field, inputs[field])) errors[field] = MEASUREMENT_RULES[field].reason;
  }
  return { values: mapMeasurementFields((field) => parseFieldInput(field, inputs[field])), errors };
}

/** Reports the errors of `parseMeasurementInputs` to a form resolver, and leaves the texts unchanged. */
export const measurementInputsSchema = object(
  mapMeasurementFields((field) =>
    string()
      .ensure()
      .test('measurement', toMessage(MEASUREMENT_RULES[field].reason), (text) => isValidFieldInput(field, text)),
  ),
);
