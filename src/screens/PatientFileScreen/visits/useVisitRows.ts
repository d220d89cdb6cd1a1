import { getAppointmentEnd, type Appointment, type Instant } from '@sorrel/domain';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import { usePastVisits, useUpcomingVisits } from '../../../hooks/appointments';
import type { PagedQueryState } from '../../../hooks/usePagedQuery';

type VisitPeriod = 'upcoming' | 'past';
export type VisitRow = Appointment | { id: string; period: VisitPeriod };

function isUpcoming(visit: Appointment, now: Instant): boolean {
  return visit.state !== 'completed' && visit.state !== 'no_show' && getAppointmentEnd(visit) > now;
}

function buildSection(period: VisitPeriod, visits: Appointment[]): VisitRow[] {
  return visits.length === 0 ? [] : [{ id: `heading/${period}`, period }, ...visits];
}

function buildVisitRows(visits: Appointment[], now: Instant): VisitRow[] {
  // The two queries can return the same visit when their results were stored on different days.
  const visitsById = new Map(visits.map((visit) => [visit.id, visit]));
  const sortedVisits = [...visitsById.values()].sort((first, second) => first.start - second.start);
  const upcomingVisits = sortedVisits.filter((visit) => isUpcoming(visit, now));
  const pastVisits = sortedVisits.filter((visit) => !isUpcoming(visit, now)).reverse();
  return [...buildSection('upcoming', upcomingVisits), ...buildSection('past', pastVisits)];
}

/** Returns one paged list: upcoming visits from the soonest, then past visits from the latest, each under a heading. */
export function useVisitRows(patientId: string): PagedQueryState<VisitRow> {
  const { clock } = useDependencies();
  const upcomingQuery = useUpcomingVisits(patientId);
  const pastQuery = usePastVisits(patientId);
  const { hasMore, loadMore } = upcomingQuery.hasMore ? upcomingQuery : pastQuery;
  const visits = [...(upcomingQuery.data ?? []), ...(upcomingQuery.hasMore ? [] : (pastQuery.data ?? []))];
  const isLoaded = upcomingQuery.data !== undefined && pastQuery.data !== undefined;

  return {
    data: isLoaded || visits.length > 0 ? buildVisitRows(visits, clock.getNow()) : undefined,
    error: upcomingQuery.error ?? pastQuery.error,
    hasMore,
    loadMore,
    async refetch() {
      await Promise.all([upcomingQuery.refetch(), pastQuery.refetch()]);
    },
  };
}
