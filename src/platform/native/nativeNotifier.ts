import notifee, { AndroidImportance, type Event, EventType, type Notification } from '@notifee/react-native';

import { createEmitter } from '../createEmitter';
import type { NotificationData, Notifier } from '../Notifier';
import { NOTIFICATION_ICON } from './notificationIcon';

const CHANNEL_ID = 'activity';

const taps = createEmitter<NotificationData>({ isBuffered: true });
/** A tap that launches the app can arrive twice: as an event and as the initial notification. */
const tappedIds = new Set<string>();
let hasReadInitialNotification = false;

function emitTap({ id, data = {} }: Notification = {}): void {
  const { kind, opaqueId } = data;
  if (!id || tappedIds.has(id) || typeof kind !== 'string' || typeof opaqueId !== 'string') return;
  tappedIds.add(id);
  taps.emit({ kind, opaqueId });
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) emitTap(detail.notification);
}

/** Must run at launch: Notifee drops an event that has no handler. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export const nativeNotifier: Notifier = {
  async display({ id, title, channelName, data: { kind, opaqueId } }) {
    // Creating an existing channel updates its name, which follows the app's language.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    tappedIds.delete(id);
    await notifee.displayNotification({
      id,
      title,
      data: { kind, opaqueId },
      // Without `pressAction`, a tap does not open the app.
      android: { channelId: CHANNEL_ID, smallIcon: NOTIFICATION_ICON, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  },

  subscribeToTaps(onTap) {
    // Android reads the initial notification from the activity, which does not exist during a headless launch.
    if (!hasReadInitialNotification) {
      hasReadInitialNotification = true;
      void notifee.getInitialNotification().then((initial) => emitTap(initial?.notification));
    }
    return taps.subscribe(onTap);
  },

  cancel: (id) => notifee.cancelDisplayedNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};
