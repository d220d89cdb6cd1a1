import { getReferenceRangeStatus, testResultFormSchema, testResultSchema } from '@sorrel/domain';

test.each([
  ['69.9', '70-100', 'below'],
  ['70', '70-100', 'within'],
  ['100', '70 to 100 mg/dL', 'within'],
  ['100.1 mg/dL', '70-100', 'above'],
  ['5,2', '3.5 – 5.0', 'above'],
  ['5.7%', '4% a 5,6%', 'above'],
  ['200', '< 200', 'above'],
  ['200', '<=200', 'within'],
  ['40', '>40', 'below'],
  ['40', '≥ 40', 'within'],
  ['−2.5', '-1 - 1', 'below'],
  ['<5', '5-10', 'below'],
  ['>1000', '200-900', 'above'],
  ['<8', '5-10', 'unknown'],
  ['2.150', '0.4-4.0', 'within'],
  ['1.020', '1.005-1.030', 'within'],
  ['95,000', '150,000-400,000', 'below'],
  ['1.200,5', '200-900', 'above'],
  ['1,200', '200-900', 'ambiguous'],
  ['Positive', 'Negative', 'unknown'],
  ['1:80', '<1:40', 'unknown'],
  ['85', '100-70', 'unknown'],
  ['130', '', 'unknown'],
])('the value %j with the reference range %j is %s', (value, referenceRange, expectedStatus) => {
  expect(getReferenceRangeStatus({ value, referenceRange })).toBe(expectedStatus);
});

test('the form rejects a value whose status depends on the meaning of its separator', () => {
  const values = [{ name: 'B12', value: '1,200', referenceRange: '200-900' }];
  const formValues = { name: 'Vitamins', takenOn: '2027-01-02', values };
  expect(() => testResultFormSchema.validateSync(formValues)).toThrow('test_value_ambiguous');
});

test.each([
  [{ LDL: 130 }, [{ name: 'LDL', value: '130', unit: '', referenceRange: '' }]],
  [{ Ketones: 0 }, [{ name: 'Ketones', value: '0' }]],
  [{ LDL: { value: 130, unit: 'mg/dL' } }, [{ name: 'LDL', value: '130', unit: 'mg/dL' }]],
  [{ Lipids: { LDL: 130, HDL: [58, 60] } }, [{ name: 'Lipids', value: 'LDL: 130, HDL: 58, 60' }]],
  [[{ name: 'TSH', value: 2.4 }], [{ name: 'TSH', value: '2.4' }]],
  ['Normal', [{ name: '', value: 'Normal' }]],
  [null, []],
  [undefined, []],
])('parses the stored values %j into rows', (values, expectedValues) => {
  const storedFields = { id: 'test', patientId: 'patient', takenOn: '2027-01-02', values };
  expect(testResultSchema.validateSync(storedFields, { stripUnknown: true }).values).toMatchObject(expectedValues);
});
