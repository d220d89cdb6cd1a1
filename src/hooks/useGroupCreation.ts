import type { AppError, CreateConversationRequest } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { callFunction } from '../api/callFunction';
import { useDependencies } from '../dependencies/DependenciesContext';

/** Returns a mutation that creates one group. Every attempt must pass the same `conversationId`. */
export function useGroupCreation() {
  const { backend } = useDependencies();
  const attemptedPatientIds = useRef(new Set<string>());

  return useMutation<unknown, AppError, CreateConversationRequest>({
    async mutationFn(request) {
      const { conversationId, title, patientIds } = request;
      const earlierPatientIds = [...attemptedPatientIds.current];
      for (const patientId of patientIds) attemptedPatientIds.current.add(patientId);
      await callFunction(backend, 'createConversation', request);
      if (earlierPatientIds.length === 0) return;

      // An attempt whose response was lost may have created the group with values that the user has since edited.
      await callFunction(backend, 'updateConversation', {
        conversationId,
        ...(title && { title }),
        addedPatientIds: patientIds,
        removedPatientIds: earlierPatientIds.filter((patientId) => !patientIds.includes(patientId)),
      });
    },
  });
}
