import type { RequestCodeRequest, VerifyCodeRequest } from './signInSchemas';

export * from './signInSchemas';

export interface SignInCallables {
  requestCode(request: RequestCodeRequest): void;
  /** `token` is a Firebase Auth custom token. */
  verifyCode(request: VerifyCodeRequest): { token: string };
}

export type SignInErrorReason =
  | 'code_expired'
  | 'code_invalid'
  | 'code_format_invalid'
  | 'too_many_attempts'
  // The details of both rate limit reasons are `retryAfterSeconds` and `retryAfterMinutes`.
  | 'code_requested_too_soon'
  | 'too_many_code_requests'
  // The app maps Firebase Auth errors to these. `wrong_password` also covers an unknown email.
  | 'wrong_password'
  | 'account_disabled';
