import { object, string, type InferType } from 'yup';
import {
  defineMapField,
  numberOrNull,
  requiredNumber,
  requiredText,
  textList,
  textOrEmpty,
  textOrNull,
} from './recordFields';

export const messageSchema = object({
  id: requiredText,
  /** A user id from `Conversation.staffIds` or a patient id from `Conversation.memberIds`. */
  senderId: requiredText,
  kind: string()
    .oneOf(['text', 'image', 'file'] as const)
    .default('text'),
  text: textOrEmpty,
  fileKey: textOrNull,
  fileName: textOrNull,
  createdAt: requiredNumber,
});
export type Message = InferType<typeof messageSchema>;

export const conversationSchema = object({
  id: requiredText,
  practiceId: requiredText,
  kind: requiredText.oneOf(['direct', 'group'] as const),
  title: textOrNull,
  /** Patient ids. */
  memberIds: textList,
  /** User ids. */
  staffIds: textList,
  /** Derived: patient name by patient id. */
  memberNames: defineMapField<string>(),
  /** Derived: the newest message, with `createdAt` stored as epoch milliseconds. */
  lastMessage: messageSchema.nullable().default(null),
  /** Derived: the time of the newest message, or of creation. The conversation list is ordered by it. */
  lastActivityAt: numberOrNull,
  /** Derived: unread message count by user id. */
  unreadCounts: defineMapField<number>(),
});
export type Conversation = InferType<typeof conversationSchema>;
