import { idField, nameField } from '@sorrel/domain';
import { array, number, object } from 'yup';
import { validateRequest } from '../../functions/src/core/validateRequest';

const schema = object({ id: idField, title: nameField, rows: array(object({ value: number().required() })) });

test('returns the request with its text trimmed', () => {
  expect(validateRequest(schema, { id: 'a1', title: ' Plan ' })).toEqual({ id: 'a1', title: 'Plan' });
});

test.each([
  ['a null request', null, 'invalid_request'],
  ['a number where text is expected', { id: 'a1', title: 7 }, 'invalid_request'],
  ['numeric text in a nested field', { id: 'a1', title: 'Plan', rows: [{ value: '7' }] }, 'invalid_request'],
  ['an unknown field', { id: 'a1', title: 'Plan', role: 'owner' }, 'invalid_request'],
  ['an id with a slash', { id: 'a/b', title: 'Plan' }, 'invalid_request'],
  ['a blank required field', { id: 'a1', title: ' ' }, 'required'],
  ['over-limit text', { id: 'a1', title: 'x'.repeat(201) }, 'name_too_long'],
])('rejects %s', (_description, request, reason) => {
  expect(() => validateRequest(schema, request)).toThrow(expect.objectContaining({ reason }));
});
