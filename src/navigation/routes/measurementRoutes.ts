import { canEditClinicalFile } from './patientRoutes';
import type { RouteTable } from './RouteTable';

export type MeasurementRouteParams = {
  /** Adds an entry unless `measurementId` is given. */
  MeasurementForm: { patientId: string; measurementId?: string };
};

export const measurementRoutes: RouteTable<MeasurementRouteParams> = {
  MeasurementForm: {
    isAllowed: canEditClinicalFile,
    getComponent: () => require('../../screens/MeasurementFormScreen').MeasurementFormScreen,
  },
};
