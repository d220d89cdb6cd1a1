import { hasAllergies } from '@sorrel/domain';

test.each(['None', 'No known allergies', 'NKA', 'Ninguna', 'Sin alergias conocidas', 'Nenhuma', 'Nega'])(
  'the phrase %j records no allergy',
  (text) => {
    expect(hasAllergies(text)).toBe(false);
  },
);

test.each(['NONE', 'none.', 'Não tem', 'NAO TEM.', 'Na\u0303o', ' No  known\u00a0allergies. \n'])(
  'ignores the case, diacritics, whitespace and final full stop of %j',
  (text) => {
    expect(hasAllergies(text)).toBe(false);
  },
);

test.each(['', ' \n'])('the blank text %j records no allergy', (text) => {
  expect(hasAllergies(text)).toBe(false);
});

test.each(['Peanuts', 'None except peanuts', 'None.\nLactose', 'Drugs: none', 'No nuts', 'None?', 'No 🥜', '花生'])(
  'the text %j records an allergy',
  (text) => {
    expect(hasAllergies(text)).toBe(true);
  },
);
