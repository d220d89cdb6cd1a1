import { hasPermission, isPatientInScope } from '../access';
import type { Conversation } from '../records/conversation';
import type { Membership } from '../records/membership';
import type { Patient } from '../records/patient';

export function canOpenConversation(membership: Membership, conversation: Conversation): boolean {
  return (
    membership.practiceId === conversation.practiceId &&
    hasPermission(membership, 'chat') &&
    conversation.staffIds.includes(membership.userId)
  );
}

export function canChatWithPatients(membership: Membership, patients: Patient[]): boolean {
  return hasPermission(membership, 'chat') && patients.every((patient) => isPatientInScope(membership, patient));
}
