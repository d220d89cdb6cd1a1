import type { ChatErrorReason } from './chat';
import type { ClinicalFileErrorReason } from './clinicalFile';
import type { CommunityErrorReason } from './community';
import type { ConsultationsErrorReason } from './consultations';
import type { MediaErrorReason } from './media';
import type { PatientsErrorReason } from './patients';
import type { ScheduleErrorReason } from './schedule';
import type { SignInErrorReason } from './signIn';

export type CommonErrorReason =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'unauthenticated'
  | 'not_allowed'
  | 'invalid_request'
  | 'revision_conflict'
  | 'storage_write_failed'
  | 'storage_unreadable'
  | 'unknown'
  | 'required'
  | 'name_too_long'
  | 'clinical_text_too_long'
  | 'email_invalid'
  | 'date_invalid';

/** A stable code that the app translates. Validation messages in request schemas are these same codes. */
export type ErrorReason =
  | CommonErrorReason
  | SignInErrorReason
  | ScheduleErrorReason
  | PatientsErrorReason
  | ClinicalFileErrorReason
  | MediaErrorReason
  | ConsultationsErrorReason
  | ChatErrorReason
  | CommunityErrorReason;

/** JSON values that accompany a reason, such as the start and end of a conflicting appointment. */
export type ErrorDetails = Record<string, unknown>;

/** An expected failure. One thrown in a callable reaches the app with the same `reason` and `details`. */
export class AppError extends Error {
  readonly reason: ErrorReason;
  readonly details: ErrorDetails;

  constructor(reason: ErrorReason, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
    this.details = details;
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'unknown';
}

/** True when no response arrived, so the request may or may not have been executed. */
export function isNetworkError(error: unknown): boolean {
  const reason = getErrorReason(error);
  return reason === 'offline' || reason === 'unreachable' || reason === 'timeout';
}
