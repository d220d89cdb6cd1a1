import {
  addAddendumRequestSchema,
  discardDraftRequestSchema,
  saveDraftRequestSchema,
  signConsultationRequestSchema,
} from '@sorrel/domain';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { addAddendum } from './addAddendum';
import { discardDraft } from './discardDraft';
import { saveDraft } from './saveDraft';
import { signConsultation } from './signConsultation';

export function createConsultationsFunctions(context: ServerContext) {
  return {
    saveDraft: defineCallable(context, saveDraftRequestSchema, saveDraft),
    discardDraft: defineCallable(context, discardDraftRequestSchema, discardDraft),
    signConsultation: defineCallable(context, signConsultationRequestSchema, signConsultation),
    addAddendum: defineCallable(context, addAddendumRequestSchema, addAddendum),
  };
}
