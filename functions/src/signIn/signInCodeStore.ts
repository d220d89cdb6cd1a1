import { createHmac } from 'node:crypto';
import { GrpcStatus, type DocumentReference, type Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';

/** The `signInCodes` document of one email address. */
export interface SignInCodeRecord {
  /** Null once the code is used. */
  codeHash: string | null;
  expiresAt: Timestamp;
  attemptCount: number;
  /** The times of the latest accepted requests, oldest first. */
  requestTimes: Timestamp[];
  /** The field of the collection's TTL policy. */
  deleteAt: Timestamp;
}

const WRITE_CONFLICT_CODES: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

function calculateHmac(context: ServerContext, text: string): string {
  return createHmac('sha256', context.getSigningKey()).update(text).digest('hex');
}

export function hashSignInCode(context: ServerContext, email: string, code: string): string {
  return calculateHmac(context, `sign-in-code:${email}:${code}`);
}

/** The document id is a keyed hash, so the collection stores no email address. */
export function getSignInCodeReference(context: ServerContext, email: string): DocumentReference {
  return context.firestore.doc(`signInCodes/${calculateHmac(context, `sign-in-email:${email}`)}`);
}

/**
 * Replaces the record of `email` with the result of `buildRecord` in an optimistic transaction: the write commits only
 * if the document is unchanged since the read, and a conflict repeats both. Returns the record that was replaced.
 *
 * `runTransaction` is not used because parallel requests deadlock on its read lock and exhaust its retries. Here each
 * conflict means that another request committed, so the attempt and request limits bound the number of iterations.
 */
export async function replaceSignInCodeRecord(
  context: ServerContext,
  email: string,
  buildRecord: (currentRecord: SignInCodeRecord | undefined) => SignInCodeRecord,
): Promise<SignInCodeRecord | undefined> {
  const reference = getSignInCodeReference(context, email);
  for (;;) {
    const snapshot = await reference.get();
    const currentRecord = snapshot.data() as SignInCodeRecord | undefined;
    const nextRecord = buildRecord(currentRecord);
    try {
      if (snapshot.exists) await reference.update({ ...nextRecord }, { lastUpdateTime: snapshot.updateTime });
      else await reference.create(nextRecord);
      return currentRecord;
    } catch (error) {
      if (!WRITE_CONFLICT_CODES.includes((error as { code?: unknown }).code)) throw error;
    }
  }
}
