import { AppError, type ErrorReason } from '@sorrel/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { Schema } from 'yup';
import type { CallContext, ServerContext } from './context';
import { validateRequest } from './validateRequest';

export type Callable<Request, Response> = CallableFunction<Request, Promise<Response>>;

const STATUS_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  not_allowed: 'permission-denied',
  invalid_request: 'invalid-argument',
};

async function mapErrors<Response>(handleRequest: () => Promise<Response>): Promise<Response> {
  try {
    return await handleRequest();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const statusCode = STATUS_CODES[error.reason] ?? 'failed-precondition';
    throw new HttpsError(statusCode, error.message, { ...error.details, reason: error.reason });
  }
}

/** Defines a callable that requires authentication, validates with `schema` and maps `AppError` to `HttpsError`. */
export function defineCallable<Request, Response>(
  context: ServerContext,
  schema: Schema<Request>,
  handler: (context: CallContext, request: Request) => Promise<Response>,
  options: CallableOptions = {},
): Callable<Request, Response> {
  return onCall(options, ({ auth, data }) =>
    mapErrors(() => {
      if (!auth) throw new AppError('unauthenticated', 'The request has no valid ID token');
      return handler({ ...context, userId: auth.uid }, validateRequest(schema, data));
    }),
  );
}

/** Like `defineCallable`, for a callable that runs before sign-in. */
export function definePublicCallable<Request, Response>(
  context: ServerContext,
  schema: Schema<Request>,
  handler: (context: ServerContext, request: Request) => Promise<Response>,
  options: CallableOptions = {},
): Callable<Request, Response> {
  return onCall(options, ({ data }) => mapErrors(() => handler(context, validateRequest(schema, data))));
}
