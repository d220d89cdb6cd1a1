import type { AuditAction, Permission, UpdatePatientRequest } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { addAuditEvent } from '../core/addAuditEvent';
import { authorizePatient } from '../core/authorization';
import type { CallContext } from '../core/context';
import { assertNotInFuture } from './assertNotInFuture';
import { hasChanges } from './hasChanges';
import { buildPatientDerivedFields } from './syncPatientDerivedFields';

export const PATIENT_EDIT_PERMISSIONS: Permission[] = ['schedule.edit', 'clinical.edit'];

export async function applyPatientUpdate(
  transaction: Transaction,
  context: CallContext,
  request: UpdatePatientRequest,
): Promise<void> {
  const { patient } = await authorizePatient(transaction, context, request.patientId, PATIENT_EDIT_PERMISSIONS);
  const { practiceId } = patient;
  const { patientId, archived = patient.archived, ...details } = request;
  if (details.birthDate) {
    await assertNotInFuture(transaction, context, practiceId, { field: 'birthDate', value: details.birthDate });
  }

  const actions: AuditAction[] = [];
  if (hasChanges(patient, details)) actions.push('patient_updated');
  if (archived !== patient.archived) actions.push(archived ? 'patient_archived' : 'patient_restored');
  if (actions.length === 0) return;

  const derivedFields = buildPatientDerivedFields({ ...patient, ...details });
  transaction.update(context.firestore.doc(`patients/${patientId}`), { ...details, archived, ...derivedFields });
  for (const action of actions) {
    addAuditEvent(transaction, context, { action, practiceId, patientId, recordId: patientId });
  }
}

export async function updatePatient(context: CallContext, request: UpdatePatientRequest): Promise<void> {
  await context.firestore.runTransaction((transaction) => applyPatientUpdate(transaction, context, request));
}
