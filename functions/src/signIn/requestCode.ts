import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  parseRecord,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  userSchema,
  type RequestCodeRequest,
} from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../core/context';
import { buildCodeMail } from './buildCodeMail';
import { findEnabledUserId } from './findEnabledUserId';
import { assertWithinRequestLimits, LONGEST_REQUEST_WINDOW_MS } from './requestLimits';
import { hashSignInCode, replaceSignInCodeRecord } from './signInCodeStore';

/** Stores the hash of a new code for `email`, which invalidates the previous code. Returns the new code. */
async function issueCode(context: ServerContext, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await replaceSignInCodeRecord(context, email, (record) => {
    const now = context.clock.getNow();
    const requestTimes = (record?.requestTimes ?? [])
      .map((requestTime) => requestTime.toMillis())
      .filter((requestTime) => requestTime > now - LONGEST_REQUEST_WINDOW_MS);
    assertWithinRequestLimits(requestTimes, now);
    return {
      codeHash: hashSignInCode(context, email, code),
      expiresAt: Timestamp.fromMillis(now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
      attemptCount: 0,
      requestTimes: [...requestTimes, now].map((requestTime) => Timestamp.fromMillis(requestTime)),
      deleteAt: Timestamp.fromMillis(now + LONGEST_REQUEST_WINDOW_MS),
    };
  });
  return code;
}

/** Issues a code for any address, so that no response reveals whether an account exists. Only the mail differs. */
export async function requestCode(context: ServerContext, { email, language }: RequestCodeRequest): Promise<void> {
  const code = await issueCode(context, email);
  const userId = await findEnabledUserId(context, email);
  if (!userId) return;

  const user = parseRecord(userSchema, await context.firestore.doc(`users/${userId}`).get());
  try {
    await context.mailer.sendMail(buildCodeMail(email, code, user?.language ?? language ?? 'en'));
  } catch (error) {
    // An error response would reveal the account. `error.message` is not logged because it can quote the address.
    logger.error('Sending the sign-in mail failed', { userId, errorCode: (error as { code?: unknown }).code });
  }
}
