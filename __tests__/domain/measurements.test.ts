import {
  calculateBmi,
  listMeasurementRows,
  measurementInputsSchema,
  measurementSchema,
  measurementValuesSchema,
  parseDecimalInput,
  parseMeasurementInputs,
} from '@sorrel/domain';
import fc from 'fast-check';
import { buildRunParameters } from '../support/buildRunParameters';

fc.configureGlobal(buildRunParameters(10_000, 500_000));

const BLANK_INPUTS = { weightKg: '', heightCm: '', waistCm: '', bodyFatPct: '' };

/** Each entry's `takenAt` defaults to its index. */
function buildRows(...entries) {
  return listMeasurementRows(
    entries.map((fields, index) =>
      measurementSchema.cast({ id: `id-${index}`, takenAt: index, ...fields }, { assert: false }),
    ),
  );
}

describe('parseDecimalInput', () => {
  test.each(['81,5', '81.5', ' 81,5 kg', '81.50KG', '81,5\u00a0%'])('parses %j as 81.5', (text) => {
    expect(parseDecimalInput(text)).toBe(81.5);
  });

  test.each(['8l', '1e2', '-70', '70.5.1', '', ' ', ',', 'kg', '7 0', '0x10', '150 lb'])('rejects %j', (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  });

  test('parses any decimal to the same number with either separator, padding or a unit', () => {
    const property = fc.property(
      fc.nat(400_000),
      fc.constantFrom('.', ','),
      fc.constantFrom('', ' ', '\t'),
      fc.constantFrom('', 'kg', ' cm', ' %'),
      (thousandths, separator, padding, unit) => {
        const text = padding + String(thousandths / 1000).replace('.', separator) + unit + padding;
        return parseDecimalInput(text) === thousandths / 1000;
      },
    );
    fc.assert(property);
  });

  test('returns null or a finite unsigned number for any text', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(...'019.,-e kg') }), (text) => {
      const value = parseDecimalInput(text);
      return value === null || (Number.isFinite(value) && value >= 0);
    });
    fc.assert(property, { examples: [['9'.repeat(400)]] });
  });
});

describe('measurement validation', () => {
  describe.each([
    ['weightKg', [2, 400], [1.9, 400.1], 'weight_invalid'],
    ['heightCm', [40, 177, 250], [1.68, 39.9, 250.1], 'height_invalid'],
    ['waistCm', [30, 250], [29.9, 250.1], 'waist_invalid'],
    ['bodyFatPct', [2, 75], [1.9, 75.1], 'body_fat_invalid'],
  ])('%s', (field, validValues, invalidValues, reason) => {
    test.each(validValues)('accepts %d as a number and as text', (value) => {
      expect(measurementValuesSchema.validateSync({ [field]: value })[field]).toBe(value);
      expect(parseMeasurementInputs({ ...BLANK_INPUTS, [field]: String(value) }).values[field]).toBe(value);
    });

    test.each(invalidValues)('rejects %d as a number and as text', (value) => {
      expect(() => measurementValuesSchema.validateSync({ [field]: value })).toThrow(reason);
      expect(() => measurementInputsSchema.validateSync({ [field]: String(value) })).toThrow(reason);
    });
  });

  test('accepts only the unit of the field', () => {
    const { errors } = parseMeasurementInputs({ ...BLANK_INPUTS, weightKg: '168 cm', heightCm: '168 cm' });
    expect(errors).toEqual({ weightKg: 'weight_invalid' });
  });

  test('requires at least one value', () => {
    const { values } = parseMeasurementInputs(BLANK_INPUTS);
    expect(() => measurementValuesSchema.validateSync(values)).toThrow('measurement_empty');
  });

  test('reports an invalid field and still parses the others', () => {
    expect(parseMeasurementInputs({ ...BLANK_INPUTS, weightKg: '8l', waistCm: '85,5' })).toEqual({
      values: { weightKg: null, heightCm: null, waistCm: 85.5, bodyFatPct: null },
      errors: { weightKg: 'weight_invalid' },
    });
  });
});

describe('calculateBmi', () => {
  test.each([
    [70, 175, 22.9],
    [48, 160, 18.8],
    [64, 160, 25],
  ])('%d kg and %d cm give %d', (weightKg, heightCm, expectedBmi) => {
    expect(calculateBmi(weightKg, heightCm)).toBe(expectedBmi);
  });

  test('equals exact integer arithmetic, rounded half up', () => {
    // The constant heights often produce a BMI exactly halfway between two tenths.
    const heightsMm = fc.oneof(fc.integer({ min: 400, max: 2500 }), fc.constantFrom(400, 800, 1000, 1600, 2000));
    const property = fc.property(fc.integer({ min: 200, max: 40_000 }), heightsMm, (decagrams, heightMm) => {
      const denominator = BigInt(heightMm) ** 2n;
      const expectedTenths = (2n * BigInt(decagrams) * 100_000n + denominator) / (2n * denominator);
      return calculateBmi(decagrams / 100, heightMm / 10) === Number(expectedTenths) / 10;
    });
    fc.assert(property);
  });
});

describe('listMeasurementRows', () => {
  test('lists non-voided entries newest first', () => {
    const rows = buildRows({ takenAt: 20 }, { takenAt: 40, voided: true }, { takenAt: 10 }, { takenAt: 30 });
    expect(rows.map((row) => row.takenAt)).toEqual([30, 20, 10]);
  });

  test('keeps a past BMI when a later height is added', () => {
    const rows = buildRows({ heightCm: 125 }, { weightKg: 25 }, { heightCm: 140 });
    expect(rows[1]).toMatchObject({ bmi: 16, effectiveHeight: { value: 125, takenAt: 0 } });
  });

  test('uses the first later height when there is no earlier one', () => {
    const rows = buildRows({ weightKg: 25 }, { heightCm: 125 }, { heightCm: 140 });
    expect(rows[2]).toMatchObject({ bmi: 16, effectiveHeight: { value: 125, takenAt: 1 } });
  });

  test.each([{ heightCm: 175, voided: true }, { heightCm: 0 }])('calculates no BMI from %j', (heightEntry) => {
    expect(buildRows(heightEntry, { weightKg: 70 })[0].bmi).toBeNull();
  });

  test('compares each field with the previous entry that has it', () => {
    const rows = buildRows({ heightCm: 165, waistCm: 88 }, { weightKg: 73.6 }, { weightKg: 72.4, waistCm: 86 });
    expect(rows[0].changes).toEqual({
      weightKg: { difference: -1.2, previousTakenAt: 1 },
      bmi: { difference: -0.4, previousTakenAt: 1 },
      waistCm: { difference: -2, previousTakenAt: 0 },
    });
  });
});
