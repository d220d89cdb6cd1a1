import type { RouteTable } from './RouteTable';

export type SettingsRouteParams = {
  Settings: undefined;
  Profile: undefined;
  ActivityLog: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  Settings: {
    getComponent: () => require('../../screens/SettingsScreen').SettingsScreen,
  },
  Profile: {
    getComponent: () => require('../../screens/ProfileScreen').ProfileScreen,
  },
  ActivityLog: {
    isAllowed: (membership) => membership.role === 'owner',
    getComponent: () => require('../../screens/ActivityLogScreen').ActivityLogScreen,
  },
};
