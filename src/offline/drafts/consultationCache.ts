import { hasPermission, type Consultation, type DraftFields, type Membership } from '@sorrel/domain';
import { buildConsultationQuery, buildOwnDraftsQuery } from '../../api/consultations';
import { buildOwnMembershipsQuery } from '../../api/practices';
import { addAccessScope } from '../cache/accessScope';
import type { HandlerContext } from '../outbox/OutboxHandler';
import type { DraftIdentity } from './DraftIdentity';

function compareNewestFirst(first: Consultation, second: Consultation): number {
  return (
    Number(second.state === 'signed') - Number(first.state === 'signed') ||
    second.revision - first.revision ||
    // An addendum lengthens `notes` and leaves `revision` unchanged.
    second.notes.length - first.notes.length
  );
}

/** Returns the most recent of several cached copies of one consultation. A tie goes to the earlier argument. */
export function selectLatestCopy(...copies: (Consultation | null | undefined)[]): Consultation | undefined {
  return copies.flatMap((copy) => copy ?? []).sort(compareNewestFirst)[0];
}

export function replaceDraftFields(consultation: Consultation, fields: DraftFields): Consultation {
  const { reason, notes, assessment, planChanges, ...measurementInputs } = fields;
  return { ...consultation, reason, notes, assessment, planChanges, measurementInputs };
}

/**
 * Applies a change that the server has accepted to the cached consultation and draft lists, because the connection
 * may end before a listener delivers it. `applyChange` returns null for a deleted draft.
 */
export async function updateCachedConsultation(
  { cache, userId }: Pick<HandlerContext, 'cache' | 'userId'>,
  { practiceId, consultationId, patientId }: Omit<DraftIdentity, 'appointmentId'>,
  applyChange: (cached: Consultation | null) => Consultation | null,
): Promise<void> {
  const memberships = await cache.restore<Membership[]>(buildOwnMembershipsQuery(userId).key);
  const membership = memberships?.find((candidate) => candidate.practiceId === practiceId);
  if (!membership || !hasPermission(membership, 'clinical.view')) return;

  const documentKey = addAccessScope(buildConsultationQuery(consultationId, patientId), membership).key;
  const listKeys = [
    buildOwnDraftsQuery(userId, 'practiceId', practiceId),
    buildOwnDraftsQuery(userId, 'patientId', patientId),
  ].map((query) => addAccessScope(query, membership).key);
  await Promise.all([documentKey, ...listKeys].map((key) => cache.restore(key)));

  // The rest is synchronous, so no listener's result can be overwritten between the reads and the writes.
  const lists = listKeys.map((key) => ({ key, drafts: cache.queryClient.getQueryData<Consultation[]>([key]) }));
  const cached = selectLatestCopy(
    cache.queryClient.getQueryData<Consultation | null>([documentKey]),
    ...lists.map(({ drafts }) => drafts?.find((draft) => draft.id === consultationId)),
  );
  const changed = cache.setData(documentKey, applyChange(cached ?? null));
  for (const { key, drafts } of lists) {
    const otherDrafts = drafts?.filter((draft) => draft.id !== consultationId);
    if (otherDrafts) cache.setData(key, changed?.state === 'draft' ? [...otherDrafts, changed] : otherDrafts);
  }
}
