import {
  AppError,
  consultationSchema,
  parseRecord,
  userSchema,
  type Consultation,
  type Membership,
  type Patient,
  type Permission,
} from '@sorrel/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { array, number, object, string, type InferType } from 'yup';
import { assertAllowed, authorizeMember, findPatient } from '../core/authorization';
import type { CallContext, ServerContext } from '../core/context';

/** A consultation with the idempotency fields that only the server reads. */
export const storedConsultationSchema = consultationSchema.shape({
  /** Recent saves, oldest first, each with the revision that applied or superseded it. */
  saveReceipts: array(object({ saveId: string().required(), revision: number().required() }))
    .ensure()
    .defined(),
  addendumIds: array(string().required()).ensure().defined(),
});
export type StoredConsultation = InferType<typeof storedConsultationSchema>;

export function getConsultationReference(context: ServerContext, consultationId: string): DocumentReference {
  return context.firestore.doc(`consultations/${consultationId}`);
}

/** Returns null when the document does not exist. A malformed one throws, so that no caller overwrites it. */
export async function findConsultation(
  transaction: Transaction,
  context: ServerContext,
  consultationId: string,
): Promise<StoredConsultation | null> {
  const document = await transaction.get(getConsultationReference(context, consultationId));
  const consultation = parseRecord(storedConsultationSchema, document);
  assertAllowed(consultation || !document.exists);
  return consultation;
}

/**
 * Throws `not_allowed` unless the caller wrote `consultation` and has `permission` in its practice.
 * Scope is not checked, because an author may finish a draft after its patient is reassigned.
 */
export async function authorizeAuthor(
  transaction: Transaction,
  context: CallContext,
  consultation: Consultation,
  permission: Permission,
): Promise<{ patient: Patient; membership: Membership }> {
  assertAllowed(consultation.authorId === context.userId);
  const patient = await findPatient(transaction, context, consultation.patientId);
  assertAllowed(patient);
  return { patient, membership: await authorizeMember(transaction, context, patient.practiceId, [permission]) };
}

export function assertNotSigned(consultation: Consultation | null): void {
  if (consultation?.state === 'signed') {
    throw new AppError('consultation_signed', `Consultation ${consultation.id} is signed`);
  }
}

export async function getCallerName(transaction: Transaction, context: CallContext): Promise<string> {
  const user = parseRecord(userSchema, await transaction.get(context.firestore.doc(`users/${context.userId}`)));
  return user ? user.displayName || user.email : '';
}
