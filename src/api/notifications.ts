import { notificationEventSchema } from '@sorrel/domain';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { commitWrites } from './commitWrites';
import { defineDocumentQuery, definePagedQuery } from './remoteQuery';
import { runRequest } from './runRequest';

/** Matches every cached page of events. */
export const EVENT_PAGES_KEY = { name: 'notificationEvents' };
/** The badge shows any larger count as 99+. */
const MAX_UNREAD_COUNT = 100;
const MARK_READ_BATCH_SIZE = 200;

function selectEvents(userId: string, ...constraints: QueryConstraint[]) {
  return (firestore: Firestore) =>
    query(collection(firestore, 'notificationEvents'), where('userId', '==', userId), ...constraints);
}

export function buildEventQuery(eventId: string) {
  return defineDocumentQuery(
    { name: 'notificationEvent', eventId },
    notificationEventSchema,
    `notificationEvents/${eventId}`,
  );
}

/** Lists the events of all of the user's practices. An event belongs to the user and contains no patient data. */
export function buildInboxQuery(userId: string, rowLimit: number) {
  return definePagedQuery(
    { ...EVENT_PAGES_KEY, filter: 'all' },
    notificationEventSchema,
    rowLimit,
    selectEvents(userId, orderBy('createdAt', 'desc')),
  );
}

export function buildUnreadEventsQuery(userId: string) {
  return definePagedQuery(
    { ...EVENT_PAGES_KEY, filter: 'unread' },
    notificationEventSchema,
    MAX_UNREAD_COUNT,
    selectEvents(userId, where('read', '==', false)),
  );
}

export function markEventsRead(backend: Backend, events: { id: string }[]): Promise<void> {
  return commitWrites(backend, (transaction) => {
    for (const { id } of events) transaction.update(doc(backend.firestore, 'notificationEvents', id), { read: true });
  });
}

export async function markAllEventsRead(backend: Backend, userId: string): Promise<void> {
  const selectBatch = selectEvents(userId, where('read', '==', false), limit(MARK_READ_BATCH_SIZE));
  const { docs } = await runRequest(() => getDocsFromServer(selectBatch(backend.firestore)));
  if (docs.length > 0) await markEventsRead(backend, docs);
  if (docs.length === MARK_READ_BATCH_SIZE) await markAllEventsRead(backend, userId);
}
