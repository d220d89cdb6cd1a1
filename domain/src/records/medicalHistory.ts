import { object, type InferType } from 'yup';
import { flagOrFalse, numberOrNull, requiredText, textOrEmpty, textOrNull } from './recordFields';

export const HISTORY_SECTIONS = ['conditions', 'medications', 'allergies', 'habits'] as const;
export type HistorySection = (typeof HISTORY_SECTIONS)[number];

export const medicalHistorySchema = object({
  /** The patient's id. */
  id: requiredText,
  sections: object({ conditions: textOrEmpty, medications: textOrEmpty, allergies: textOrEmpty, habits: textOrEmpty }),
  /** True hides every indicator. */
  pregnant: flagOrFalse,
  updatedAt: numberOrNull,
  updatedBy: textOrNull,
});
export type MedicalHistory = InferType<typeof medicalHistorySchema>;
