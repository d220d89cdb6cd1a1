import { requirePermission, type RouteTable } from './RouteTable';

export type PaymentRouteParams = {
  Payment: { paymentId: string };
};

export const paymentRoutes: RouteTable<PaymentRouteParams> = {
  Payment: {
    isAllowed: requirePermission('payments.view'),
    getComponent: () => require('../../screens/PaymentScreen').PaymentScreen,
  },
};
