import { requirePermission, type RouteTable } from './RouteTable';

export type ConsultationRouteParams = {
  Consultation: { consultationId: string; patientId: string; appointmentId?: string };
};

export const consultationRoutes: RouteTable<ConsultationRouteParams> = {
  Consultation: {
    isAllowed: requirePermission('clinical.view'),
    getComponent: () => require('../../screens/ConsultationScreen').ConsultationScreen,
  },
};
