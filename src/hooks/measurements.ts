import {
  calculateIndicators,
  listMeasurementRows,
  type Indicators,
  type MeasurementRow,
  type Patient,
} from '@sorrel/domain';
import { useEffect, useMemo, useRef } from 'react';
import { usePractice } from '../auth/PracticeContext';
import { shareUnchangedRows } from '../offline/cache/shareUnchangedRows';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { useMeasurements, useMedicalHistory } from './patientFile';
import { useToday } from './time';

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
