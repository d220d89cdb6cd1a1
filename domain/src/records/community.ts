import { object, type InferType } from 'yup';
import { countOrZero, flagOrFalse, requiredNumber, requiredText, textOrEmpty } from './recordFields';

export const communityReplySchema = object({
  id: requiredText,
  threadId: requiredText,
  authorId: requiredText,
  authorName: textOrEmpty,
  body: textOrEmpty,
  createdAt: requiredNumber,
  /** Derived: true once any user has reported the post. */
  reported: flagOrFalse,
});
export type CommunityReply = InferType<typeof communityReplySchema>;

export const communityThreadSchema = communityReplySchema.omit(['threadId']).shape({
  title: textOrEmpty,
  /** Derived from the thread's replies. */
  replyCount: countOrZero,
});
export type CommunityThread = InferType<typeof communityThreadSchema>;
