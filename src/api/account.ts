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

export function subscribeToAccount(backend: Backend, onChange: (account: Account | null) => void): () => void {
  return onAuthStateChanged(backend.auth, (user) => onChange(user && { userId: user.uid, email: user.email ?? '' }));
}

export function signOutAccount(backend: Backend): Promise<void> {
  return signOut(backend.auth);
}

/**
 * Refreshes the ID token if it has expired or `forceRefresh` is true. When Auth refuses, signs the account out and
 * rejects with `unauthenticated`. A network failure rejects and leaves the account signed in.
 */
export function refreshToken(backend: Backend, { forceRefresh = false } = {}): Promise<void> {
  return runRequest(async () => {
    await backend.auth.authStateReady();
    try {
      await backend.auth.currentUser?.getIdToken(forceRefresh);
    } catch (error) {
      if (!(error instanceof FirebaseError && REFRESH_REFUSAL_CODES.includes(error.code))) throw error;
      await signOutAccount(backend);
      throw new AppError('unauthenticated', `Auth refused to refresh the ID token: ${error.code}`);
    }
  });
}
