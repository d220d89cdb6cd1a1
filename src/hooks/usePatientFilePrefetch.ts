import {
  addCalendarDays,
  buildConsultationId,
  getDateRange,
  getWeekRange,
  hasPermission,
  hasPracticeWideScope,
  MINUTE_MS,
  type Appointment,
  type Instant,
  type Membership,
  type Patient,
} from '@sorrel/domain';
import { useEffect, useMemo } from 'react';
import { buildPastVisitsQuery, buildUpcomingVisitsQuery, buildWeekAppointmentsQuery } from '../api/appointments';
import { buildConsultationQuery, buildOwnDraftsQuery } from '../api/consultations';
import {
  buildFormResponsesQuery,
  buildHistoryQuery,
  buildMeasurementSeriesQuery,
  buildPatientQuery,
  buildPlansQuery,
  buildRecentMeasurementsQuery,
  buildSignedConsultationsQuery,
  buildTestResultsQuery,
  PATIENT_KEY,
} from '../api/patientFile';
import { buildPatientListQuery } from '../api/patients';
import { buildPatientPaymentsQuery } from '../api/payments';
import type { Page, RemoteQuery } from '../api/remoteQuery';
import { usePractice } from '../auth/PracticeContext';
import { useClockValue, useToday } from './time';
import { useCache } from './useCache';
import { PAGE_SIZE } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';
import { useSyncStatus } from './useSyncStatus';

/** A file fetched within this time is not fetched again. */
const MAX_AGE_MS = 60 * MINUTE_MS;
/** The interval between passes, each of which fetches what is outdated or failed earlier. */
const PASS_INTERVAL_MS = 5 * MINUTE_MS;

function listFileQueries(
  { id, patientId }: Appointment,
  membership: Membership,
  todayStart: Instant,
): RemoteQuery<unknown>[] {
  const nonClinicalQueries = [
    buildUpcomingVisitsQuery(membership, patientId, todayStart, PAGE_SIZE),
    buildPastVisitsQuery(membership, patientId, todayStart, PAGE_SIZE),
    ...(hasPermission(membership, 'payments.view')
      ? [buildPatientPaymentsQuery(membership.practiceId, patientId, PAGE_SIZE)]
      : []),
  ];
  if (!hasPermission(membership, 'clinical.view')) return nonClinicalQueries;
  return [
    ...nonClinicalQueries,
    buildHistoryQuery(patientId),
    buildRecentMeasurementsQuery(patientId, PAGE_SIZE),
    buildMeasurementSeriesQuery(patientId),
    buildTestResultsQuery(patientId, PAGE_SIZE),
    buildPlansQuery(patientId, PAGE_SIZE),
    buildSignedConsultationsQuery(patientId, PAGE_SIZE),
    buildFormResponsesQuery(patientId, PAGE_SIZE),
    buildOwnDraftsQuery(membership.userId, 'patientId', patientId),
    buildConsultationQuery(buildConsultationId(id, membership.userId), patientId),
  ];
}

/** No listener reports the reassignment of a patient whose file is closed. The denial of this fetch evicts the file. */
async function revalidateCachedPatients(cache: ReturnType<typeof useCache>, membership: Membership): Promise<void> {
  const patients = await cache.listData<Patient | null>(PATIENT_KEY);
  const queries: RemoteQuery<unknown>[] = patients.flatMap((patient) => (patient ? buildPatientQuery(patient.id) : []));
  for (const isArchived of [false, true]) {
    const [page] = await cache.listData<Page<Patient>>(buildPatientListQuery(membership, isArchived, PAGE_SIZE).key);
    if (page) queries.push(buildPatientListQuery(membership, isArchived, page.rowLimit));
  }
  await Promise.allSettled(queries.map((query) => cache.fetchQuery(query, MAX_AGE_MS)));
}

/** Caches the files of the user's own patients for today and tomorrow, one patient at a time in agenda order. */
export function usePatientFilePrefetch(isAgendaPainted: boolean): void {
  const {
    membership,
    practice: { timezone },
  } = usePractice();
  const cache = useCache();
  const { isOnline, isServerReachable } = useSyncStatus();
  const isEnabled = isOnline && isAgendaPainted;
  const passId = useClockValue((now) => String(Math.floor(now / PASS_INTERVAL_MS)));
  const today = useToday();
  const tomorrow = addCalendarDays(today, 1);
  const todayWeek = useRemoteQuery(buildWeekAppointmentsQuery(membership, getWeekRange(today, timezone)), {
    isEnabled,
  }).data;
  const tomorrowWeek = useRemoteQuery(buildWeekAppointmentsQuery(membership, getWeekRange(tomorrow, timezone)), {
    isEnabled,
  }).data;
  const range = useMemo(() => getDateRange(today, tomorrow, timezone), [today, tomorrow, timezone]);

  useEffect(() => {
    // A network failure ends the pass, and the server's next response starts another.
    if (!isEnabled || !isServerReachable) return;
    let isCancelled = false;
    const appointments = [...new Set([...(todayWeek ?? []), ...(tomorrowWeek ?? [])])].filter(
      ({ providerUserId, state, start }) =>
        providerUserId === membership.userId && state !== 'cancelled' && start >= range.start && start < range.end,
    );

    async function fetchFile(appointment: Appointment) {
      // Rejects for a patient who is out of scope, before any other part of the file is requested.
      await cache.fetchQuery(buildPatientQuery(appointment.patientId), MAX_AGE_MS);
      await Promise.all(
        listFileQueries(appointment, membership, range.start).map((query) => cache.fetchQuery(query, MAX_AGE_MS)),
      );
    }

    async function fetchFiles() {
      for (const appointment of appointments) {
        // The next pass repeats a failed fetch.
        if (!isCancelled) await fetchFile(appointment).catch(() => {});
      }
      if (!isCancelled && !hasPracticeWideScope(membership)) await revalidateCachedPatients(cache, membership);
    }

    void fetchFiles();
    return () => {
      isCancelled = true;
    };
  }, [cache, isEnabled, isServerReachable, membership, passId, range, todayWeek, tomorrowWeek]);
}
