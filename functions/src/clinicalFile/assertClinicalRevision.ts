import { hasPermission, type Membership } from '@sorrel/domain';
import { assertRevision } from '../core/assertRevision';
import { assertAllowed } from '../core/authorization';

/** A conflict returns `currentFields` to the caller, so one who lacks `clinical.view` gets `not_allowed` instead. */
export function assertClinicalRevision(
  membership: Membership,
  storedRevision: number,
  baseRevision: number,
  currentFields: Record<string, string>,
): void {
  assertAllowed(storedRevision === baseRevision || hasPermission(membership, 'clinical.view'));
  assertRevision(storedRevision, baseRevision, currentFields);
}
