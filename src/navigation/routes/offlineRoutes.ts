import type { RouteTable } from './RouteTable';

export type OfflineRouteParams = {
  Outbox: undefined;
};

export const offlineRoutes: RouteTable<OfflineRouteParams> = {
  Outbox: {
    getComponent: () => require('../../screens/OutboxScreen').OutboxScreen,
  },
};
