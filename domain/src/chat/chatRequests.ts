import { array, object, string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { idField, nameField, toMessage } from '../requestFields';

const patientIdsField = array(idField).max(LIMITS.groupMemberCount, toMessage('group_too_large'));

export const messageTextField = string()
  .trim()
  .required(toMessage('required'))
  .max(LIMITS.messageLength, toMessage('message_too_long'));

export const conversationRequestSchema = object({ conversationId: idField });
export type ConversationRequest = InferType<typeof conversationRequestSchema>;

export const createConversationRequestSchema = conversationRequestSchema.shape({
  kind: string()
    .required()
    .oneOf(['direct', 'group'] as const),
  patientIds: patientIdsField.required().when('kind', {
    is: 'group',
    then: (field) => field.min(1, toMessage('group_empty')),
    otherwise: (field) => field.length(1),
  }),
  /** Required for a group; null or absent for a direct conversation. */
  title: string()
    .nullable()
    .when('kind', { is: 'group', then: () => nameField, otherwise: (field) => field.oneOf([null]) }),
});
export type CreateConversationRequest = InferType<typeof createConversationRequestSchema>;

/** Members change by difference, so that concurrent edits by two users both apply. */
export const updateConversationRequestSchema = conversationRequestSchema.shape({
  title: nameField.optional().min(1, toMessage('required')),
  addedPatientIds: patientIdsField,
  removedPatientIds: patientIdsField,
});
export type UpdateConversationRequest = InferType<typeof updateConversationRequestSchema>;
