import type { RouteTable } from './RouteTable';

export type SettingsRouteParams = {
  Settings: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  Settings: {
    getComponent: () => require('../../screens/SettingsScreen').SettingsScreen,
  },
};
