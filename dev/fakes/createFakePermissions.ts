import type {
  DevicePermission,
  DevicePermissions,
  PermissionAnswer,
  PermissionStatus,
} from '../../src/platform/DevicePermissions';

export interface FakePermissions extends DevicePermissions {
  requestedPermissions: DevicePermission[];
  /** Sets the result of later requests. The default is `granted`. */
  setAnswer(permission: DevicePermission, answer: PermissionAnswer): void;
  /** Sets the result of `check` and of later requests, as a change in the device's settings does. */
  setStatus(permission: DevicePermission, status: PermissionAnswer): void;
  getOpenSettingsCount(): number;
}

/** Each permission is `requestable` until it is requested. */
export function createFakePermissions(): FakePermissions {
  const answers = new Map<DevicePermission, PermissionAnswer>();
  const statuses = new Map<DevicePermission, PermissionStatus>();
  const requestedPermissions: DevicePermission[] = [];
  let openSettingsCount = 0;

  return {
    requestedPermissions,
    check: async (permission) => statuses.get(permission) ?? 'requestable',
    async request(permission) {
      const answer = answers.get(permission) ?? 'granted';
      requestedPermissions.push(permission);
      statuses.set(permission, answer);
      return answer;
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    setAnswer(permission, answer) {
      answers.set(permission, answer);
    },
    setStatus(permission, status) {
      answers.set(permission, status);
      statuses.set(permission, status);
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
