import type { AuditEvent } from '@sorrel/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { CallContext } from './context';

/** Adds the audit event for a change to `transaction`, so that both commit or neither does. */
export function addAuditEvent(
  transaction: Transaction,
  context: CallContext,
  { action, practiceId, patientId, recordId }: Pick<AuditEvent, 'action' | 'practiceId' | 'patientId' | 'recordId'>,
): void {
  transaction.create(context.firestore.collection('auditEvents').doc(), {
    action,
    practiceId,
    patientId,
    recordId,
    actorId: context.userId,
    createdAt: Timestamp.fromMillis(context.clock.getNow()),
  });
}
