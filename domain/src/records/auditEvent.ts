import { object, type InferType } from 'yup';
import { requiredNumber, requiredText } from './recordFields';

const AUDIT_ACTIONS = [
  'appointment_created',
  'appointment_confirmed',
  'appointment_rescheduled',
  'appointment_cancelled',
  'appointment_no_show',
  'patient_created',
  'patient_updated',
  'patient_archived',
  'patient_restored',
  'patient_assigned',
  'history_updated',
  'measurement_created',
  'measurement_updated',
  'measurement_voided',
  'test_created',
  'test_updated',
  'test_voided',
  'plan_created',
  'plan_updated',
  'plan_archived',
  'draft_discarded',
  'consultation_signed',
  'addendum_added',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Holds ids only, never a name or clinical text. */
export const auditEventSchema = object({
  id: requiredText,
  practiceId: requiredText,
  actorId: requiredText,
  action: requiredText.oneOf(AUDIT_ACTIONS),
  patientId: requiredText,
  /** The id of the record that `action` changed. */
  recordId: requiredText,
  createdAt: requiredNumber,
});
export type AuditEvent = InferType<typeof auditEventSchema>;
