import { object, string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { idField, nameField, toMessage } from '../requestFields';

export const replyFormSchema = object({
  body: string().trim().required(toMessage('required')).max(LIMITS.postLength, toMessage('post_too_long')),
});

export const threadFormSchema = replyFormSchema.shape({ title: nameField });

export const reportPostRequestSchema = object({
  threadId: idField,
  /** Null or absent reports the thread itself. */
  replyId: idField.notRequired().min(1),
});
export type ReportPostRequest = InferType<typeof reportPostRequestSchema>;
