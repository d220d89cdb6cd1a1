import type { Membership, Patient } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { addAuditEvent } from '../core/addAuditEvent';
import type { CallContext } from '../core/context';

/** Assigns an unassigned `patient` to `provider` if that is an associate, who could not open the file otherwise. */
export function assignPatientToAssociate(
  transaction: Transaction,
  context: CallContext,
  { id: patientId, practiceId, assignedUserId }: Patient,
  provider: Membership,
): void {
  if (assignedUserId !== null || provider.role !== 'associate') return;

  transaction.update(context.firestore.doc(`patients/${patientId}`), { assignedUserId: provider.userId });
  addAuditEvent(transaction, context, { action: 'patient_assigned', practiceId, patientId, recordId: patientId });
}
