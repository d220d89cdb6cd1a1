import {
  appointmentRequestSchema,
  cancelAppointmentSchema,
  createAppointmentSchema,
  rescheduleAppointmentSchema,
} from '@sorrel/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { cancelAppointment } from './cancelAppointment';
import { confirmAppointment } from './confirmAppointment';
import { createAppointment } from './createAppointment';
import { markNoShow } from './markNoShow';
import { rescheduleAppointment } from './rescheduleAppointment';
import { syncAppointmentDerivedFields } from './syncAppointmentDerivedFields';

export function createScheduleFunctions(context: ServerContext) {
  return {
    createAppointment: defineCallable(context, createAppointmentSchema, createAppointment),
    confirmAppointment: defineCallable(context, appointmentRequestSchema, confirmAppointment),
    rescheduleAppointment: defineCallable(context, rescheduleAppointmentSchema, rescheduleAppointment),
    cancelAppointment: defineCallable(context, cancelAppointmentSchema, cancelAppointment),
    markNoShow: defineCallable(context, appointmentRequestSchema, markNoShow),
    syncAppointment: onDocumentWritten({ document: 'appointments/{appointmentId}', retry: true }, async (event) => {
      const hasSamePatient = event.data?.before.get('patientId') === event.data?.after.get('patientId');
      if (hasSamePatient && event.data?.after.get('patientName')) return;
      await syncAppointmentDerivedFields(context, event.params.appointmentId);
    }),
  };
}
