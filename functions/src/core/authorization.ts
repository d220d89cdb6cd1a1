import {
  AppError,
  buildMembershipId,
  hasPermission,
  isPatientInScope,
  membershipSchema,
  parseRecord,
  parseRecords,
  patientSchema,
  type Membership,
  type Patient,
  type Permission,
} from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext, ServerContext } from './context';
import { isValidId } from './isValidId';

/** A missing record and a forbidden one both fail with `not_allowed`, so a response reveals no record's existence. */
export function assertAllowed(condition: unknown): asserts condition {
  if (!condition) throw new AppError('not_allowed', 'The record does not exist or the caller may not access it');
}

/** Returns the membership of `userId` in `practiceId`, or null when there is none. */
export async function findMembership(
  transaction: Transaction,
  context: ServerContext,
  practiceId: string,
  userId: string,
): Promise<Membership | null> {
  if (!isValidId(practiceId)) return null;
  const reference = context.firestore.doc(`memberships/${buildMembershipId(practiceId, userId)}`);
  return parseRecord(membershipSchema, await transaction.get(reference));
}

export async function listMemberships(
  transaction: Transaction,
  context: ServerContext,
  practiceId: string,
): Promise<Membership[]> {
  const query = context.firestore.collection('memberships').where('practiceId', '==', practiceId);
  return parseRecords(membershipSchema, (await transaction.get(query)).docs);
}

/** Returns the caller's membership in `practiceId`. Throws `not_allowed` unless it has one of `permissions`. */
export async function authorizeMember(
  transaction: Transaction,
  context: CallContext,
  practiceId: string,
  permissions: readonly Permission[],
): Promise<Membership> {
  const membership = await findMembership(transaction, context, practiceId, context.userId);
  assertAllowed(membership && permissions.some((permission) => hasPermission(membership, permission)));
  return membership;
}

export async function findPatient(
  transaction: Transaction,
  context: ServerContext,
  patientId: string,
): Promise<Patient | null> {
  if (!isValidId(patientId)) return null;
  return parseRecord(patientSchema, await transaction.get(context.firestore.doc(`patients/${patientId}`)));
}

/** Throws `not_allowed` unless `patientId` is in the caller's scope and the caller has one of `permissions`. */
export async function authorizePatient(
  transaction: Transaction,
  context: CallContext,
  patientId: string,
  permissions: readonly Permission[],
): Promise<{ patient: Patient; membership: Membership }> {
  const patient = await findPatient(transaction, context, patientId);
  assertAllowed(patient);
  const membership = await authorizeMember(transaction, context, patient.practiceId, permissions);
  assertAllowed(isPatientInScope(membership, patient));
  return { patient, membership };
}
