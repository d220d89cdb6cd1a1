import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';

import { nativeLock } from '../../src/platform/native/nativeLock';

const mockKeychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
};

jest.mock('react-native-keychain', () => mockKeychain);
jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  authenticateWithOptions: jest.fn(),
  isSensorAvailable: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('key store', () => {
  /** Each call simulates an app launch. */
  function loadKeyStore() {
    jest.resetModules();
    return require('../../src/platform/native/nativeKeyStore').nativeKeyStore;
  }

  beforeEach(() => {
    mockKeychain.getGenericPassword.mockResolvedValue(false);
    mockKeychain.setGenericPassword.mockImplementation(async (username, password, { service, storage }) => {
      mockKeychain.getGenericPassword.mockResolvedValue({ username, password, service, storage });
      return { service, storage };
    });
  });

  test('returns the same 32-byte key after a restart', async () => {
    const key = await loadKeyStore().getEncryptionKey();

    expect(key).toHaveLength(32);
    expect(await loadKeyStore().getEncryptionKey()).toEqual(key);
  });

  test('stores the key for this device only, readable after the first unlock', async () => {
    await loadKeyStore().getEncryptionKey();

    expect(mockKeychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('generates one key for concurrent first calls', async () => {
    const keyStore = loadKeyStore();

    const [firstKey, secondKey] = await Promise.all([keyStore.getEncryptionKey(), keyStore.getEncryptionKey()]);

    expect(secondKey).toEqual(firstKey);
  });

  test('keeps the stored key after a read error', async () => {
    const key = await loadKeyStore().getEncryptionKey();
    const keyStore = loadKeyStore();
    mockKeychain.getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(keyStore.getEncryptionKey()).rejects.toThrow('not allowed');

    expect(await keyStore.getEncryptionKey()).toEqual(key);
  });

  test('rejects instead of returning a key that was not stored', async () => {
    mockKeychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(loadKeyStore().getEncryptionKey()).rejects.toThrow('did not store');
  });
});

describe('lock', () => {
  test.each([true, false])('without biometrics, availability follows isDeviceSecure: %s', async (isDeviceSecure) => {
    isSensorAvailable.mockResolvedValue({ available: false, biometryType: 'None', isDeviceSecure });

    expect(await nativeLock.isAvailable()).toBe(isDeviceSecure);
  });

  test('shows a prompt that accepts the passcode', async () => {
    authenticateWithOptions.mockResolvedValue({ success: true });

    expect(await nativeLock.authenticate('Unlock Sorrel')).toBe('success');
    expect(authenticateWithOptions).toHaveBeenCalledWith({
      title: 'Unlock Sorrel',
      subtitle: '',
      allowDeviceCredentials: true,
    });
  });

  test.each([
    ['USER_CANCEL', 'cancelled'],
    ['USER_CANCELED', 'cancelled'],
    ['SYSTEM_CANCEL', 'cancelled'],
    ['SYSTEM_CANCELED', 'cancelled'],
    ['BIOMETRIC_LOCKOUT', 'failed'],
    ['NO_ACTIVITY', 'failed'],
  ])('maps the error code %s to %s', async (code, expectedResult) => {
    authenticateWithOptions.mockRejectedValue(Object.assign(new Error('Authentication error'), { code }));

    expect(await nativeLock.authenticate('Unlock Sorrel')).toBe(expectedResult);
  });
});
