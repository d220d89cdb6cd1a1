import {
  medicalHistorySchema,
  type HistorySection,
  type HistorySectionMetadata,
  type MedicalHistory,
} from '../records/medicalHistory';
import type { Plan } from '../records/plan';

// The revision of a history section or a plan is a checksum of its text, not a counter. The computer version changes
// these texts without incrementing anything, and its edit must also make an earlier `baseRevision` conflict.

// Both are prime, and their product is below `Number.MAX_SAFE_INTEGER`.
const CHECKSUM_MULTIPLIER = 65_599;
const CHECKSUM_MODULUS = 2 ** 36 - 5;

export type PlanTexts = Pick<Plan, 'title' | 'goals' | 'content' | 'startDate'>;

export interface HistorySectionState extends HistorySectionMetadata {
  text: string;
}

/** Returns 0 for an empty `text`. */
export function calculateTextRevision(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) {
    checksum = (checksum * CHECKSUM_MULTIPLIER + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum;
}

export function getPlanTexts({ title, goals, content, startDate }: PlanTexts): PlanTexts {
  return { title, goals, content, startDate };
}

export function getPlanRevision(plan: PlanTexts): number {
  return calculateTextRevision(JSON.stringify(getPlanTexts(plan)));
}

/** Returns the history of a patient who has no `medicalHistories` document. */
export function createEmptyHistory(patientId: string): MedicalHistory {
  return medicalHistorySchema.cast({ id: patientId });
}

/** Returns the text of `section` with its revision, author and time. A section never written has no author or time. */
export function getHistorySection(history: MedicalHistory, section: HistorySection): HistorySectionState {
  const text = history.sections[section];
  const revision = calculateTextRevision(text);
  const metadata = history.sectionMetadata[section] ?? { revision: 0, updatedAt: null, updatedBy: null };
  // A different revision means that another product wrote the text; it sets only the document's author and time.
  const { updatedAt, updatedBy } = metadata.revision === revision ? metadata : history;
  return { text, revision, updatedAt, updatedBy };
}
