import { createEmitter } from '../../src/platform/createEmitter';
import type { LocalNotification, NotificationData, Notifier } from '../../src/platform/Notifier';

export interface FakeNotifier extends Notifier {
  listDisplayed(): LocalNotification[];
  /** Taps and removes the displayed notification `id`. */
  tapNotification(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const notifications = new Map<string, LocalNotification>();
  const taps = createEmitter<NotificationData>({ isBuffered: true });

  return {
    async display(notification) {
      notifications.set(notification.id, notification);
    },
    subscribeToTaps: taps.subscribe,
    cancel: async (id) => void notifications.delete(id),
    cancelAll: async () => notifications.clear(),
    listDisplayed: () => [...notifications.values()],
    tapNotification(id) {
      const notification = notifications.get(id);
      if (!notification) throw new Error(`Notification ${id} is not displayed`);
      notifications.delete(id);
      taps.emit(notification.data);
    },
  };
}
