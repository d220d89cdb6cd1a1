import { detectContactDetails, replyFormSchema, threadFormSchema } from '@sorrel/domain';

describe('post schemas', () => {
  test('accepts a body of 5,000 characters', () => {
    expect(replyFormSchema.isValidSync({ body: 'a'.repeat(5000) })).toBe(true);
  });

  test.each([
    ['post_too_long', { body: 'a'.repeat(5001) }],
    ['required', { body: ' \n ' }],
    ['name_too_long', { title: 'a'.repeat(201) }],
  ])('rejects a thread with the reason %s', (reason, fields) => {
    expect(() => threadFormSchema.validateSync({ title: 'Title', body: 'Body', ...fields })).toThrow(reason);
  });
});

describe('detectContactDetails', () => {
  test.each(['ana@example.com', '(José.Pérez+1@clínica.example.br)', 'ANA@EXAMPLE.COM'])(
    'detects the email address %s',
    (address) => {
      expect(detectContactDetails(`Write to ${address}.`)).toEqual(['email']);
    },
  );

  test.each([
    '+1 (202) 555-0142',
    '(202) 555-0142',
    '202-555-0142',
    '202.555.0142',
    '1-800-555-0142',
    '202-500-1200',
    '555-0142',
    '+34 612 345 678',
    '+34612345678',
    '0034 612 345 678',
    '612345678',
    '612 345 678',
    '612 34 56 78',
    '91 234 56 78',
    '(11) 98765-4321',
    '11 98765-4321',
    '98765-4321',
    '+55 11 98765-4321',
    '55 1234 5678',
    '07700 900123',
    '06 12 34 56 78',
    '+1\u00a0202\u2011555\u20110142',
    'https://wa.me/34612345678',
  ])('detects the phone number %s', (phoneNumber) => {
    expect(detectContactDetails(`Call ${phoneNumber} later, please.`)).toEqual(['phone']);
  });

  test.each([
    'Vitamin D 50,000 IU weekly, then 800-1000 IU a day',
    'B12 1000 mcg and 1.2-1.6 g/kg of protein',
    '1000000000 CFU, or 200.000.000 UFC',
    'From 2027-01-08 to 08/02/2027 10:30, and 01.03.2027 09:00',
    'Between 2019-2024 the range was 800-1200',
    '1500-1800 kcal, 1.500–1.800 kcal or 925-1275 kcal',
    'Week 12 1500-1800',
    'Plans of 1200 1500 1800 2000',
    'Weights 82.5 81.9 80.4 79.8',
    'Glucose 110 125 140',
    'Change: +1.5 2.0 1.8 2.2 kg',
    'Open 09:00-14:00 and 16:00-20:00',
    'doi:10.1056/NEJMoa1800389 and 10.1177/0148607115621863',
    'https://example.com/articles/123456789',
    'PMID: 29897866, ISBN 978-0-323-63655-1',
    'Follow @nutrition.tips, or take 2 scoops @ 7.30am',
  ])('finds nothing in "%s"', (text) => {
    expect(detectContactDetails(text)).toEqual([]);
  });

  test('reports both kinds in one text', () => {
    expect(detectContactDetails('ana@example.com, 612345678.')).toEqual(['email', 'phone']);
  });
});
