import { requirePermission, type RouteTable } from './RouteTable';

export type ReportRouteParams = {
  Report: { patientId: string; planId?: string };
};

export const reportRoutes: RouteTable<ReportRouteParams> = {
  Report: {
    isAllowed: requirePermission('clinical.view'),
    getComponent: () => require('../../screens/ReportScreen').ReportScreen,
  },
};
