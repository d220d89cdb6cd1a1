import {
  conversationRequestSchema,
  createConversationRequestSchema,
  updateConversationRequestSchema,
} from '@sorrel/domain';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { NOTIFYING_TRIGGER_OPTIONS } from '../notifications/notifyMembers';
import { createConversation } from './createConversation';
import { markConversationRead } from './markConversationRead';
import { processMessage } from './processMessage';
import { lacksDerivedFields, syncConversationDerivedFields } from './syncConversationDerivedFields';
import { transferMemberConversations, transferPatientConversations } from './transferConversations';
import { updateConversation } from './updateConversation';

export function createChatFunctions(context: ServerContext) {
  return {
    createConversation: defineCallable(context, createConversationRequestSchema, createConversation),
    updateConversation: defineCallable(context, updateConversationRequestSchema, updateConversation),
    markConversationRead: defineCallable(context, conversationRequestSchema, markConversationRead),
    syncConversation: onDocumentWritten(
      { document: 'conversations/{conversationId}', retry: true },
      async ({ data, params }) => {
        if (data && lacksDerivedFields(data.after)) await syncConversationDerivedFields(context, params.conversationId);
      },
    ),
    processMessage: onDocumentCreated(
      { ...NOTIFYING_TRIGGER_OPTIONS, document: 'conversations/{conversationId}/messages/{messageId}' },
      ({ params }) => processMessage(context, params.conversationId, params.messageId),
    ),
    transferPatientConversations: onDocumentUpdated(
      { document: 'patients/{patientId}', retry: true },
      ({ data }) => data && transferPatientConversations(context, data),
    ),
    transferMemberConversations: onDocumentWritten(
      { document: 'memberships/{membershipId}', retry: true },
      ({ data }) => data && transferMemberConversations(context, data),
    ),
  };
}
