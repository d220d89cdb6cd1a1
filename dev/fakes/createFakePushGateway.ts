import type { PushGateway } from '../../src/platform/PushGateway';
import { displayPush } from '../../src/push/displayPush';
import { PushFilter } from '../../src/push/PushFilter';
import { createFakePushGateway as createFakeServerGateway } from '../functions/createFakePushGateway';
import type { FakeDevice } from './createFakeDevice';

interface FakePushGateway extends PushGateway, ReturnType<typeof createFakeServerGateway> {
  /** Taps the displayed notification of `opaqueId`. */
  simulateTap(opaqueId: string): void;
}

/** Returns both sides of the gateway, in memory. Every send is recorded; those to `deviceUserId` reach `device`. */
export function createFakePushGateway(device: FakeDevice, deviceUserId: string): FakePushGateway {
  const serverGateway = createFakeServerGateway();
  const filter = new PushFilter();
  let isRegistered = false;

  return {
    listPushes: serverGateway.listPushes,
    async send(userId, kind, opaqueId) {
      await serverGateway.send(userId, kind, opaqueId);
      if (!isRegistered || userId !== deviceUserId) return;
      const payload = { kind, opaqueId };
      if (!(await filter.isSuppressed(payload))) await displayPush(device, payload);
    },
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
      await device.notifier.cancelAll();
    },
    onOpen: device.notifier.subscribeToTaps,
    suppressPushes: (predicate) => filter.addPredicate(predicate),
    simulateTap: device.notifier.tapNotification,
  };
}
