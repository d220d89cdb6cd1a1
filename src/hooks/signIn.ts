import { AppError, SIGN_IN_CODE_RESEND_SECONDS, type Instant } from '@sorrel/domain';
import { useState } from 'react';
import { callFunction } from '../api/callFunction';
import { sendPasswordReset, signInWithPassword, signInWithToken } from '../api/signIn';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useLocale } from '../i18n/LocaleProvider';

/** Returns the requests of a signed-out user. Mail is sent in the app's language. */
export function useSignInRequests() {
  const { backend, clock } = useDependencies();
  const { language } = useLocale();

  /** Returns the time from which another code can be requested. */
  async function requestCode(email: string): Promise<Instant> {
    await callFunction(backend, 'requestCode', { email, language });
    return clock.getNow() + SIGN_IN_CODE_RESEND_SECONDS * 1000;
  }

  /** Like `requestCode`, but also succeeds when a code was sent within the resend interval, since that one is valid. */
  async function ensureCodeSent(email: string): Promise<Instant> {
    try {
      return await requestCode(email);
    } catch (error) {
      if (!(error instanceof AppError && error.reason === 'code_requested_too_soon')) throw error;
      return clock.getNow() + Number(error.details.retryAfterSeconds) * 1000;
    }
  }

  return {
    requestCode,
    ensureCodeSent,
    signInWithPassword: (email: string, password: string) => signInWithPassword(backend, email, password),
    sendPasswordReset: (email: string) => sendPasswordReset(backend, email, language),
  };
}

/** Returns a function that signs `email` in with a code. */
export function useCodeSignIn(email: string): (code: string) => Promise<void> {
  const { backend } = useDependencies();
  // The server accepts a code once, so a concurrent call, or a retry after a failed exchange, reuses its verification.
  const [verificationsByCode] = useState(() => new Map<string, Promise<{ token: string }>>());

  async function verifyCode(code: string) {
    try {
      return await callFunction(backend, 'verifyCode', { email, code });
    } catch (error) {
      verificationsByCode.delete(code);
      throw error;
    }
  }

  return async function signInWithCode(code) {
    const verification = verificationsByCode.get(code) ?? verifyCode(code);
    verificationsByCode.set(code, verification);
    await signInWithToken(backend, (await verification).token);
  };
}
