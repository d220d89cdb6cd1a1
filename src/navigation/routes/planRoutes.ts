import { canEditClinicalFile } from './patientRoutes';
import { requirePermission, type RouteTable } from './RouteTable';

export type PlanRouteParams = {
  Plan: { patientId: string; planId: string };
  /** Creates a plan when `planId` is omitted, and a copy of `planId` when `isDuplicate` is true. */
  PlanEditor: { patientId: string; planId?: string; isDuplicate?: boolean };
};

export const planRoutes: RouteTable<PlanRouteParams> = {
  Plan: {
    isAllowed: requirePermission('clinical.view'),
    getComponent: () => require('../../screens/PlanScreen').PlanScreen,
  },
  PlanEditor: {
    isAllowed: canEditClinicalFile,
    getComponent: () => require('../../screens/PlanEditorScreen').PlanEditorScreen,
  },
};
