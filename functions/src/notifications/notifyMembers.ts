import { createHmac } from 'node:crypto';
import { isHistoricalEvent, parseRecord, userSchema, type Membership, type NotificationEvent } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { listMemberships } from '../core/authorization';
import type { ServerContext } from '../core/context';

interface Notification extends Omit<NotificationEvent, 'id' | 'userId' | 'read'> {
  /** The path of the document that raised the notification. Each recipient gets one event per path. */
  sourcePath: string;
  isRecipient(membership: Membership): boolean;
}

/** The options of a trigger that calls `notifyMembers`. */
export const NOTIFYING_TRIGGER_OPTIONS = { retry: true, secrets: ['SIGNING_KEY'] };

/** The id is the push's `opaqueId`. The hash is keyed, so a guessed record id cannot be checked against it. */
function buildEventId(context: ServerContext, sourcePath: string, userId: string): string {
  return createHmac('sha256', context.getSigningKey()).update(`notification/${userId}/${sourcePath}`).digest('hex');
}

/** Creates `event` unless it exists. Returns true to the one invocation that must send its push. */
function claimEvent({ firestore }: ServerContext, { id, ...event }: NotificationEvent): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const document = await transaction.get(firestore.doc(`notificationEvents/${id}`));
    if (document.get('pushClaimed')) return false;

    if (document.exists) {
      transaction.update(document.ref, { pushClaimed: true });
    } else {
      transaction.create(document.ref, {
        ...event,
        createdAt: Timestamp.fromMillis(event.createdAt),
        pushClaimed: true,
      });
    }
    return true;
  });
}

async function deliverEvent(context: ServerContext, event: NotificationEvent): Promise<void> {
  const isClaimed = await claimEvent(context, event);
  if (!isClaimed || event.read) return;

  try {
    const user = parseRecord(userSchema, await context.firestore.doc(`users/${event.userId}`).get());
    const isPushEnabled = user?.notificationSettings[event.kind] ?? true;
    if (isPushEnabled) await context.pushGateway.send(event.userId, event.kind, event.id);
  } catch (error) {
    // Releasing the claim lets the trigger's retry send the push.
    await context.firestore.doc(`notificationEvents/${event.id}`).update({ pushClaimed: false });
    throw error;
  }
}

/** Creates one inbox event and sends one push per recipient, however often it is called for the same source. */
export async function notifyMembers(
  context: ServerContext,
  { sourcePath, isRecipient, ...eventFields }: Notification,
): Promise<void> {
  const memberships = await context.firestore.runTransaction(
    (transaction) => listMemberships(transaction, context, eventFields.practiceId),
    { readOnly: true },
  );
  const read = isHistoricalEvent(eventFields.createdAt, context.clock.getNow());

  // Every delivery settles before a failure ends the invocation, so none is suspended while it holds a claim.
  const results = await Promise.allSettled(
    memberships
      .filter(isRecipient)
      .map(({ userId }) =>
        deliverEvent(context, { ...eventFields, id: buildEventId(context, sourcePath, userId), userId, read }),
      ),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
