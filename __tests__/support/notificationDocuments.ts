import { Timestamp } from 'firebase-admin/firestore';
import { createDocument } from './admin';

const KINDS_BY_TARGET_TYPE = { appointment: 'booking', conversation: 'message', formResponse: 'form_completed' };

/** `target` needs an `id` and a `practiceId`. */
export function buildTestEvent(user, targetType, target, fields = {}) {
  return {
    userId: user.id,
    practiceId: target.practiceId,
    kind: KINDS_BY_TARGET_TYPE[targetType],
    targetType,
    targetId: target.id,
    createdAt: Timestamp.now(),
    read: false,
    ...fields,
  };
}

/** Writes a notification event as a trigger does, without waiting for one. */
export function createTestEvent(user, targetType, target, fields = {}) {
  return createDocument('notificationEvents', buildTestEvent(user, targetType, target, fields));
}
