import { requirePermission, type RouteTable } from './RouteTable';

export type NotificationRouteParams = {
  Notifications: undefined;
  FormResponse: { responseId: string };
};

export const notificationRoutes: RouteTable<NotificationRouteParams> = {
  Notifications: {
    getComponent: () => require('../../screens/NotificationsScreen').NotificationsScreen,
  },
  FormResponse: {
    isAllowed: requirePermission('clinical.view'),
    getComponent: () => require('../../screens/FormResponseScreen').FormResponseScreen,
  },
};
