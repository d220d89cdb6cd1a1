import Clipboard from '@react-native-clipboard/clipboard';
import { addEventListener, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions';

import { createLinks } from '../../src/platform/createLinks';
import { nativeClipboard } from '../../src/platform/native/nativeClipboard';
import { nativeLifecycle } from '../../src/platform/native/nativeLifecycle';
import { nativeNetwork } from '../../src/platform/native/nativeNetwork';
import { nativePermissions } from '../../src/platform/native/nativePermissions';
import { nativeSettings } from '../../src/platform/native/nativeSettings';
import { setPlatform } from './support/setPlatform';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageTag: 'pt-BR', languageCode: 'pt' },
    { languageTag: 'en-US', languageCode: 'en' },
  ],
  uses24HourClock: () => true,
}));

const onChange = jest.fn();
const emitAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
});

describe('permissions', () => {
  test.each([
    ['microphone', 'ios', ['ios.permission.MICROPHONE']],
    ['dictation', 'ios', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
    ['dictation', 'android', ['android.permission.RECORD_AUDIO']],
  ])('requests the system permissions for %s on %s', async (permission, platform, expectedPermissions) => {
    setPlatform(platform);

    expect(await nativePermissions.request(permission)).toBe('granted');
    expect(request.mock.calls.flat()).toEqual(expectedPermissions);
  });

  test('does not request speech recognition after the microphone is denied', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await nativePermissions.request('dictation')).toBe('denied');
    expect(request).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])("maps the library's status %s to %s", async (status, expectedStatus) => {
    check.mockResolvedValueOnce('granted').mockResolvedValueOnce(status);
    checkNotifications.mockResolvedValueOnce({ status, settings: {} });

    expect(await nativePermissions.check('dictation')).toBe(expectedStatus);
    expect(await nativePermissions.check('notifications')).toBe(expectedStatus);
  });

  test('reports a declined notification dialog as denied', async () => {
    requestNotifications.mockResolvedValueOnce({ status: 'denied', settings: {} });

    expect(await nativePermissions.request('notifications')).toBe('denied');
  });
});

describe('network', () => {
  test('reports each change once and treats an unknown state as online', () => {
    nativeNetwork.subscribe(onChange);

    for (const isConnected of [null, true, false, false, true]) addEventListener.mock.lastCall[0]({ isConnected });

    expect(onChange.mock.calls.flat()).toEqual([true, false, true]);
  });

  test('refreshes the state when the app becomes active', () => {
    nativeNetwork.subscribe(onChange);

    ['background', 'active'].forEach(emitAppState);

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test('removes its network and lifecycle listeners on unsubscribe', () => {
    const unsubscribe = nativeNetwork.subscribe(onChange);

    unsubscribe();

    expect(addEventListener.mock.results[0].value).toHaveBeenCalled();
    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  });
});

describe('links', () => {
  const openUrl = jest.fn(async () => true);
  const links = createLinks(openUrl);

  test.each([
    ['callPhone', '+1 (202) 555-0142', 'tel:+12025550142'],
    ['callPhone', '+44 (0)20 7946 0018', 'tel:+442079460018'],
    ['callPhone', '202.555.0142 ext. 12', 'tel:2025550142'],
    ['composeEmail', ' ana+diet@example.com ', 'mailto:ana%2Bdiet@example.com'],
    ['composeEmail', 'ana@example.com?bcc=other', 'mailto:ana@example.com%3Fbcc%3Dother'],
  ])('%s(%j) opens %s', async (methodName, input, expectedUrl) => {
    expect(await links[methodName](input)).toBe(true);
    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('returns false when no app handles the URL', async () => {
    openUrl.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    expect(await links.composeEmail('ana@example.com')).toBe(false);
  });
});

test('the lifecycle reports only the three known states', () => {
  nativeLifecycle.subscribe(onChange);

  ['unknown', 'inactive', 'background', 'extension', 'active'].forEach(emitAppState);

  expect(onChange.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('the settings list language tags in order of preference', () => {
  expect(nativeSettings.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

test('the clipboard receives text unchanged', () => {
  nativeClipboard.copyText('<b>one</b>\ntwo');

  expect(Clipboard.setString).toHaveBeenCalledWith('<b>one</b>\ntwo');
});
