/** Returns the outbox request of a text message whose text is its `id`. */
export function buildMessageRequest(
  id,
  { conversationId = 'direct', senderId = 'first', practiceId = 'practice' } = {},
) {
  const message = { id, senderId, kind: 'text', text: id, fileKey: null, fileName: null, createdAt: 0 };
  const payload = { conversationId, message, upload: null };
  return { id, kind: 'message', queueId: conversationId, practiceId, label: 'Lucía Fernández', payload };
}
