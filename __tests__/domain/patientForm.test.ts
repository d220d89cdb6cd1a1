import { createPatientFormSchema, getDialableNumber, parseBirthDateInput, toBirthDateInput } from '@sorrel/domain';

function validateForm(fields) {
  const defaults = { firstName: 'Ana', lastName: 'Ruiz', sex: 'female', birthDate: toBirthDateInput('1990-03-01') };
  return createPatientFormSchema('2027-01-08').validateSync({ ...defaults, ...fields });
}

test.each(['1990-03-01', '2000-02-29', '1900-01-01', '2027-01-08'])(
  'keeps the birth date %s through an edit',
  (date) => {
    expect(parseBirthDateInput(validateForm({ birthDate: toBirthDateInput(date) }).birthDate)).toBe(date);
  },
);

test('accepts a day and month with no leading zero', () => {
  const { birthDate } = validateForm({ birthDate: { day: '1', month: ' 3', year: '1946 ' } });
  expect(parseBirthDateInput(birthDate)).toBe('1946-03-01');
});

test.each([
  ['1', '3', '25', 'birth_year_invalid'],
  ['31', '12', '1899', 'birth_year_invalid'],
  ['29', '2', '1990', 'date_invalid'],
  ['3', '13', '1990', 'date_invalid'],
  ['x', '3', '1990', 'date_invalid'],
  ['', '3', '1990', 'birth_date_incomplete'],
  ['9', '1', '2027', 'date_in_future'],
])('rejects day %j, month %j and year %j with %s', (day, month, year, reason) => {
  expect(() => validateForm({ birthDate: { day, month, year } })).toThrow(reason);
});

test.each([
  ['+1 (202) 555-0142', '+12025550142'],
  ['(+34) 600.55.01.42', '+34600550142'],
  ['\u202a+1\u00a0202\u2011555\u20110142\u202c', '+12025550142'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['202 555 0142 ext. 12', '2025550142'],
  [' ', ''],
])('accepts the phone %j, dialed as %j', (phone, expectedNumber) => {
  expect(getDialableNumber(validateForm({ phone }).phone)).toBe(expectedNumber);
});

test.each(['0142', 'ask her son', '600 55O 142', '202 555 0142 / 202 555 0143'])('rejects the phone %j', (phone) => {
  expect(() => validateForm({ phone })).toThrow('phone_invalid');
});

test('trims and lowercases the email address', () => {
  expect(validateForm({ email: ' Ana@Example.com ' }).email).toBe('ana@example.com');
});
