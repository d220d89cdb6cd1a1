import type { ConversationRequest, CreateConversationRequest, UpdateConversationRequest } from './chatRequests';

export * from './chatRequests';
export * from './conversationAccess';
export * from './lastMessage';

export interface ChatCallables {
  /** The returned id differs from the request's when the patient already has a direct conversation. */
  createConversation(request: CreateConversationRequest): { conversationId: string };
  updateConversation(request: UpdateConversationRequest): void;
  markConversationRead(request: ConversationRequest): void;
}

export type ChatErrorReason = 'message_too_long' | 'group_empty' | 'group_too_large' | 'group_staff_out_of_scope';
