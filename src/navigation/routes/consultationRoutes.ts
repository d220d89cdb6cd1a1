import { requirePermission, type RouteTable } from './RouteTable';

export type ConsultationRouteParams = {
  Consultation: { consultationId: string; patientId: string; appointmentId?: string };
  NoteTemplates: undefined;
  NoteTemplateForm: { templateId?: string };
};

export const consultationRoutes: RouteTable<ConsultationRouteParams> = {
  Consultation: {
    isAllowed: requirePermission('clinical.view'),
    getComponent: () => require('../../screens/ConsultationScreen').ConsultationScreen,
  },
  NoteTemplates: {
    isAllowed: requirePermission('clinical.edit'),
    getComponent: () => require('../../screens/NoteTemplatesScreen').NoteTemplatesScreen,
  },
  NoteTemplateForm: {
    isAllowed: requirePermission('clinical.edit'),
    getComponent: () => require('../../screens/NoteTemplateFormScreen').NoteTemplateFormScreen,
  },
};
