import { object, type InferType } from 'yup';
import { countOrZero, numberOrNull, requiredText, textList, textOrEmpty, textOrNull } from './recordFields';

export const consultationSchema = object({
  id: requiredText,
  appointmentId: textOrNull,
  patientId: requiredText,
  authorId: requiredText,
  reason: textOrEmpty,
  notes: textOrEmpty,
  assessment: textOrEmpty,
  planChanges: textOrEmpty,
  audioKeys: textList,
  state: requiredText.oneOf(['draft', 'signed'] as const),
  signedAt: numberOrNull,
  revision: countOrZero,
});
export type Consultation = InferType<typeof consultationSchema>;

/** `visitId` is the appointment's id, or a new UUID for a consultation that has no appointment. */
export function buildConsultationId(visitId: string, authorId: string): string {
  return `${visitId}_${authorId}`;
}
