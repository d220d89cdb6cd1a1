import { consultationSchema, type SaveDraftRequest } from '@sorrel/domain';
import { callFunction } from '../../../api/callFunction';
import { replaceDraftFields, updateCachedConsultation } from '../../drafts/consultationCache';
import type { OutboxHandler } from '../OutboxHandler';

export interface DraftPayload extends SaveDraftRequest {
  practiceId: string;
  patientName: string;
}

export const draftHandler: OutboxHandler<DraftPayload> = {
  async send(payload, context, { signal }) {
    const { practiceId, patientName, ...request } = payload;
    const { revision } = await callFunction(context.backend, 'saveDraft', request);
    if (signal.aborted) return;

    // The item is about to leave the outbox, so the cache becomes this phone's only copy of the text.
    const { consultationId: id, patientId, appointmentId, saveId, fields } = request;
    const newDraft = {
      id,
      practiceId,
      patientId,
      patientName,
      appointmentId,
      authorId: context.userId,
      state: 'draft',
    };
    await updateCachedConsultation(context, payload, (cached) => {
      if (cached && cached.revision >= revision) return cached;
      const draft = replaceDraftFields(cached ?? consultationSchema.cast(newDraft), fields);
      return { ...draft, revision, saveId, updatedAt: context.clock.getNow() };
    });
  },
};
