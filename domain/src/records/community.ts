import { object, type InferType } from 'yup';
import { countOrZero, flagOrFalse, requiredNumber, requiredText, textOrEmpty } from './recordFields';

export const communityReplySchema = object({
  id: requiredText,
  threadId: requiredText,
  authorId: requiredText,
  authorName: textOrEmpty,
  body: textOrEmpty,
  createdAt: requiredNumber,
});
export type CommunityReply = InferType<typeof communityReplySchema>;

export const communityThreadSchema = communityReplySchema.omit(['threadId']).shape({
  title: textOrEmpty,
  replyCount: countOrZero,
  reported: flagOrFalse,
});
export type CommunityThread = InferType<typeof communityThreadSchema>;
