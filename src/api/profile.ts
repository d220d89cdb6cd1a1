import { userSchema, type User } from '@sorrel/domain';
import { doc } from 'firebase/firestore';
import type { Backend } from './backend';
import { commitWrites } from './commitWrites';
import { defineDocumentQuery } from './remoteQuery';

export interface ProfileChanges extends Partial<Pick<User, 'displayName' | 'language'>> {
  notificationSettings?: Partial<User['notificationSettings']>;
}

export function buildProfileQuery(userId: string) {
  return defineDocumentQuery({ name: 'profile' }, userSchema, `users/${userId}`);
}

/** Writes only the fields in `changes`, and creates the document if it does not exist. */
export function saveProfileChanges(backend: Backend, userId: string, changes: ProfileChanges): Promise<void> {
  return commitWrites(backend, (transaction) => {
    transaction.set(doc(backend.firestore, 'users', userId), changes, { merge: true });
  });
}
