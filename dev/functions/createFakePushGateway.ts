import type { NotificationKind } from '@sorrel/domain';
import type { PushGateway } from '../../functions/src/notifications/PushGateway';

interface RecordedPush {
  kind: NotificationKind;
  opaqueId: string;
}

interface FakePushGateway extends PushGateway {
  /** Returns the payload of every `send` to `userId`, oldest first. */
  listPushes(userId: string): RecordedPush[];
}

export function createFakePushGateway(): FakePushGateway {
  const pushesByUserId = new Map<string, RecordedPush[]>();

  function listPushes(userId: string): RecordedPush[] {
    return pushesByUserId.get(userId) ?? [];
  }

  return {
    listPushes,
    async send(userId, kind, opaqueId) {
      pushesByUserId.set(userId, [...listPushes(userId), { kind, opaqueId }]);
    },
  };
}
