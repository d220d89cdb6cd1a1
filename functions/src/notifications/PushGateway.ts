import type { NotificationKind } from '@sorrel/domain';

export interface PushGateway {
  /** Delivers `{kind, opaqueId}`, and no other data, to each device that `userId` has registered. */
  send(userId: string, kind: NotificationKind, opaqueId: string): Promise<void>;
}
