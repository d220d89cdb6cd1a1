import { object, type InferType } from 'yup';
import { jsonTextField } from './jsonText';
import { defineMapField, flagOrFalse, numberOrNull, requiredText, textOrNull } from './recordFields';

export const HISTORY_SECTIONS = ['conditions', 'medications', 'allergies', 'habits'] as const;
export type HistorySection = (typeof HISTORY_SECTIONS)[number];

export interface HistorySectionMetadata {
  /** The revision of the text that `updatedAt` and `updatedBy` describe. */
  revision: number;
  /** Stored as epoch milliseconds. */
  updatedAt: number | null;
  updatedBy: string | null;
}

export const medicalHistorySchema = object({
  /** The patient's id. */
  id: requiredText,
  sections: object({
    conditions: jsonTextField,
    medications: jsonTextField,
    allergies: jsonTextField,
    habits: jsonTextField,
  }).transform((value: unknown) => value ?? {}),
  /** By section name. Other products do not update it, so read it through `getHistorySection`. */
  sectionMetadata: defineMapField<HistorySectionMetadata>(),
  /** True hides every indicator. */
  pregnant: flagOrFalse,
  updatedAt: numberOrNull,
  updatedBy: textOrNull,
});
export type MedicalHistory = InferType<typeof medicalHistorySchema>;
