import type { NotificationData } from './Notifier';

export type PushPredicate = (payload: NotificationData) => Promise<boolean>;

export interface PushGateway {
  /**
   * Starts delivery of the signed-in user's pushes to the device that `token` identifies.
   * Safe to repeat. Rejects without a connection, and the caller retries.
   */
  register(token: string): Promise<void>;
  /** Stops delivery and removes displayed notifications. Resolves promptly, with or without a connection or session. */
  unregister(): Promise<void>;
  /**
   * Calls `handler` once for each tapped notification. A tap that occurs with no handler is passed to the next one.
   * Returns the unsubscribe function.
   */
  onOpen(handler: (payload: NotificationData) => void): () => void;
  /**
   * Consumes the pushes that match `predicate` without displaying them, until the returned function is called.
   * A push is displayed if `predicate` rejects.
   */
  suppressPushes(predicate: PushPredicate): () => void;
}
