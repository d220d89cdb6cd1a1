import { AppError, type Language } from '@sorrel/domain';
import { FirebaseError } from 'firebase/app';
import { sendPasswordResetEmail, signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import type { Backend } from './backend';
import { runRequest } from './runRequest';

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

export async function signInWithPassword({ auth }: Backend, email: string, password: string): Promise<void> {
  await runRequest(() => signInWithEmailAndPassword(auth, email, password));
}

/** Exchanges the custom `token` of a verified code. Rejects with `code_expired` once the token has expired. */
export function signInWithToken({ auth }: Backend, token: string): Promise<void> {
  return runRequest(async () => {
    try {
      await signInWithCustomToken(auth, token);
    } catch (error) {
      if (!hasErrorCode(error, ['auth/invalid-custom-token'])) throw error;
      throw new AppError('code_expired', 'Auth refused the custom token');
    }
  });
}

/** Also resolves when `email` has no enabled account, so that the result reveals none. */
export function sendPasswordReset({ auth }: Backend, email: string, language: Language): Promise<void> {
  // Auth's mail templates distinguish Brazilian from European Portuguese.
  auth.languageCode = language === 'pt' ? 'pt-BR' : language;
  return runRequest(async () => {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      if (!hasErrorCode(error, ['auth/user-not-found', 'auth/user-disabled'])) throw error;
    }
  });
}
