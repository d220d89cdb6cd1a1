/** `dictation` is the microphone plus, on iOS, speech recognition. */
export type DevicePermission = 'microphone' | 'dictation' | 'notifications';

export type PermissionAnswer = 'granted' | 'denied';

/** `requestable` means not granted, and a request may show the system dialog. Android reports every denial this way. */
export type PermissionStatus = PermissionAnswer | 'requestable';

export interface DevicePermissions {
  /** Returns the status without showing a dialog. */
  check(permission: DevicePermission): Promise<PermissionStatus>;
  /** Shows the system dialog, unless the user has already granted or permanently denied `permission`. */
  request(permission: DevicePermission): Promise<PermissionAnswer>;
  /** Opens this app's page in the device's settings. */
  openSettings(): Promise<void>;
}
