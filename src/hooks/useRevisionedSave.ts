import type { CallableRequest } from '@sorrel/domain';
import { useRef } from 'react';
import { useCallable } from './useCallable';

/** The details of a `revision_conflict`. */
type StoredVersion = { revision: number; fields: Record<string, string> };

/** Saves a shared text on `initialRevision`, the revision at which editing began. A later value of it is ignored. */
export function useRevisionedSave<Name extends 'updateHistorySection' | 'savePlan'>(
  name: Name,
  initialRevision: number,
) {
  const mutation = useCallable(name);
  const baseRevision = useRef(initialRevision);
  const storedVersion =
    mutation.error?.reason === 'revision_conflict' ? (mutation.error.details as StoredVersion) : undefined;

  return {
    isSaving: mutation.isPending,
    /** The latest failure, unless it is a conflict. */
    error: storedVersion ? null : mutation.error,
    /** The stored texts by field name, while a conflict is open. */
    storedTexts: storedVersion?.fields,

    sendRequest(buildRequest: (baseRevision: number) => CallableRequest<Name>, onSuccess: () => void): void {
      mutation.mutate(buildRequest(baseRevision.current), { onSuccess });
    },

    /** Closes the conflict and bases the next request on the stored version, which the user has now seen. */
    resolveConflict(): void {
      if (storedVersion) baseRevision.current = storedVersion.revision;
      mutation.reset();
    },

    /** Closes the conflict. The next request conflicts again. */
    dismissConflict: mutation.reset,
  };
}
