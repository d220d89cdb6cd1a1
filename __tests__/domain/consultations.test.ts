import {
  appendAddendum,
  consultationSchema,
  discardDraftRequestSchema,
  EMPTY_DRAFT_FIELDS,
  getDraftFields,
  listUnacknowledgedSaveIds,
  removeAddendumHeadings,
} from '@sorrel/domain';

const ADDENDUM = { text: 'Corrigido.', authorName: 'Irene Castro', createdAt: 0, timeZone: 'UTC', language: 'pt' };

test('reads the editor fields of a draft that has only the required fields', () => {
  const draft = consultationSchema.validateSync({ id: 'c', patientId: 'p', authorId: 'a', state: 'draft' });

  expect(getDraftFields(draft)).toEqual(EMPTY_DRAFT_FIELDS);
});

test('starts with the heading when an addendum is appended to empty notes', () => {
  expect(appendAddendum('', ADDENDUM)).toBe('Adendo · 1970-01-01 00:00 · Irene Castro\nCorrigido.');
});

test('removes the heading of each addendum and keeps its text', () => {
  const notes = appendAddendum(appendAddendum('Addendum pending.', ADDENDUM), {
    ...ADDENDUM,
    text: 'Again.',
    language: 'en',
  });

  expect(removeAddendumHeadings(notes)).toBe('Addendum pending.\n\nCorrigido.\n\nAgain.');
});

test('rejects an addendum that would take the notes over their limit', () => {
  expect(() => appendAddendum('x'.repeat(149_990), ADDENDUM)).toThrow(
    expect.objectContaining({ reason: 'addenda_too_long', details: { maxLength: 150_000 } }),
  );
});

test('keeps a request valid, with its oldest and newest save ids, however many saves it replaces', () => {
  let unacknowledgedSaveIds = [];
  for (let index = 0; index < 1500; index++) {
    unacknowledgedSaveIds = listUnacknowledgedSaveIds({ saveId: `save-${index}`, unacknowledgedSaveIds });
  }

  expect(unacknowledgedSaveIds).toEqual(expect.arrayContaining(['save-0', 'save-1499']));
  expect(discardDraftRequestSchema.isValidSync({ consultationId: 'c', baseRevision: 0, unacknowledgedSaveIds })).toBe(
    true,
  );
});
