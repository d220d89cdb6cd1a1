import { FieldValue } from 'firebase-admin/firestore';
import type { AdminConnection } from '../backend/connectAdmin';

/** Writes a message to a seeded conversation, as the patient-facing product does. */
export async function simulateMessage({ firestore }: AdminConnection): Promise<string> {
  const text = 'Is it all right to have the fruit after dinner instead of mid-afternoon?';
  await firestore
    .collection('conversations/chat-lucia-fernandez/messages')
    .add({ senderId: 'lucia-fernandez', kind: 'text', text, createdAt: FieldValue.serverTimestamp() });
  return `Lucía Fernández sent a message: “${text}”`;
}
