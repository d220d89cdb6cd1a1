/** Lowercase, with no diacritics or final full stop. All languages apply, because a colleague may write in another. */
const NO_ALLERGY_PHRASES = new Set([
  // English
  'denied',
  'denies',
  'denies allergies',
  'nil',
  'nil known',
  'nka',
  'nkda',
  'nkfa',
  'no',
  'no allergies',
  'no known allergies',
  'no known drug allergies',
  'no known food allergies',
  'none',
  'none known',
  'none reported',
  // Spanish
  'niega',
  'niega alergias',
  'ninguna',
  'ninguna conocida',
  'ninguno',
  'no alergias conocidas',
  'no conocidas',
  'no refiere',
  'no refiere alergias',
  'no tiene',
  'no tiene alergias',
  'sin alergias',
  'sin alergias conocidas',
  // Portuguese
  'nao',
  'nao possui',
  'nao refere',
  'nao tem',
  'nao tem alergias',
  'nega',
  'nega alergia',
  'nega alergias',
  'nenhum',
  'nenhuma',
  'nenhuma alergia conhecida',
  'nenhuma conhecida',
  'sem alergias',
  'sem alergias conhecidas',
]);

/** Keeps other punctuation and symbols, which can change the meaning: `None?`, `No 🥜`. */
function normalizePhrase(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim().replace(/ ?\.$/, '');
}

/** False when `allergiesText` is blank or is, as a whole, a phrase such as `No known allergies`. */
export function hasAllergies(allergiesText: string): boolean {
  const phrase = normalizePhrase(allergiesText);
  return phrase !== '' && !NO_ALLERGY_PHRASES.has(phrase);
}
