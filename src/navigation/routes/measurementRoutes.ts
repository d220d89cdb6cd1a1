import { hasPermission } from '@sorrel/domain';
import type { RouteTable } from './RouteTable';

export type MeasurementRouteParams = {
  /** Adds an entry unless `measurementId` is given. */
  MeasurementForm: { patientId: string; measurementId?: string };
};

export const measurementRoutes: RouteTable<MeasurementRouteParams> = {
  MeasurementForm: {
    isAllowed: (membership) => hasPermission(membership, 'clinical.view') && hasPermission(membership, 'clinical.edit'),
    getComponent: () => require('../../screens/MeasurementFormScreen').MeasurementFormScreen,
  },
};
