import { canEditPatients, canListPatients } from '@sorrel/domain';
import type { RouteTable } from './RouteTable';

export type PatientRouteParams = {
  PatientFile: {
    patientId: string;
    segment?:
      'history' | 'measurements' | 'progress' | 'tests' | 'plans' | 'consultations' | 'forms' | 'visits' | 'payments';
  };
  /** Adds a patient when `patientId` is omitted. */
  PatientForm: { patientId?: string };
};

export const patientRoutes: RouteTable<PatientRouteParams> = {
  PatientFile: {
    isAllowed: canListPatients,
    getComponent: () => require('../../screens/PatientFileScreen').PatientFileScreen,
  },
  PatientForm: {
    isAllowed: canEditPatients,
    getComponent: () => require('../../screens/PatientFormScreen').PatientFormScreen,
  },
};
