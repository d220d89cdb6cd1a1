import { AppError, type ErrorDetails, type ErrorReason } from '@sorrel/domain';
import { onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Keyed by the SDK's error code without its service prefix. */
const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'permission-denied': 'not_allowed',
  unauthenticated: 'unauthenticated',
  'deadline-exceeded': 'timeout',
  'network-request-failed': 'unreachable',
  unavailable: 'unreachable',
  aborted: 'unreachable',
  cancelled: 'unreachable',
  'resource-exhausted': 'unreachable',
  // A callable reports a failed connection as `internal`, and Firestore reports a truncated response as `unknown`.
  internal: 'unreachable',
  unknown: 'unreachable',
  'invalid-credential': 'wrong_password',
  'user-not-found': 'wrong_password',
  'wrong-password': 'wrong_password',
  'invalid-email': 'email_invalid',
  'user-disabled': 'account_disabled',
  'too-many-requests': 'too_many_attempts',
};

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unknown', String(error));

  const { reason, ...details } = (('details' in error && error.details) || {}) as ErrorDetails & {
    reason?: ErrorReason;
  };
  const code = error.code.replace(/^\w+\//, '');
  return new AppError(reason ?? REASONS_BY_CODE[code] ?? 'unknown', error.message, details);
}

/**
 * Runs a network request until it settles, times out or the device goes offline. Does not start it when offline.
 * Rejects only with `AppError`.
 */
export async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'The device has no network connection');
  let unsubscribe = () => {};
  // A request on a lost connection would otherwise block its outbox queue until the timeout, even after reconnecting.
  const disconnection = new Promise<never>((_, reject) => {
    unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) reject(new AppError('unreachable', 'The device went offline during the request'));
    });
  });
  try {
    return await pTimeout(Promise.race([sendRequest(), disconnection]), {
      milliseconds: timeoutMs,
      message: new AppError('timeout', `No response within ${timeoutMs} ms`),
    });
  } catch (error) {
    throw toAppError(error);
  } finally {
    unsubscribe();
  }
}
