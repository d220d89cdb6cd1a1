import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';

import type { DeviceLock } from '../DeviceLock';

/** The first two are iOS codes, and the last two are Android codes. */
const CANCELLATION_CODES: unknown[] = ['USER_CANCEL', 'SYSTEM_CANCEL', 'USER_CANCELED', 'SYSTEM_CANCELED'];

function isCancellation(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

/** Does not use react-native-keychain, which accepts no passcode before Android 11 and can skip its prompt. */
export const nativeLock: DeviceLock = {
  // The result's `available` field covers biometrics only.
  isAvailable: async () => (await isSensorAvailable()).isDeviceSecure,

  async authenticate(promptText) {
    try {
      // The empty subtitle replaces an English default on Android.
      const { success } = await authenticateWithOptions({
        title: promptText,
        subtitle: '',
        allowDeviceCredentials: true,
      });
      return success ? 'success' : 'failed';
    } catch (error) {
      return isCancellation(error) ? 'cancelled' : 'failed';
    }
  },
};
