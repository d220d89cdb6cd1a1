import { MINUTE_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getSignInCodeReference } from '../../functions/src/signIn/signInCodeStore';
import { createServerContext } from './createApi';

/** Rewrites the stored code of `email`, and its request history, as if issued `minuteCount` minutes earlier. */
export async function backdateSignInCode(email, minuteCount) {
  const reference = getSignInCodeReference(createServerContext(), email);
  const { expiresAt, requestTimes } = (await reference.get()).data();
  const backdateTimestamp = (timestamp) => Timestamp.fromMillis(timestamp.toMillis() - minuteCount * MINUTE_MS);
  await reference.update({
    expiresAt: backdateTimestamp(expiresAt),
    requestTimes: requestTimes.map(backdateTimestamp),
  });
}

export function buildWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}
