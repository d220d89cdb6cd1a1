import { AppError } from '@sorrel/domain';
import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import type { Backend } from './backend';
import { runRequest } from './runRequest';

export interface Account {
  userId: string;
  email: string;
}

const REFRESH_REFUSAL_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

/** Returns null also while Auth is loading its stored user. */
export function getCurrentAccount({ auth: { currentUser } }: Backend): Account | null {
  return currentUser && { userId: currentUser.uid, email: currentUser.email ?? '' };
}

/** Calls `onChange` once Auth has loaded its stored user, and after each sign-in and sign-out. */
export function subscribeToAccount(backend: Backend, onChange: () => void): () => void {
  return onAuthStateChanged(backend.auth, onChange);
}

export function signOutAccount(backend: Backend): Promise<void> {
  return signOut(backend.auth);
}

/**
 * Refreshes the ID token if it has expired or `forceRefresh` is true. When Auth refuses, signs the account out and
 * rejects with `unauthenticated`. Any other failure rejects with a network reason and leaves the account signed in.
 */
export function refreshToken(backend: Backend, { forceRefresh = false } = {}): Promise<void> {
  const { auth } = backend;
  return runRequest(async () => {
    await auth.authStateReady();
    const user = auth.currentUser;
    try {
      await user?.getIdToken(forceRefresh);
    } catch (error) {
      if (!(error instanceof FirebaseError && REFRESH_REFUSAL_CODES.includes(error.code))) {
        throw new AppError('unreachable', `Failed to refresh the ID token: ${error}`);
      }
      if (auth.currentUser === user) await signOutAccount(backend);
      throw new AppError('unauthenticated', `Auth refused to refresh the ID token: ${error.code}`);
    }
    // The SDK would attach the new user's token to the request that the previous user started.
    if (auth.currentUser?.uid !== user?.uid) {
      throw new AppError('unauthenticated', 'The account changed during the token refresh');
    }
  });
}

/** Rejects with `unauthenticated` unless `userId` is signed in to Auth with a valid ID token. */
export async function assertSignedIn(backend: Backend, userId: string): Promise<void> {
  await refreshToken(backend);
  if (getCurrentAccount(backend)?.userId !== userId) {
    throw new AppError('unauthenticated', `User "${userId}" is not signed in`);
  }
}
