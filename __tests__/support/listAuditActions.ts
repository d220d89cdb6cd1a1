import { listDocuments } from './admin';

/** Returns the action of each audit event for `recordId`, in alphabetical order. */
export async function listAuditActions(recordId) {
  return (await listDocuments('auditEvents', { recordId })).map(({ action }) => action).sort();
}
