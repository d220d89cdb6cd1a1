import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission as SystemPermission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { DevicePermissions, PermissionAnswer, PermissionStatus } from '../DevicePermissions';

/** The library's `denied` means "not granted, and requestable". Its `blocked` is a permanent denial. */
const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

function toAnswer(systemStatus: SystemStatus): PermissionAnswer {
  return STATUS_BY_SYSTEM_STATUS[systemStatus] === 'granted' ? 'granted' : 'denied';
}

function listSystemPermissions(permission: 'microphone' | 'dictation'): SystemPermission[] {
  if (Platform.OS === 'android') return [PERMISSIONS.ANDROID.RECORD_AUDIO];
  const { MICROPHONE, SPEECH_RECOGNITION } = PERMISSIONS.IOS;
  return permission === 'dictation' ? [MICROPHONE, SPEECH_RECOGNITION] : [MICROPHONE];
}

export const nativePermissions: DevicePermissions = {
  async check(permission) {
    if (permission === 'notifications') return STATUS_BY_SYSTEM_STATUS[(await checkNotifications()).status];

    for (const systemPermission of listSystemPermissions(permission)) {
      const status = STATUS_BY_SYSTEM_STATUS[await check(systemPermission)];
      if (status !== 'granted') return status;
    }
    return 'granted';
  },

  async request(permission) {
    if (permission === 'notifications') return toAnswer((await requestNotifications(['alert', 'sound'])).status);

    for (const systemPermission of listSystemPermissions(permission)) {
      if (toAnswer(await request(systemPermission)) === 'denied') return 'denied';
    }
    return 'granted';
  },

  openSettings: () => openSettings('application'),
};
