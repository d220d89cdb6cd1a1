import type { Message } from '../records/conversation';

const PREVIEW_CODE_POINT_COUNT = 140;

function truncatePreview(text: string): string {
  // Slicing by code point never splits a surrogate pair.
  const codePoints = Array.from(text);
  if (codePoints.length <= PREVIEW_CODE_POINT_COUNT) return text;
  return `${codePoints.slice(0, PREVIEW_CODE_POINT_COUNT).join('')}…`;
}

/** Equal times are ordered by id, as a Firestore query orders them. */
function isNewerMessage(message: Message, other: Message): boolean {
  return message.createdAt === other.createdAt ? message.id > other.id : message.createdAt > other.createdAt;
}

/** Returns `message` with its text truncated for the preview, or `lastMessage` when `message` is not newer. */
export function selectLastMessage(lastMessage: Message | null, message: Message): Message {
  if (lastMessage && !isNewerMessage(message, lastMessage)) return lastMessage;
  return { ...message, text: truncatePreview(message.text) };
}
