import { AppError, DAY_MS, HOUR_MS, SIGN_IN_CODE_RESEND_SECONDS, type Instant } from '@sorrel/domain';

export const LONGEST_REQUEST_WINDOW_MS = DAY_MS;

/** Sliding windows, per email address. */
const REQUEST_LIMITS = [
  { requestCount: 1, windowMs: SIGN_IN_CODE_RESEND_SECONDS * 1000 },
  { requestCount: 5, windowMs: HOUR_MS },
  { requestCount: 10, windowMs: LONGEST_REQUEST_WINDOW_MS },
];

/** Throws if a request at `now` would exceed a limit. `requestTimes` are the accepted requests, oldest first. */
export function assertWithinRequestLimits(requestTimes: Instant[], now: Instant): void {
  const delaysMs = REQUEST_LIMITS.map(({ requestCount, windowMs }) => {
    const windowStart = requestTimes.at(-requestCount);
    return windowStart === undefined ? 0 : windowStart + windowMs - now;
  });
  const retryAfterSeconds = Math.ceil(Math.max(...delaysMs) / 1000);
  if (retryAfterSeconds <= 0) return;

  throw new AppError(
    retryAfterSeconds <= SIGN_IN_CODE_RESEND_SECONDS ? 'code_requested_too_soon' : 'too_many_code_requests',
    `The email address is rate limited for ${retryAfterSeconds} seconds`,
    { retryAfterSeconds, retryAfterMinutes: Math.ceil(retryAfterSeconds / 60) },
  );
}
