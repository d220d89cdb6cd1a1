import type {
  AddAddendumRequest,
  DiscardDraftRequest,
  SaveDraftRequest,
  SignConsultationRequest,
} from './consultationRequests';

export * from './addenda';
export * from './consultationRequests';
export * from './draftFields';
export * from './getVisitStart';
export * from './noteTemplates';

/** A `revision_conflict` from any of these has the stored `revision` and `fields` (`DraftFields`) in its details. */
export interface ConsultationsCallables {
  /** `revision` is the `baseRevision` of this phone's next request. */
  saveDraft(request: SaveDraftRequest): { revision: number };
  discardDraft(request: DiscardDraftRequest): void;
  signConsultation(request: SignConsultationRequest): void;
  addAddendum(request: AddAddendumRequest): void;
}

export type ConsultationsErrorReason =
  'consultation_signed' | 'consultation_empty' | 'draft_missing' | 'addenda_too_long';
