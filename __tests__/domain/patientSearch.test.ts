import {
  buildNameSortKey,
  buildSearchTokens,
  isLikelyDuplicate,
  listDuplicateSearches,
  listSearchTerms,
  matchesSearchTerms,
} from '@sorrel/domain';
import fc from 'fast-check';
import { buildRunParameters } from '../support/buildRunParameters';

fc.configureGlobal(buildRunParameters(100, 20_000));

const CHLOE = { firstName: 'Chloé', lastName: 'Bélanger', birthDate: '1999-04-02', phone: '+1 (202) 555-0142' };

function matchesSearchText(patientFields, searchText) {
  const terms = listSearchTerms(searchText);
  return terms.length > 0 && matchesSearchTerms({ ...CHLOE, ...patientFields }, terms);
}

describe('patient search', () => {
  test.each([
    'belanger',
    'BÉLA',
    'chloe bel',
    'belanger chloe',
    'bel chl',
    'Bélanger, C.',
    '0142',
    '555-0142',
    'chl 42',
  ])('%j finds Chloé Bélanger', (searchText) => {
    expect(matchesSearchText({}, searchText)).toBe(true);
  });

  test.each(['chloe martin', 'langer', '0143', '202', 'constructor'])(
    '%j does not find Chloé Bélanger',
    (searchText) => {
      expect(matchesSearchText({}, searchText)).toBe(false);
    },
  );

  test.each(['oneil', "o'neil", 'o´neil', 'o neil', 'ruiz', 'oneilruiz', 'O’Neil-Ruiz'])(
    '%j finds Ana O’Neil-Ruiz',
    (searchText) => {
      expect(matchesSearchText({ firstName: 'Ana', lastName: 'O’Neil-Ruiz' }, searchText)).toBe(true);
    },
  );

  test.each([
    ['soren kjaer', 'Søren', 'Kjær'],
    ['strauss', 'Jürgen', 'Strauß'],
    ['lukasz walesa', 'Łukasz', 'Wałęsa'],
    ['ipek yilmaz', 'İpek', 'Yılmaz'],
    ['duc nguyen', 'Đức', 'Nguyễn'],
    ['vanderberg', 'Sanne', 'van der Berg'],
    ['петр ИВАН', 'Пётр', 'Иванов'],
    ['ΚΩΣ', 'Κώστας', 'Παπάς'],
    ['احمد', 'أَحْمَد', 'حداد'],
    ['王小明', '小明', '王'],
    ['김민', '민준', '김'],
    ['शर्मा', 'प्रिया', 'शर्मा'],
  ])('%j finds %s %s', (searchText, firstName, lastName) => {
    expect(matchesSearchText({ firstName, lastName }, searchText)).toBe(true);
  });

  test.each([
    ['+1 (202) 555-0142', '202 555 0142'],
    ['+44 7700 900123', '07700 900123'],
    ['+34 600 550 142', '0034600550142'],
  ])('the phone numbers %j and %j find each other', (firstPhone, secondPhone) => {
    expect(matchesSearchText({ phone: firstPhone }, secondPhone)).toBe(true);
    expect(matchesSearchText({ phone: secondPhone }, firstPhone)).toBe(true);
  });

  test('excludes an extension from the phone suffix', () => {
    expect(matchesSearchText({ phone: '202-555-0142 ext. 12' }, '0142')).toBe(true);
  });

  test('returns no term for punctuation alone', () => {
    expect(listSearchTerms(' +(./* ')).toEqual([]);
  });

  test('builds a sort key with no case or diacritics', () => {
    expect(buildNameSortKey({ firstName: 'Álex', lastName: 'Østergård' })).toBe('alex ostergard');
  });
});

describe('search token properties', () => {
  test('any name and phone give a bounded number of valid field path segments', () => {
    const texts = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
    const property = fc.property(texts, texts, texts, (firstName, lastName, phone) => {
      const tokens = Object.keys(buildSearchTokens({ firstName, lastName, phone }));
      const segments = [...tokens, ...listSearchTerms(firstName)];
      return tokens.length < 500 && segments.every((segment) => /^[\p{L}\p{M}\p{N}]{1,20}$/u.test(segment));
    });
    fc.assert(property);
  });

  test('any prefixes of both names find the patient, in upper case and reverse order', () => {
    const names = fc.string({
      unit: fc.constantFrom(...'abzéñøßłıяёσςέ王김'),
      minLength: 1,
      maxLength: 30,
      size: 'max',
    });
    const property = fc.property(names, names, fc.integer({ min: 1, max: 30 }), (firstName, lastName, length) => {
      const searchText = `${lastName.slice(0, length)} ${firstName.slice(0, length)}`.toUpperCase();
      return matchesSearchText({ firstName, lastName }, searchText);
    });
    fc.assert(property);
  });

  test('any suffix of a phone number finds the patient', () => {
    const property = fc.property(fc.stringMatching(/^\d{6,15}$/), fc.integer({ min: 1, max: 15 }), (digits, length) =>
      matchesSearchText({ phone: `+${digits}` }, digits.slice(-length)),
    );
    fc.assert(property);
  });
});

describe('likely duplicates', () => {
  function isReportedAsDuplicate(fields) {
    const newPatient = { ...CHLOE, birthDate: '1970-01-01', phone: null, ...fields };
    const isCandidate = listDuplicateSearches(newPatient).some((terms) => matchesSearchTerms(CHLOE, terms));
    return isCandidate && isLikelyDuplicate(newPatient, CHLOE);
  }

  test.each([
    ['the same name without accents', { firstName: 'CHLOE', lastName: 'belanger' }],
    ['swapped names', { firstName: 'Bélanger', lastName: 'Chloé' }],
    ['the same phone', { lastName: 'Martin', phone: '2025550142' }],
    ['a second surname and the same birth date', { lastName: 'Bélanger Roy', birthDate: CHLOE.birthDate }],
  ])('reports %s', (_title, fields) => {
    expect(isReportedAsDuplicate(fields)).toBe(true);
  });

  test.each([
    ['a shorter surname', { lastName: 'Bel' }],
    ['a twin', { firstName: 'Marie', birthDate: CHLOE.birthDate }],
  ])('does not report %s', (_title, fields) => {
    expect(isReportedAsDuplicate(fields)).toBe(false);
  });

  test('does not treat two missing phones as equal', () => {
    expect(isLikelyDuplicate({ ...CHLOE, firstName: 'Marie', phone: null }, { ...CHLOE, phone: null })).toBe(false);
  });
});
