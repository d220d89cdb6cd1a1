import { assignPatientRequestSchema, createPatientRequestSchema, updatePatientRequestSchema } from '@sorrel/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { assignPatient } from './assignPatient';
import { createPatient } from './createPatient';
import { propagatePatientName } from './propagatePatientName';
import { syncPatientDerivedFields } from './syncPatientDerivedFields';
import { updatePatient } from './updatePatient';

export function createPatientsFunctions(context: ServerContext) {
  return {
    createPatient: defineCallable(context, createPatientRequestSchema, createPatient),
    updatePatient: defineCallable(context, updatePatientRequestSchema, updatePatient),
    assignPatient: defineCallable(context, assignPatientRequestSchema, assignPatient),
    syncPatient: onDocumentWritten({ document: 'patients/{patientId}', retry: true }, async ({ data, params }) => {
      await syncPatientDerivedFields(context, params.patientId);
      const hasNewName = ['firstName', 'lastName'].some((field) => data?.before.get(field) !== data?.after.get(field));
      if (hasNewName) await propagatePatientName(context, params.patientId);
    }),
  };
}
