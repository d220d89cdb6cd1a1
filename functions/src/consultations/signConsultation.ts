import {
  AppError,
  getDraftFields,
  getVisitStart,
  hasMeasurementValue,
  isDraftEmpty,
  MEASUREMENT_FIELDS,
  parseMeasurementInputs,
  type Consultation,
  type MeasurementValues,
  type SignConsultationRequest,
} from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { addAuditEvent } from '../core/addAuditEvent';
import { assertRevision } from '../core/assertRevision';
import { assertAllowed } from '../core/authorization';
import type { CallContext } from '../core/context';
import { getAppointmentReference } from '../schedule/appointmentStore';
import { authorizeAuthor, findConsultation, getConsultationReference } from './consultationRecord';
import { findVisitAppointment } from './findVisitAppointment';

/** Returns the numeric measurements of `draft`. Throws when it is empty or a measurement is invalid. */
function validateDraft(draft: Consultation): MeasurementValues {
  if (isDraftEmpty(getDraftFields(draft), draft.audioKeys.length)) {
    throw new AppError('consultation_empty', `Consultation ${draft.id} has no text, measurement or clip`);
  }
  const { values, errors } = parseMeasurementInputs(draft.measurementInputs);
  for (const field of MEASUREMENT_FIELDS) {
    const reason = errors[field];
    if (reason) throw new AppError(reason, `Measurement field "${field}" is invalid`, { field });
  }
  return values;
}

export async function signConsultation(
  context: CallContext,
  { consultationId, revision }: SignConsultationRequest,
): Promise<void> {
  const { firestore } = context;

  await firestore.runTransaction(async (transaction) => {
    const consultation = await findConsultation(transaction, context, consultationId);
    assertAllowed(consultation);
    const { patient } = await authorizeAuthor(transaction, context, consultation, 'clinical.edit');
    // A retry after a lost response finds the consultation already signed.
    if (consultation.state === 'signed') return;

    assertRevision(consultation.revision, revision, getDraftFields(consultation));
    const measurementValues = validateDraft(consultation);
    const appointment = await findVisitAppointment(transaction, context, consultation);
    const now = context.clock.getNow();
    const signedAt = Timestamp.fromMillis(now);

    transaction.update(getConsultationReference(context, consultationId), {
      state: 'signed',
      signedAt,
      updatedAt: signedAt,
      measurementValues,
    });
    if (hasMeasurementValue(measurementValues)) {
      transaction.create(firestore.collection('measurements').doc(), {
        ...measurementValues,
        patientId: patient.id,
        takenAt: Timestamp.fromMillis(getVisitStart(consultation, appointment, now) ?? now),
        consultationId,
        voided: false,
      });
    }
    if (appointment?.state === 'confirmed') {
      transaction.update(getAppointmentReference(context, appointment.id), { state: 'completed' });
    }
    addAuditEvent(transaction, context, {
      action: 'consultation_signed',
      practiceId: patient.practiceId,
      patientId: patient.id,
      recordId: consultationId,
    });
  });
}
