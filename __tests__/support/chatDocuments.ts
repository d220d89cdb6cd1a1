import { Timestamp } from 'firebase-admin/firestore';
import { createDocument } from './admin';

/** Writes a conversation as the patient-facing product does: direct for one patient, a group for several. */
export function createTestConversation(patients, staff, fields = {}) {
  return createDocument('conversations', {
    practiceId: patients[0].practiceId,
    ...(patients.length === 1 ? { kind: 'direct' } : { kind: 'group', title: 'Runners' }),
    memberIds: patients.map(({ id }) => id),
    staffIds: staff.map(({ id }) => id),
    ...fields,
  });
}

export function createTestMessage(conversation, sender, fields = {}) {
  return createDocument(`conversations/${conversation.id}/messages`, {
    senderId: sender.id,
    kind: 'text',
    text: 'Can I swap the yogurt for kefir?',
    createdAt: Timestamp.now(),
    ...fields,
  });
}
