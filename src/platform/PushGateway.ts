import type { NotificationData } from './Notifier';

export interface PushGateway {
  /** Starts delivery of the signed-in user's pushes to the device that `token` identifies. */
  register(token: string): Promise<void>;
  /** Stops delivery and removes displayed notifications. Resolves promptly, with or without a connection or session. */
  unregister(): Promise<void>;
  /** Calls `handler` for each tapped notification. Returns the unsubscribe function. */
  onOpen(handler: (payload: NotificationData) => void): () => void;
}
