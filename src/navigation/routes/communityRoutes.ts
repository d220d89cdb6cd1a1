import { requirePermission, type RouteTable } from './RouteTable';

export type CommunityRouteParams = {
  Thread: { threadId: string };
  NewThread: undefined;
};

export const communityRoutes: RouteTable<CommunityRouteParams> = {
  Thread: {
    isAllowed: requirePermission('community'),
    getComponent: () => require('../../screens/ThreadScreen').ThreadScreen,
  },
  NewThread: {
    isAllowed: requirePermission('community'),
    getComponent: () => require('../../screens/NewThreadScreen').NewThreadScreen,
  },
};
