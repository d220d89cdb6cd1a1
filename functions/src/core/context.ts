import type { Clock } from '@sorrel/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PushGateway } from '../notifications/PushGateway';
import type { Mailer } from '../signIn/Mailer';

/** The dependencies that an entry point passes to `createFunctions`. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway;
  /** Returns the HMAC key. Call it only in a function that lists `SIGNING_KEY` in its `secrets` option. */
  getSigningKey(): string;
}

export interface CallContext extends ServerContext {
  /** The authenticated caller. */
  userId: string;
}
