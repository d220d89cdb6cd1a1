import {
  appointmentSchema,
  areDraftFieldsEqual,
  buildConsultationId,
  getDraftFields,
  getPatientName,
  isAppointmentInScope,
  isConsultationIdOf,
  parseRecord,
  type CallableResponse,
  type Consultation,
  type Patient,
  type SaveDraftRequest,
} from '@sorrel/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { assertAllowed, authorizePatient } from '../core/authorization';
import type { CallContext } from '../core/context';
import { getAppointmentReference } from '../schedule/appointmentStore';
import {
  assertNotSigned,
  authorizeAuthor,
  findConsultation,
  getCallerName,
  getConsultationReference,
} from './consultationRecord';
import { advanceSaveHistory, assertCurrentDraft, findSaveRevision, getInitialSaveHistory } from './saveHistory';

async function authorizeNewDraft(
  transaction: Transaction,
  context: CallContext,
  request: SaveDraftRequest,
): Promise<Patient> {
  const { consultationId, patientId, appointmentId } = request;
  assertAllowed(isConsultationIdOf(consultationId, context.userId));
  const { patient, membership } = await authorizePatient(transaction, context, patientId, ['clinical.edit']);
  if (appointmentId !== null) {
    assertAllowed(consultationId === buildConsultationId(appointmentId, context.userId));
    const document = await transaction.get(getAppointmentReference(context, appointmentId));
    // Another product can delete the appointment while the draft is in a phone's outbox.
    if (document.exists) {
      const appointment = parseRecord(appointmentSchema, document);
      assertAllowed(appointment?.patientId === patientId && isAppointmentInScope(membership, appointment));
    }
  }
  return patient;
}

async function authorizeStoredDraft(
  transaction: Transaction,
  context: CallContext,
  request: SaveDraftRequest,
  stored: Consultation,
): Promise<Patient> {
  assertAllowed(stored.patientId === request.patientId && stored.appointmentId === request.appointmentId);
  return (await authorizeAuthor(transaction, context, stored, 'clinical.edit')).patient;
}

/** Creates or updates a draft. A save to a draft that another phone discarded creates it again, so no text is lost. */
export function saveDraft(context: CallContext, request: SaveDraftRequest): Promise<CallableResponse<'saveDraft'>> {
  const { consultationId, patientId, appointmentId, saveId, unacknowledgedSaveIds, fields } = request;

  return context.firestore.runTransaction(async (transaction) => {
    const stored = await findConsultation(transaction, context, consultationId);
    const patient = stored
      ? await authorizeStoredDraft(transaction, context, request, stored)
      : await authorizeNewDraft(transaction, context, request);

    const history = stored ?? (await getInitialSaveHistory(transaction, context, consultationId));
    // A receipt means that this is a retry, or that a newer request from the same phone arrived first.
    const receiptRevision = findSaveRevision(history, saveId);
    if (receiptRevision !== null) return { revision: receiptRevision };

    if (stored && !areDraftFieldsEqual(fields, getDraftFields(stored))) {
      assertNotSigned(stored);
      assertCurrentDraft(stored, request);
    }
    // The signed record already has exactly these fields.
    if (stored?.state === 'signed') return { revision: stored.revision };

    const authorName = await getCallerName(transaction, context);
    const now = Timestamp.fromMillis(context.clock.getNow());
    const { revision, saveReceipts } = advanceSaveHistory(history, [...unacknowledgedSaveIds, saveId]);
    const { weightKg, heightCm, waistCm, bodyFatPct, ...texts } = fields;
    const changes = {
      ...texts,
      measurementInputs: { weightKg, heightCm, waistCm, bodyFatPct },
      practiceId: patient.practiceId,
      patientName: getPatientName(patient),
      authorName,
      updatedAt: now,
      revision,
      saveId,
      saveReceipts,
    };

    const reference = getConsultationReference(context, consultationId);
    if (stored) {
      transaction.update(reference, changes);
    } else {
      const identity = { patientId, appointmentId, authorId: context.userId, createdAt: now };
      transaction.create(reference, { ...changes, ...identity, audioKeys: [], state: 'draft', signedAt: null });
    }
    return { revision };
  });
}
