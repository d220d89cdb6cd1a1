import { canEditPatients, canListPatients, hasPermission, type HistorySection, type Membership } from '@sorrel/domain';
import type { RouteTable } from './RouteTable';

export type PatientRouteParams = {
  PatientFile: {
    patientId: string;
    segment?:
      'history' | 'measurements' | 'progress' | 'tests' | 'plans' | 'consultations' | 'forms' | 'visits' | 'payments';
  };
  /** Adds a patient when `patientId` is omitted. */
  PatientForm: { patientId?: string };
  HistoryEditor: { patientId: string; section: HistorySection };
};

/** An editor also reads the stored text, so it needs both clinical permissions. */
export function canEditClinicalFile(membership: Membership): boolean {
  return hasPermission(membership, 'clinical.view') && hasPermission(membership, 'clinical.edit');
}

export const patientRoutes: RouteTable<PatientRouteParams> = {
  PatientFile: {
    isAllowed: canListPatients,
    getComponent: () => require('../../screens/PatientFileScreen').PatientFileScreen,
  },
  PatientForm: {
    isAllowed: canEditPatients,
    getComponent: () => require('../../screens/PatientFormScreen').PatientFormScreen,
  },
  HistoryEditor: {
    isAllowed: canEditClinicalFile,
    getComponent: () => require('../../screens/HistoryEditorScreen').HistoryEditorScreen,
  },
};
