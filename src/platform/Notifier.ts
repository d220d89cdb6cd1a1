export interface NotificationData {
  kind: string;
  opaqueId: string;
}

export interface LocalNotification {
  /** Displaying the same `id` again replaces the notification. */
  id: string;
  title: string;
  /** The name of the Android notification channel, shown in the device's settings. */
  channelName: string;
  data: NotificationData;
}

export interface Notifier {
  display(notification: LocalNotification): Promise<void>;
  /**
   * Calls `onTap` once per tap. A tap that occurs with no subscriber, such as the one that launches the app, is
   * delivered to the next subscriber. Returns the unsubscribe function.
   */
  subscribeToTaps(onTap: (data: NotificationData) => void): () => void;
  /** Removes the notification `id` if it is displayed. */
  cancel(id: string): Promise<void>;
  /** Removes every displayed notification. */
  cancelAll(): Promise<void>;
}
