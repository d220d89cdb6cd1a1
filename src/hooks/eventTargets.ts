import type { Membership } from '@sorrel/domain';
import { buildAppointmentQuery } from '../api/appointments';
import { buildConversationQuery } from '../api/chat';
import { buildFormSummaryQuery } from '../api/formResponses';
import { buildPatientQuery } from '../api/patientFile';
import type { RemoteQuery } from '../api/remoteQuery';
import { addAccessScope } from '../offline/cache/accessScope';
import { useSession } from '../auth/SessionProvider';
import { useCachedQuery } from '../offline/cache/useCachedQuery';

/** Caches the result under `membership`, which need not be the active one: the inbox spans the user's practices. */
function useMembershipQuery<Data>(membership: Membership, query: RemoteQuery<Data>) {
  return useCachedQuery(useSession().cache, addAccessScope(query, membership));
}

export function useTargetAppointment(membership: Membership, appointmentId: string) {
  return useMembershipQuery(membership, buildAppointmentQuery(appointmentId));
}

export function useTargetConversation(membership: Membership, conversationId: string) {
  return useMembershipQuery(membership, buildConversationQuery(conversationId));
}

export function useTargetForm(membership: Membership, responseId: string) {
  return useMembershipQuery(membership, buildFormSummaryQuery(responseId));
}

export function useTargetPatient(membership: Membership, patientId: string) {
  return useMembershipQuery(membership, buildPatientQuery(patientId));
}
