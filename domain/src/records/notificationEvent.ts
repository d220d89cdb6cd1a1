import { object, type InferType } from 'yup';
import { flagOrFalse, requiredNumber, requiredText } from './recordFields';

export const NOTIFICATION_KINDS = ['booking', 'message', 'form_completed'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationEventSchema = object({
  id: requiredText,
  userId: requiredText,
  practiceId: requiredText,
  kind: requiredText.oneOf(NOTIFICATION_KINDS),
  targetType: requiredText.oneOf(['appointment', 'conversation', 'formResponse'] as const),
  targetId: requiredText,
  createdAt: requiredNumber,
  read: flagOrFalse,
});
export type NotificationEvent = InferType<typeof notificationEventSchema>;
