import {
  calculateIndicators,
  listMeasurementRows,
  measurementSchema,
  type Measurement,
  type Indicators,
  type MeasurementRow,
  type Patient,
} from '@sorrel/domain';
import { useEffect, useMemo, useRef } from 'react';
import { buildRecentMeasurementsQuery } from '../api/patientFile';
import type { Page } from '../api/remoteQuery';
import { usePractice } from '../auth/PracticeContext';
import { shareUnchangedRows } from '../offline/cache/shareUnchangedRows';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { useMedicalHistory } from './patientFile';
import { useToday } from './time';
import { useCache } from './useCache';
import { useCallable } from './useCallable';
import { mergeMeasurements, useMeasurements } from './useMeasurements';
import { PAGE_SIZE } from './usePagedQuery';

/** Returns the non-voided entries with their derived values, newest first. An unchanged row keeps its identity. */
export function useMeasurementRows(patientId: string): QueryState<MeasurementRow[]> {
  const { data: measurements, ...queryState } = useMeasurements(patientId);
  const previousRows = useRef<MeasurementRow[]>(undefined);
  const rows = useMemo(
    () =>
      measurements && (shareUnchangedRows(previousRows.current, listMeasurementRows(measurements)) as MeasurementRow[]),
    [measurements],
  );
  useEffect(() => {
    previousRows.current = rows;
  }, [rows]);

  return { ...queryState, data: rows };
}

/** Returns undefined until both the measurements and the history, which records a pregnancy, are known. */
export function useIndicators(patient: Patient): Indicators | undefined {
  const timeZone = usePractice().practice.timezone;
  const today = useToday();
  const measurements = useMeasurements(patient.id).data;
  const history = useMedicalHistory(patient.id).data;

  return useMemo(() => {
    if (measurements === undefined || history === undefined) return undefined;
    return calculateIndicators({ patient, measurements, pregnant: history?.pregnant ?? false, timeZone, today });
  }, [patient, measurements, history, timeZone, today]);
}

/** Each mutation updates the cached list, so the change shows even when the listener is still reconnecting. */
export function useMeasurementMutations(patientId: string, onError: (error: unknown) => void) {
  const cache = useCache();
  const measurements = useMeasurements(patientId).data;

  function updateCachedMeasurement(id: string, fields: Partial<Measurement>) {
    const previousEntry = measurements?.find((measurement) => measurement.id === id);
    const entry = measurementSchema.cast({ ...previousEntry, ...fields, id, patientId });
    return cache.updateData<Page<Measurement>>(buildRecentMeasurementsQuery(patientId, PAGE_SIZE).key, (page) => ({
      ...page,
      rows: mergeMeasurements(page.rows, [entry]),
    }));
  }

  return {
    saveMutation: useCallable('saveMeasurement', {
      onSuccess: (_response, { measurementId, takenAt, values }) =>
        updateCachedMeasurement(measurementId, { ...values, takenAt }),
      onError,
    }),
    voidMutation: useCallable('voidMeasurement', {
      onSuccess: (_response, { measurementId }) => updateCachedMeasurement(measurementId, { voided: true }),
      onError,
    }),
  };
}
