import { canListPatients, MINUTE_MS } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { buildAuditEventsQuery, buildAuditPatientNameQuery } from '../api/activity';
import { addAccessScope } from '../offline/cache/accessScope';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { usePagedQuery } from './usePagedQuery';

const NAME_STALE_TIME_MS = 5 * MINUTE_MS;

/** Requires the owner role. */
export function useAuditEvents(patientId: string | undefined) {
  const { practice } = usePractice();
  return usePagedQuery((rowLimit) => buildAuditEventsQuery(practice.id, patientId, rowLimit));
}

/**
 * Returns the name of `patientId`: undefined while it loads, and null when it cannot be read.
 * All rows of one patient share a single read, and none opens a listener.
 */
export function useAuditPatientName(patientId: string): string | null | undefined {
  const { cache } = useSession();
  const { membership } = usePractice();
  const { data, isLoading } = useQuery({
    ...cache.buildOptions(addAccessScope(buildAuditPatientNameQuery(patientId), membership)),
    enabled: canListPatients(membership),
    staleTime: NAME_STALE_TIME_MS,
  });
  return isLoading ? undefined : data || null;
}
