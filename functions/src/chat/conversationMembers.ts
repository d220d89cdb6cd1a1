import { canChatWithPatients, getPatientName, parseRecords, patientSchema, type Patient } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { assertAllowed, findMembership } from '../core/authorization';
import type { CallContext, ServerContext } from '../core/context';
import { isValidId } from '../core/isValidId';

/** Reads `patientIds` in one request, omitting the patients that do not exist. */
export async function findPatients(
  transaction: Transaction,
  context: ServerContext,
  patientIds: string[],
): Promise<Patient[]> {
  const references = patientIds.filter(isValidId).map((patientId) => context.firestore.doc(`patients/${patientId}`));
  if (references.length === 0) return [];
  return parseRecords(patientSchema, await transaction.getAll(...references));
}

/** Throws `not_allowed` unless all of `patientIds` belong to one practice and the caller may chat with each. */
export async function authorizeChatPatients(
  transaction: Transaction,
  context: CallContext,
  patientIds: string[],
): Promise<{ practiceId: string; patients: Patient[] }> {
  const uniqueIds = [...new Set(patientIds)];
  const patients = await findPatients(transaction, context, uniqueIds);
  const practiceId = patients[0]?.practiceId;
  assertAllowed(practiceId && patients.length === uniqueIds.length);
  const membership = await findMembership(transaction, context, practiceId, context.userId);
  assertAllowed(membership && canChatWithPatients(membership, patients));
  return { practiceId, patients };
}

export function buildMemberNames(patients: Patient[]): Record<string, string> {
  return Object.fromEntries(patients.map((patient) => [patient.id, getPatientName(patient)]));
}

/** Returns the current names of `memberIds`, omitting any patient that is missing from `practiceId`. */
export async function readMemberNames(
  transaction: Transaction,
  context: ServerContext,
  practiceId: string,
  memberIds: string[],
): Promise<Record<string, string>> {
  const patients = await findPatients(transaction, context, memberIds);
  return buildMemberNames(patients.filter((patient) => patient.practiceId === practiceId));
}
