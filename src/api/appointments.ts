import { appointmentSchema, hasPracticeWideScope, type Instant, type Membership, type TimeRange } from '@sorrel/domain';
import {
  collection,
  getCountFromServer,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { defineDocumentQuery, defineListQuery, definePagedQuery, type RemoteQuery } from './remoteQuery';
import { runRequest } from './runRequest';

/** Adds the filters that the security rules require of `membership`. */
function selectAppointments(membership: Membership, ...constraints: QueryConstraint[]) {
  const scopeFilters = hasPracticeWideScope(membership) ? [] : [where('providerUserId', '==', membership.userId)];
  return (firestore: Firestore) =>
    query(
      collection(firestore, 'appointments'),
      where('practiceId', '==', membership.practiceId),
      ...scopeFilters,
      ...constraints,
    );
}

function filterByStart(operator: '>=' | '<', instant: Instant) {
  return where('start', operator, Timestamp.fromMillis(instant));
}

function buildRangeConstraints(range: TimeRange) {
  return [filterByStart('>=', range.start), filterByStart('<', range.end), orderBy('start')];
}

export function buildAppointmentQuery(appointmentId: string) {
  return defineDocumentQuery(
    { name: 'appointment', appointmentId },
    appointmentSchema,
    `appointments/${appointmentId}`,
  );
}

export function buildWeekAppointmentsQuery(membership: Membership, weekRange: TimeRange) {
  return defineListQuery(
    { name: 'weekAppointments', start: weekRange.start },
    appointmentSchema,
    selectAppointments(membership, ...buildRangeConstraints(weekRange)),
  );
}

export function buildProviderAppointmentsQuery(membership: Membership, providerUserId: string, range: TimeRange) {
  return defineListQuery(
    { name: 'providerAppointments', providerUserId, ...range, isTransient: true },
    appointmentSchema,
    selectAppointments(membership, where('providerUserId', '==', providerUserId), ...buildRangeConstraints(range)),
  );
}

// The keys below omit `todayStart`, so that a result stored on an earlier day is still found offline.
// Callers must therefore compare each row's `start` with the current time.

function selectPendingAppointments(membership: Membership, todayStart: Instant) {
  return selectAppointments(
    membership,
    where('state', '==', 'pending'),
    filterByStart('>=', todayStart),
    orderBy('start'),
  );
}

export function buildPendingAppointmentsQuery(membership: Membership, todayStart: Instant, rowLimit: number) {
  return definePagedQuery(
    { name: 'pendingAppointments' },
    appointmentSchema,
    rowLimit,
    selectPendingAppointments(membership, todayStart),
  );
}

/** Downloads no rows. It is not live, because Firestore has no listener for aggregations. */
export function buildPendingCountQuery(membership: Membership, todayStart: Instant): RemoteQuery<number> {
  const buildQuery = selectPendingAppointments(membership, todayStart);
  return {
    key: { name: 'pendingAppointmentCount' },
    fetch: ({ firestore }) => runRequest(async () => (await getCountFromServer(buildQuery(firestore))).data().count),
  };
}

export function buildUpcomingVisitsQuery(
  membership: Membership,
  patientId: string,
  todayStart: Instant,
  rowLimit: number,
) {
  return definePagedQuery(
    { name: 'visits', period: 'upcoming', patientId },
    appointmentSchema,
    rowLimit,
    selectAppointments(
      membership,
      where('patientId', '==', patientId),
      filterByStart('>=', todayStart),
      orderBy('start'),
    ),
  );
}

export function buildPastVisitsQuery(membership: Membership, patientId: string, todayStart: Instant, rowLimit: number) {
  return definePagedQuery(
    { name: 'visits', period: 'past', patientId },
    appointmentSchema,
    rowLimit,
    selectAppointments(
      membership,
      where('patientId', '==', patientId),
      filterByStart('<', todayStart),
      orderBy('start', 'desc'),
    ),
  );
}
