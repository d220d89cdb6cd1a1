import { calculateDailyEnergy, calculateIndicators, findConflictingWeight, measurementSchema } from '@sorrel/domain';

const TODAY = '2027-01-08';
const TIME_ZONE = 'Europe/Madrid';

function buildMeasurement({ date = TODAY, ...fields }) {
  return measurementSchema.cast({ id: date, patientId: 'patient', takenAt: Date.parse(date), ...fields });
}

function getIndicators(entries, { birthDate = '1985-06-14', sex = 'female', pregnant = false } = {}) {
  const measurements = entries.map(buildMeasurement);
  return calculateIndicators({
    patient: { birthDate, sex },
    measurements,
    pregnant,
    timeZone: TIME_ZONE,
    today: TODAY,
  });
}

describe('BMI class', () => {
  // At 200 cm the BMI is a quarter of the weight: 73.8 kg is exactly 18.45.
  test.each([
    [73.7, 18.4, 'underweight'],
    [73.8, 18.5, 'normal'],
    [99.7, 24.9, 'normal'],
    [99.8, 25, 'overweight'],
    [119.7, 29.9, 'overweight'],
    [119.8, 30, 'obesity1'],
    [139.7, 34.9, 'obesity1'],
    [139.8, 35, 'obesity2'],
    [159.7, 39.9, 'obesity2'],
    [159.8, 40, 'obesity3'],
  ])('%d kg at 200 cm is %d, %s', (weightKg, value, classification) => {
    expect(getIndicators([{ weightKg, heightCm: 200 }]).bmi).toMatchObject({ value, classification });
  });

  test('classifies 64 kg at 160 cm as overweight, in agreement with the displayed 25.0', () => {
    const { bmi } = getIndicators([{ weightKg: 64, heightCm: 160 }]);
    expect(bmi).toMatchObject({ value: 25, classification: 'overweight' });
  });

  test.each([
    ['2007-01-08', 'normal'],
    ['2007-01-09', null],
    [null, null],
  ])('with birth date %s the class is %s', (birthDate, expectedClass) => {
    expect(getIndicators([{ weightKg: 70, heightCm: 175 }], { birthDate }).bmi.classification).toBe(expectedClass);
  });

  test('gives no class to a measurement at age 8 of a patient who is now an adult', () => {
    const { bmi } = getIndicators([{ date: '1993-09-01', weightKg: 25, heightCm: 125 }]);
    expect(bmi).toMatchObject({ value: 16, classification: null });
  });

  test('determines the age from the date in the practice time zone', () => {
    const entry = { takenAt: Date.parse('2027-01-07T23:30Z'), weightKg: 70, heightCm: 175 };
    expect(getIndicators([entry], { birthDate: '2007-01-08' }).bmi.classification).toBe('normal');
  });

  test('returns the date of each input', () => {
    const { bmi } = getIndicators([{ date: '2026-08-03', heightCm: 165 }, { weightKg: 72.4 }]);
    expect([bmi.height.takenAt, bmi.weight.takenAt]).toEqual([Date.parse('2026-08-03'), Date.parse(TODAY)]);
  });
});

describe('waist-to-height ratio', () => {
  test.each([
    [78.9, 0.39, null],
    [79, 0.4, 'healthy'],
    [98.9, 0.49, 'healthy'],
    [99, 0.5, 'increased'],
    [118.9, 0.59, 'increased'],
    [119, 0.6, 'high'],
  ])('%d cm at 200 cm is %d, %s', (waistCm, value, classification) => {
    const { waistToHeight } = getIndicators([{ waistCm, weightKg: 90, heightCm: 200 }]);
    expect(waistToHeight).toMatchObject({ value, classification });
  });

  test.each([
    ['BMI 34.9', 139.7, '2007-01-08', true],
    ['BMI 35.0', 139.8, '2007-01-08', false],
    ['an unknown BMI', null, '2007-01-08', false],
    ['age 19', 90, '2007-01-09', false],
  ])('applies only to an adult with a BMI under 35: %s', (_title, weightKg, birthDate, isApplicable) => {
    const { waistToHeight } = getIndicators([{ waistCm: 100, weightKg, heightCm: 200 }], { birthDate });
    expect(waistToHeight !== null).toBe(isApplicable);
  });

  test('is absent for a waist that was measured at a BMI of 35', () => {
    const entries = [{ date: '2026-08-03', waistCm: 130, weightKg: 140, heightCm: 200 }, { weightKg: 120 }];
    expect(getIndicators(entries).waistToHeight).toBeNull();
  });
});

