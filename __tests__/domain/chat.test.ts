import {
  createConversationRequestSchema,
  messageTextField,
  selectLastMessage,
  updateConversationRequestSchema,
} from '@sorrel/domain';

function listPatientIds(length) {
  return Array.from({ length }, (_, index) => `patient-${index}`);
}

describe('message text', () => {
  test('accepts 5,000 characters', () => {
    expect(messageTextField.isValidSync('a'.repeat(5000))).toBe(true);
  });

  test.each([
    ['message_too_long', 'a'.repeat(5001)],
    ['required', ' \n'],
  ])('is rejected with the reason %s', (reason, text) => {
    expect(() => messageTextField.validateSync(text)).toThrow(reason);
  });
});

describe('conversation requests', () => {
  const group = { conversationId: 'group', kind: 'group', title: 'Runners', patientIds: listPatientIds(200) };

  test('accepts a group of 200 patients', () => {
    expect(createConversationRequestSchema.isValidSync(group)).toBe(true);
  });

  test.each([
    ['group_too_large', { patientIds: listPatientIds(201) }],
    ['group_empty', { patientIds: [] }],
    ['required', { title: ' ' }],
  ])('rejects a group with the reason %s', (reason, fields) => {
    expect(() => createConversationRequestSchema.validateSync({ ...group, ...fields })).toThrow(reason);
  });

  test('rejects a direct conversation with two patients', () => {
    const request = { conversationId: 'direct', kind: 'direct', patientIds: listPatientIds(2) };

    expect(createConversationRequestSchema.isValidSync(request)).toBe(false);
  });

  test('rejects renaming a group to a blank title', () => {
    expect(() => updateConversationRequestSchema.validateSync({ conversationId: 'group', title: ' ' })).toThrow(
      'required',
    );
  });
});

describe('selectLastMessage', () => {
  test('truncates the preview without splitting a surrogate pair', () => {
    const message = { id: 'a', createdAt: 1, text: `a${'🥦'.repeat(200)}` };

    expect(selectLastMessage(null, message).text).toBe(`a${'🥦'.repeat(139)}…`);
  });

  test('selects the same of two simultaneous messages in either order', () => {
    const first = { id: 'a', createdAt: 1, text: 'First' };
    const second = { id: 'b', createdAt: 1, text: 'Second' };

    expect([selectLastMessage(first, second), selectLastMessage(second, first)]).toEqual([second, second]);
  });
});
