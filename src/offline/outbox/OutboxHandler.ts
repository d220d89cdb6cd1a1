import type { createMessage } from '../../api/chat';
import type { AppDependencies } from '../../dependencies/AppDependencies';
import type { RemoteCache } from '../cache/RemoteCache';

export interface SendAttempt {
  /** Aborted when the item is discarded or the session ends. Check it between the requests of one item. */
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  reportProgress(fraction: number): void;
}

export interface SessionDependencies extends AppDependencies {
  /** The outbox's only Firestore write. Its other requests are callables. */
  createMessage: typeof createMessage;
}

export interface HandlerContext extends SessionDependencies {
  userId: string;
  cache: RemoteCache;
}

export interface OutboxHandler<Payload> {
  /** Must be safe to repeat: an item is sent again after a lost response or a restart. */
  send(payload: Payload, context: HandlerContext, attempt: SendAttempt): Promise<void>;
  /** Removes the payload's local files after the item is sent or discarded. */
  cleanUp?(payload: Payload, context: HandlerContext): Promise<void>;
}
