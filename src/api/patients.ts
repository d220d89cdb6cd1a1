import { hasPracticeWideScope, patientSchema, type Membership } from '@sorrel/domain';
import { collection, FieldPath, orderBy, query, where, type Firestore, type QueryConstraint } from 'firebase/firestore';
import { definePagedQuery } from './remoteQuery';

/** Matches the cache keys of the active list and the archived list. */
export const PATIENT_LIST_KEY = { name: 'patients' };

function selectPatientsInScope(membership: Membership, ...constraints: QueryConstraint[]) {
  const scopeFilters = [where('practiceId', '==', membership.practiceId)];
  if (!hasPracticeWideScope(membership)) scopeFilters.push(where('assignedUserId', '==', membership.userId));
  return (firestore: Firestore) => query(collection(firestore, 'patients'), ...scopeFilters, ...constraints);
}

export function buildPatientListQuery(membership: Membership, isArchived: boolean, rowLimit: number) {
  return definePagedQuery(
    { ...PATIENT_LIST_KEY, isArchived },
    patientSchema,
    rowLimit,
    selectPatientsInScope(membership, where('archived', '==', isArchived), orderBy('nameSortKey')),
  );
}

/** Includes archived patients. The rows are in id order: an `orderBy` would need a composite index per term. */
export function buildPatientSearchQuery(membership: Membership, terms: string[], rowLimit: number) {
  return definePagedQuery(
    { name: 'patientSearch', terms: terms.join(' '), isTransient: true },
    patientSchema,
    rowLimit,
    selectPatientsInScope(membership, ...terms.map((term) => where(new FieldPath('searchTokens', term), '==', true))),
  );
}
