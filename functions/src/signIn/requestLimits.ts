import { AppError, DAY_MS, HOUR_MS, SIGN_IN_CODE_RESEND_SECONDS, type Instant } from '@sorrel/domain';

export const LONGEST_REQUEST_WINDOW_MS = DAY_MS;

/** Sliding windows, per email address. */
const REQUEST_LIMITS = [
  { requestCount: 1, windowMs: SIGN_IN_CODE_RESEND_SECONDS * 1000, reason: 'code_requested_too_soon' },
  { requestCount: 5, windowMs: HOUR_MS, reason: 'too_many_code_requests' },
  { requestCount: 10, windowMs: LONGEST_REQUEST_WINDOW_MS, reason: 'too_many_code_requests' },
] as const;

/**
 * Throws if a request at `now` would exceed a limit, with the reason of the limit that ends last.
 * `requestTimes` are the accepted requests, oldest first.
 */
export function assertWithinRequestLimits(requestTimes: Instant[], now: Instant): void {
  const { reason, delayMs } = REQUEST_LIMITS.map(({ requestCount, windowMs, reason }) => {
    const windowStart = requestTimes.at(-requestCount);
    return { reason, delayMs: windowStart === undefined ? 0 : windowStart + windowMs - now };
  }).reduce((longest, limit) => (limit.delayMs > longest.delayMs ? limit : longest));
  if (delayMs <= 0) return;

  const retryAfterSeconds = Math.ceil(delayMs / 1000);
  throw new AppError(reason, `The email address is rate limited for ${retryAfterSeconds} seconds`, {
    retryAfterSeconds,
    retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
  });
}
