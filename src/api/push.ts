import { collection, doc, serverTimestamp } from 'firebase/firestore';
import { object, string, type InferType } from 'yup';
import type { Backend } from './backend';
import { commitWrites } from './commitWrites';
import { definePagedQuery } from './remoteQuery';

export interface DeviceRegistration {
  userId: string;
  token: string;
}

/** `kind` is any text, because a server that is newer than the app may send other kinds. */
const pushMessageSchema = object({ id: string().required(), kind: string().ensure(), opaqueId: string().ensure() });
export type PushMessage = InferType<typeof pushMessageSchema>;

function buildDevicePath({ userId, token }: DeviceRegistration): string {
  return `users/${userId}/devices/${token}`;
}

/** Waits for Auth to load its stored user. Returns null when nobody is signed in. */
export async function getSignedInUserId({ auth }: Backend): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

export function saveDevice(backend: Backend, registration: DeviceRegistration): Promise<void> {
  return commitWrites(backend, (transaction) => {
    transaction.set(doc(backend.firestore, buildDevicePath(registration)), { registeredAt: serverTimestamp() });
  });
}

export function deleteDevice(backend: Backend, registration: DeviceRegistration): Promise<void> {
  return commitWrites(backend, (transaction) => {
    transaction.delete(doc(backend.firestore, buildDevicePath(registration)));
  });
}

export function buildPushMessagesQuery(registration: DeviceRegistration, rowLimit: number) {
  return definePagedQuery({ name: 'pushMessages' }, pushMessageSchema, rowLimit, (firestore) =>
    collection(firestore, buildDevicePath(registration), 'pushMessages'),
  );
}

export async function deletePushMessages(
  backend: Backend,
  registration: DeviceRegistration,
  messages: PushMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  await commitWrites(backend, (transaction) => {
    for (const { id } of messages) {
      transaction.delete(doc(backend.firestore, buildDevicePath(registration), 'pushMessages', id));
    }
  });
}
