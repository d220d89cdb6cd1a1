import { array, object, string, type InferType } from 'yup';
import { mapMeasurementFields } from '../clinicalFile/measurementValues';
import { LIMITS } from '../limits';
import { LANGUAGES } from '../records/user';
import { clinicalTextField, idField, revisionField, toMessage } from '../requestFields';

const MAX_UNACKNOWLEDGED_SAVE_COUNT = 1000;

const measurementTextField = string().defined().max(LIMITS.nameLength, toMessage('name_too_long'));

export const draftFieldsSchema = object({
  reason: clinicalTextField,
  notes: clinicalTextField,
  assessment: clinicalTextField,
  planChanges: clinicalTextField,
  ...mapMeasurementFields(() => measurementTextField),
});

export const discardDraftRequestSchema = object({
  consultationId: idField,
  /** The last revision that this phone loaded into the editor or received from `saveDraft`; 0 for a new draft. */
  baseRevision: revisionField,
  /** This phone's saves since `baseRevision` that got no response and so may have been applied, oldest first. */
  unacknowledgedSaveIds: array(idField).max(MAX_UNACKNOWLEDGED_SAVE_COUNT).required(),
});
export type DiscardDraftRequest = InferType<typeof discardDraftRequestSchema>;

export const saveDraftRequestSchema = discardDraftRequestSchema.shape({
  /** Repeated by a retry; new whenever `fields` changes. */
  saveId: idField,
  patientId: idField,
  appointmentId: idField.nullable(),
  fields: draftFieldsSchema.required(),
});
export type SaveDraftRequest = InferType<typeof saveDraftRequestSchema>;

export const signConsultationRequestSchema = object({ consultationId: idField, revision: revisionField });
export type SignConsultationRequest = InferType<typeof signConsultationRequestSchema>;

export const addAddendumRequestSchema = object({
  consultationId: idField,
  addendumId: idField,
  text: clinicalTextField.trim().required(toMessage('required')),
  language: string().required().oneOf(LANGUAGES),
});
export type AddAddendumRequest = InferType<typeof addAddendumRequestSchema>;

/** Returns `unacknowledgedSaveIds` for a save or discard that replaces `queuedSave` in the outbox. */
export function listUnacknowledgedSaveIds(
  queuedSave: Pick<SaveDraftRequest, 'saveId' | 'unacknowledgedSaveIds'>,
): string[] {
  // At the limit the oldest ids are kept: a response is most likely lost at the start of an outage.
  return [...queuedSave.unacknowledgedSaveIds.slice(0, MAX_UNACKNOWLEDGED_SAVE_COUNT - 1), queuedSave.saveId];
}
