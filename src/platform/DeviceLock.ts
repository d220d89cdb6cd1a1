export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface DeviceLock {
  /** True when the device has enrolled biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt on every call. The app's lifecycle state leaves `active` while the prompt is open. */
  authenticate(promptText: string): Promise<AuthenticationResult>;
}
