import { object, type InferType } from 'yup';
import {
  countOrZero,
  defineMapField,
  numberOrNull,
  requiredText,
  textList,
  textOrEmpty,
  textOrNull,
} from './recordFields';

export const consultationSchema = object({
  id: requiredText,
  /** Null in a consultation that the computer version wrote. */
  practiceId: textOrNull,
  appointmentId: textOrNull,
  patientId: requiredText,
  /** As of the last save; empty in a consultation that the computer version wrote. */
  patientName: textOrEmpty,
  authorId: requiredText,
  /** As of the last save; empty in a consultation that the computer version wrote. */
  authorName: textOrEmpty,
  reason: textOrEmpty,
  notes: textOrEmpty,
  assessment: textOrEmpty,
  planChanges: textOrEmpty,
  /** The new measurements as typed. They are validated only at signing. */
  measurementInputs: object({
    weightKg: textOrEmpty,
    heightCm: textOrEmpty,
    waistCm: textOrEmpty,
    bodyFatPct: textOrEmpty,
  }),
  /** The signed record's own copy of the values; all null in a draft. */
  measurementValues: object({
    weightKg: numberOrNull,
    heightCm: numberOrNull,
    waistCm: numberOrNull,
    bodyFatPct: numberOrNull,
  }),
  audioKeys: textList,
  /** Clip duration in seconds by media key. */
  audioDurations: defineMapField<number>(),
  state: requiredText.oneOf(['draft', 'signed'] as const),
  createdAt: numberOrNull,
  updatedAt: numberOrNull,
  signedAt: numberOrNull,
  /** Incremented by each draft save. Clips, signing and addenda leave it unchanged. */
  revision: countOrZero,
  /** The `saveId` of the draft save that produced `revision`. */
  saveId: textOrNull,
});
export type Consultation = InferType<typeof consultationSchema>;

/** `visitId` is the appointment's id, or a new UUID for a consultation that has no appointment. */
export function buildConsultationId(visitId: string, authorId: string): string {
  return `${visitId}_${authorId}`;
}

/** True when `consultationId` is the result of `buildConsultationId` for `authorId` and any visit. */
export function isConsultationIdOf(consultationId: string, authorId: string): boolean {
  const suffix = buildConsultationId('', authorId);
  return consultationId.length > suffix.length && consultationId.endsWith(suffix);
}
