import { randomUUID } from 'node:crypto';
import { firestore, listDocuments, readDocument } from '../support/admin';
import { createTestConversation, createTestMessage } from '../support/chatDocuments';
import { createTestPractice } from '../support/createTestPractice';
import { waitUntil } from '../support/waitUntil';

let owner, assistant, associate, createMember, createPatient, lucia, tom;

beforeAll(async () => {
  ({ owner, createMember, createPatient } = await createTestPractice());
  [assistant, associate] = await Promise.all([createMember('assistant'), createMember('associate')]);
  lucia = await createPatient({ assignedUserId: associate.id });
  tom = await createPatient({ firstName: 'Tom', lastName: 'Whitaker' });
});

function openDirectConversation(user, patient) {
  return user.api.createConversation({ conversationId: randomUUID(), kind: 'direct', patientIds: [patient.id] });
}

function createGroup(user, patients, conversationId = randomUUID()) {
  return user.api.createConversation({
    conversationId,
    kind: 'group',
    title: 'Runners',
    patientIds: patients.map(({ id }) => id),
  });
}

function expectConversation(conversationId, expected) {
  return waitUntil(async () =>
    expect(await readDocument(`conversations/${conversationId}`)).toEqual(expect.objectContaining(expected)),
  );
}

describe('createConversation', () => {
  test('stores a group with the fields that the conversation list needs', async () => {
    const { conversationId } = await createGroup(owner, [lucia, tom, lucia]);

    expect(await readDocument(`conversations/${conversationId}`)).toMatchObject({
      title: 'Runners',
      memberIds: [lucia.id, tom.id],
      staffIds: [owner.id],
      memberNames: { [lucia.id]: 'Lucía Fernández', [tom.id]: 'Tom Whitaker' },
      lastActivityAt: expect.anything(),
    });
  });

  test('returns the same group for a repeated request', async () => {
    const { conversationId } = await createGroup(owner, [lucia, tom]);

    expect(await createGroup(owner, [lucia, tom], conversationId)).toEqual({ conversationId });
  });

  test("rejects the id of a colleague's conversation", async () => {
    const { conversationId } = await createGroup(owner, [lucia, tom]);

    await expect(createGroup(assistant, [lucia, tom], conversationId)).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test('rejects the id of a deleted conversation whose messages remain', async () => {
    const id = randomUUID();
    await createTestMessage({ id }, tom);

    await expect(createGroup(associate, [lucia], id)).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test("rejects a group with one patient outside the caller's scope", async () => {
    await expect(createGroup(associate, [lucia, tom])).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test('creates one direct conversation for concurrent requests', async () => {
    const patient = await createPatient();

    const [first, second] = await Promise.all([owner, assistant].map((user) => openDirectConversation(user, patient)));

    expect(first).toEqual(second);
  });

  test('adds the caller to the direct conversation that another product created', async () => {
    const patient = await createPatient();
    const existing = await createTestConversation([patient], [owner]);

    expect(await openDirectConversation(assistant, patient)).toEqual({ conversationId: existing.id });
    await expectConversation(existing.id, { staffIds: [owner.id, assistant.id] });
  });
});

describe('updateConversation', () => {
  test('renames a group and keeps its members', async () => {
    const { conversationId } = await createGroup(owner, [lucia]);

    await owner.api.updateConversation({ conversationId, title: ' Walkers ' });

    await expectConversation(conversationId, { title: 'Walkers', memberIds: [lucia.id] });
  });

  test('adds and removes members together with their names', async () => {
    const { conversationId } = await createGroup(owner, [lucia]);

    await owner.api.updateConversation({ conversationId, addedPatientIds: [tom.id], removedPatientIds: [lucia.id] });

    await expectConversation(conversationId, { memberIds: [tom.id], memberNames: { [tom.id]: 'Tom Whitaker' } });
  });

  test('rejects removing the last member', async () => {
    const { conversationId } = await createGroup(owner, [lucia]);

    const result = owner.api.updateConversation({ conversationId, removedPatientIds: [lucia.id] });

    await expect(result).rejects.toMatchObject({ reason: 'group_empty' });
  });

  test('rejects growing a group past 200 members', async () => {
    const { conversationId } = await createGroup(owner, [lucia]);
    const addedPatientIds = Array.from({ length: 200 }, () => randomUUID());

    const result = owner.api.updateConversation({ conversationId, addedPatientIds });

    await expect(result).rejects.toMatchObject({ reason: 'group_too_large' });
  });

  test('rejects adding a patient to a direct conversation', async () => {
    const { id } = await createTestConversation([lucia], [owner]);

    const result = owner.api.updateConversation({ conversationId: id, addedPatientIds: [tom.id] });

    await expect(result).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test("rejects adding a patient outside the scope of the group's associate", async () => {
    const { id } = await createTestConversation([lucia], [owner, associate], { kind: 'group' });

    const result = owner.api.updateConversation({ conversationId: id, addedPatientIds: [tom.id] });

    await expect(result).rejects.toMatchObject({ reason: 'group_staff_out_of_scope' });
  });
});

describe('markConversationRead', () => {
  test("clears the caller's unread count and events, and not a colleague's", async () => {
    const conversation = await createTestConversation([lucia], [owner, assistant]);
    await createTestMessage(conversation, lucia);
    await expectConversation(conversation.id, { unreadCounts: { [owner.id]: 1, [assistant.id]: 1 } });

    await owner.api.markConversationRead({ conversationId: conversation.id });

    await expectConversation(conversation.id, {
      unreadCounts: { [owner.id]: 0, [assistant.id]: 1 },
      hasUnread: { [owner.id]: false, [assistant.id]: true },
    });
    expect(await listDocuments('notificationEvents', { targetId: conversation.id, read: false })).toMatchObject([
      { userId: assistant.id },
    ]);
  });
});

describe('conversation triggers', () => {
  test('derives the fields of a conversation that another product wrote', async () => {
    const { id } = await createTestConversation([tom], [owner]);

    await expectConversation(id, { memberNames: { [tom.id]: 'Tom Whitaker' }, lastActivityAt: expect.anything() });
  });

  test("transfers a reassigned patient's conversations, with their unread counts, to the owner", async () => {
    const patient = await createPatient({ assignedUserId: associate.id });
    const direct = await createTestConversation([patient], [associate], { unreadCounts: { [associate.id]: 2 } });
    const group = await createTestConversation([patient, lucia], [associate]);
    const unrelated = await createTestConversation([lucia], [associate]);

    await firestore.doc(`patients/${patient.id}`).update({ assignedUserId: null });

    await expectConversation(direct.id, {
      staffIds: [owner.id],
      unreadCounts: { [owner.id]: 2 },
      hasUnread: { [owner.id]: true },
    });
    await expectConversation(group.id, { staffIds: [owner.id] });
    await expectConversation(unrelated.id, { staffIds: [associate.id] });
  });

  test('marks the events of a transferred conversation read for the member who lost it', async () => {
    const patient = await createPatient({ assignedUserId: associate.id });
    const conversation = await createTestConversation([patient], [associate]);
    await createTestMessage(conversation, patient);
    await expectConversation(conversation.id, { hasUnread: { [associate.id]: true } });

    await firestore.doc(`patients/${patient.id}`).update({ assignedUserId: null });

    await expectConversation(conversation.id, { staffIds: [owner.id] });
    expect(await listDocuments('notificationEvents', { targetId: conversation.id })).toMatchObject([{ read: true }]);
  });

  test.each([
    ['leaves', (membership) => membership.delete()],
    ['becomes an associate', (membership) => membership.update({ role: 'associate' })],
    ['loses the chat permission', (membership) => membership.update({ permissions: ['schedule.view'] })],
  ])('transfers a conversation to the owner when its member %s', async (_description, changeMembership) => {
    const member = await createMember('assistant');
    const { id } = await createTestConversation([tom], [member, assistant]);

    await changeMembership(firestore.doc(`memberships/${member.membershipId}`));

    await expectConversation(id, { staffIds: [assistant.id, owner.id] });
  });
});
