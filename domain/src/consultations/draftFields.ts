import type { Consultation } from '../records/consultation';
import { MEASUREMENT_FIELDS } from '../records/measurement';

export const CONSULTATION_TEXT_FIELDS = ['reason', 'notes', 'assessment', 'planChanges'] as const;
export type ConsultationTextField = (typeof CONSULTATION_TEXT_FIELDS)[number];

export const DRAFT_FIELDS = [...CONSULTATION_TEXT_FIELDS, ...MEASUREMENT_FIELDS] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];

/** Every field of the editor, as typed. */
export type DraftFields = Record<DraftField, string>;

export const EMPTY_DRAFT_FIELDS: DraftFields = {
  reason: '',
  notes: '',
  assessment: '',
  planChanges: '',
  weightKg: '',
  heightCm: '',
  waistCm: '',
  bodyFatPct: '',
};

export function getDraftFields({
  reason,
  notes,
  assessment,
  planChanges,
  measurementInputs,
}: Consultation): DraftFields {
  return { reason, notes, assessment, planChanges, ...measurementInputs };
}

export function areDraftFieldsEqual(first: DraftFields, second: DraftFields): boolean {
  return DRAFT_FIELDS.every((field) => first[field] === second[field]);
}

/** True when a draft has no text, measurement or clip, and so cannot be signed. */
export function isDraftEmpty(fields: DraftFields, clipCount: number): boolean {
  return clipCount === 0 && DRAFT_FIELDS.every((field) => fields[field].trim() === '');
}
