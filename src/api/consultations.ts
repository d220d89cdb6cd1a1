import { consultationSchema } from '@sorrel/domain';
import { collection, limit, query, where } from 'firebase/firestore';
import { defineDocumentQuery, defineListQuery } from './remoteQuery';

const MAX_DRAFT_COUNT = 100;

export function buildConsultationQuery(consultationId: string, patientId: string) {
  return defineDocumentQuery(
    { name: 'consultation', consultationId, patientId },
    consultationSchema,
    `consultations/${consultationId}`,
  );
}

/**
 * Selects the drafts of `authorId` whose `field` equals `value`. Drafts from the computer version have no `practiceId`.
 * The key has no `patientId`, because a draft must stay cached after its patient is reassigned.
 */
export function buildOwnDraftsQuery(authorId: string, field: 'practiceId' | 'patientId', value: string) {
  return defineListQuery({ name: 'ownDrafts', field, value }, consultationSchema, (firestore) =>
    query(
      collection(firestore, 'consultations'),
      where('authorId', '==', authorId),
      where('state', '==', 'draft'),
      where(field, '==', value),
      limit(MAX_DRAFT_COUNT),
    ),
  );
}
