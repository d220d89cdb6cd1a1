import { timingSafeEqual } from 'node:crypto';
import { AppError, type VerifyCodeRequest } from '@sorrel/domain';
import type { ServerContext } from '../core/context';
import { findEnabledUserId } from './findEnabledUserId';
import { hashSignInCode, replaceSignInCodeRecord, type SignInCodeRecord } from './signInCodeStore';

const MAX_ATTEMPT_COUNT = 5;

function createInvalidCodeError(): AppError {
  return new AppError('code_invalid', 'The code does not match an unused code of the email address');
}

function hasCodeHash(record: SignInCodeRecord | undefined, codeHash: string): boolean {
  if (!record?.codeHash) return false;
  return timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(codeHash));
}

export async function verifyCode(
  context: ServerContext,
  { email, code }: VerifyCodeRequest,
): Promise<{ token: string }> {
  const codeHash = hashSignInCode(context, email, code);
  const previousRecord = await replaceSignInCodeRecord(context, email, (record) => {
    if (!record) throw createInvalidCodeError();
    if (record.expiresAt.toMillis() <= context.clock.getNow())
      throw new AppError('code_expired', 'The code has expired');
    if (record.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new AppError('too_many_attempts', `The code has reached its limit of ${MAX_ATTEMPT_COUNT} attempts`);
    }
    return {
      ...record,
      attemptCount: record.attemptCount + 1,
      codeHash: hasCodeHash(record, codeHash) ? null : record.codeHash,
    };
  });
  if (!hasCodeHash(previousRecord, codeHash)) throw createInvalidCodeError();

  const userId = await findEnabledUserId(context, email);
  if (!userId) throw createInvalidCodeError();
  return { token: await context.auth.createCustomToken(userId) };
}
