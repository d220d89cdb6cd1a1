import type { Measurement } from '@sorrel/domain';
import { useMemo } from 'react';
import {
  buildAllMeasurementsQuery,
  buildMeasurementSeriesQuery,
  buildRecentMeasurementsQuery,
} from '../api/patientFile';
import type { QuerySettings, QueryState } from '../offline/cache/useCachedQuery';
import { PAGE_SIZE } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

/** Returns one entry per id. An entry of `currentEntries` replaces the one in `entries`. */
export function mergeMeasurements(entries: Measurement[], currentEntries: Measurement[]): Measurement[] {
  return [...new Map([...entries, ...currentEntries].map((entry) => [entry.id, entry])).values()];
}

/**
 * Returns all of a patient's measurements, unordered, because a chart or a BMI can depend on any of them. The newest
 * page is read directly, so it never waits for a trigger, and the older entries come from the derived series document.
 * Requires `clinical.view`.
 */
export function useMeasurements(patientId: string, settings?: QuerySettings): QueryState<Measurement[]> {
  const pageQuery = useRemoteQuery(buildRecentMeasurementsQuery(patientId, PAGE_SIZE), settings);
  const seriesQuery = useRemoteQuery(buildMeasurementSeriesQuery(patientId), settings);
  const page = pageQuery.data;
  // A record that predates the deployment has no series until the backfill has run.
  const isSeriesMissing = page?.hasMore === true && seriesQuery.data === null;
  const collectionQuery = useRemoteQuery(buildAllMeasurementsQuery(patientId), { isEnabled: isSeriesMissing });
  const olderQuery = isSeriesMissing ? collectionQuery : { ...seriesQuery, data: seriesQuery.data?.measurements };

  const data = useMemo(
    () => (page?.hasMore ? olderQuery.data && mergeMeasurements(olderQuery.data, page.rows) : page?.rows),
    [page, olderQuery.data],
  );

  return {
    data,
    error: pageQuery.error ?? olderQuery.error,
    async refetch() {
      await Promise.all([pageQuery.refetch(), olderQuery.refetch()]);
    },
  };
}
