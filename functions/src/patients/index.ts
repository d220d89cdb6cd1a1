import { assignPatientRequestSchema, createPatientRequestSchema, updatePatientRequestSchema } from '@sorrel/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { assignPatient } from './assignPatient';
import { createPatient } from './createPatient';
import { handlePatientWrite } from './handlePatientWrite';
import { updatePatient } from './updatePatient';

export function createPatientsFunctions(context: ServerContext) {
  return {
    createPatient: defineCallable(context, createPatientRequestSchema, createPatient),
    updatePatient: defineCallable(context, updatePatientRequestSchema, updatePatient),
    assignPatient: defineCallable(context, assignPatientRequestSchema, assignPatient),
    syncPatient: onDocumentWritten({ document: 'patients/{patientId}', retry: true }, async ({ data }) => {
      if (data) await handlePatientWrite(context, data);
    }),
  };
}