describe('weight loss', () => {
  // 75.96 kg is exactly 5.05% below 80 kg, and 71.96 kg is exactly 10.05% below.
  test.each([
    ['2026-07-08', 75.96, 5.1],
    ['2026-07-07', 71.96, 10.1],
    ['2026-01-08', 71.96, 10.1],
  ])('80 kg on %s and %d kg today is a loss of %d percent', (date, weightKg, lossPct) => {
    const { weightLoss } = getIndicators([{ date, weightKg: 80 }, { date: '2026-12-01', weightKg: 73 }, { weightKg }]);
    expect(weightLoss).toMatchObject({ lossPct, highestWeight: { value: 80, takenAt: Date.parse(date) } });
  });

  test.each([
    ['2026-07-08', 76],
    ['2026-07-08', 75.97],
    ['2026-07-07', 75.9],
    ['2026-01-08', 72],
    ['2026-01-07', 60],
    ['2026-12-01', 95],
  ])('80 kg on %s and %d kg today meets no criterion', (date, weightKg) => {
    expect(getIndicators([{ date, weightKg: 80 }, { weightKg }]).weightLoss).toBeNull();
  });

  test.each([
    ['2007-01-08', true],
    ['2007-01-09', false],
  ])('applies from age 20: birth date %s', (birthDate, isApplicable) => {
    const { weightLoss } = getIndicators([{ date: '2026-12-01', weightKg: 80 }, { weightKg: 70 }], { birthDate });
    expect(weightLoss !== null).toBe(isApplicable);
  });
});

describe('energy', () => {
  // 10 × 70 + 6.25 × 170 = 1762.5
  test.each([
    ['male', '1985-06-14', 1563],
    ['female', '1985-06-14', 1397],
    ['female', '2008-01-08', 1507],
    ['female', '1948-01-09', 1212],
  ])('resting energy for a %s born on %s is %d kcal', (sex, birthDate, expectedKcal) => {
    const { restingEnergy } = getIndicators([{ weightKg: 70, heightCm: 170 }], { sex, birthDate });
    expect(restingEnergy.kcalPerDay).toBe(expectedKcal);
  });

  test.each([{ birthDate: '2008-01-09' }, { birthDate: '1948-01-08' }, { sex: 'other' }, { sex: null }])(
    'resting energy is absent for %j',
    (patient) => {
      expect(getIndicators([{ weightKg: 70, heightCm: 170 }], patient).restingEnergy).toBeNull();
    },
  );

  test('resting energy is absent when the latest weight is from childhood', () => {
    expect(getIndicators([{ date: '1993-09-01', weightKg: 25, heightCm: 125 }]).restingEnergy).toBeNull();
  });

  test.each([
    ['sedentary', 1692],
    ['light', 1939],
    ['moderate', 2186],
    ['active', 2432],
    ['veryActive', 2679],
  ])('1410 kcal at activity level %s is %d kcal', (activityLevel, expectedKcal) => {
    expect(calculateDailyEnergy(1410, activityLevel)).toBe(expectedKcal);
  });
});

describe('body composition', () => {
  test('splits the weight into two masses that add up to it', () => {
    const { bodyComposition } = getIndicators([{ weightKg: 70, bodyFatPct: 22.5 }]);
    expect(bodyComposition).toMatchObject({ fatMassKg: 15.8, fatFreeMassKg: 54.2 });
  });

  test('is absent when weight and body fat were taken separately', () => {
    expect(getIndicators([{ date: '2027-01-07', weightKg: 70 }, { bodyFatPct: 22 }]).bodyComposition).toBeNull();
  });
});

test.each([
  ['2003-06-13', 17, false],
  ['2003-06-14', 18, true],
])('a height of %s, at age %d, is an input to the adult indicators: %s', (date, _age, isApplicable) => {
  const { bmi, waistToHeight, restingEnergy } = getIndicators([
    { date, heightCm: 160 },
    { weightKg: 64, waistCm: 80 },
  ]);
  expect(bmi.value).toBe(25);
  for (const result of [bmi.classification, waistToHeight, restingEnergy]) expect(result !== null).toBe(isApplicable);
});

test('pregnancy hides every indicator', () => {
  const entries = [
    { date: '2026-12-01', weightKg: 80 },
    { weightKg: 70, heightCm: 170, waistCm: 80, bodyFatPct: 30 },
  ];
  expect(Object.values(getIndicators(entries))).not.toContain(null);
  expect(Object.values(getIndicators(entries, { pregnant: true }))).toEqual([null, null, null, null, null]);
});

describe('findConflictingWeight', () => {
  function findConflict(weightKg, storedFields) {
    const storedMeasurement = buildMeasurement({ date: '2026-12-11', weightKg: 78, ...storedFields });
    return findConflictingWeight(buildMeasurement({ id: 'entry', weightKg }), [storedMeasurement], TIME_ZONE);
  }

  test.each([87, 85.9, 70.1])('returns the recent 78 kg for an entry of %d kg', (weightKg) => {
    expect(findConflict(weightKg)).toEqual({ value: 78, takenAt: Date.parse('2026-12-11') });
  });

  test.each([85.8, 70.2])('accepts %d kg, exactly 10 percent from 78 kg', (weightKg) => {
    expect(findConflict(weightKg)).toBeNull();
  });

  test.each([
    ['earlier', '2026-11-09', '2026-11-08'],
    ['later', '2027-03-09', '2027-03-10'],
  ])('compares with a weight of 60 days %s but not of 61', (_direction, includedDate, excludedDate) => {
    expect(findConflict(87, { date: includedDate })).not.toBeNull();
    expect(findConflict(87, { date: excludedDate })).toBeNull();
  });

  test.each([
    ['the measurement being corrected', { id: 'entry' }],
    ['a voided measurement', { voided: true }],
  ])('ignores %s', (_title, storedFields) => {
    expect(findConflict(87, storedFields)).toBeNull();
  });
});
