/** The name of the Android drawable that the status bar shows for this app's notifications. */
export const NOTIFICATION_ICON = 'ic_notification';
