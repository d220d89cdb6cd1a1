import { randomUUID } from 'node:crypto';
import { buildConsultationId, EMPTY_DRAFT_FIELDS } from '@sorrel/domain';
import { readDocument } from './admin';
import { createClipBytes, uploadMedia } from './mediaFiles';

/** Returns the requests and actions for one consultation of `author`. Nothing is stored until `saveFields`. */
export function createDraftFixture(author, patientId, appointmentId = null) {
  const consultationId = buildConsultationId(appointmentId ?? randomUUID(), author.id);
  const clipParent = { parentType: 'consultation', parentId: consultationId, patientId, durationSeconds: 30 };

  function buildSaveRequest(fields, overrides = {}) {
    return {
      consultationId,
      patientId,
      appointmentId,
      saveId: randomUUID(),
      baseRevision: 0,
      unacknowledgedSaveIds: [],
      fields: { ...EMPTY_DRAFT_FIELDS, ...fields },
      ...overrides,
    };
  }

  return {
    consultationId,
    clipParent,
    buildSaveRequest,
    saveFields: (fields, overrides) => author.api.saveDraft(buildSaveRequest(fields, overrides)),
    signRevision: (revision) => author.api.signConsultation({ consultationId, revision }),
    discardRevision: (baseRevision, unacknowledgedSaveIds = []) =>
      author.api.discardDraft({ consultationId, baseRevision, unacknowledgedSaveIds }),
    uploadClip: () => uploadMedia(author.api, createClipBytes(), clipParent),
    readConsultation: () => readDocument(`consultations/${consultationId}`),
  };
}
