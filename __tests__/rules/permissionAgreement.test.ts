import {
  canListPatients,
  hasPermission,
  hasPracticeWideScope,
  isAppointmentInScope,
  isPatientInScope,
  PERMISSIONS,
  ROLES,
} from '@sorrel/domain';
import { buildAccessDocuments, buildAccessFixtures } from './support/buildAccessFixtures';
import { buildMembershipEntry, PRACTICE_ID } from './support/documentBuilders';
import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';

const USER_ID = 'member';
const CLINICAL_COLLECTIONS = [
  'medicalHistories',
  'measurements',
  'measurementSeries',
  'tests',
  'plans',
  'formResponses',
  'consultations (signed)',
];

const { getClient, seedDocuments } = setUpRulesEnvironment();

/** Returns all 128 sets when SORREL_LONG_RUN is 1, and otherwise each permission alone and absent. */
function listPermissionSets() {
  if (process.env.SORREL_LONG_RUN === '1') {
    return PERMISSIONS.reduce((sets, permission) => sets.flatMap((set) => [set, [...set, permission]]), [[]]);
  }
  return PERMISSIONS.flatMap((permission) => [[permission], PERMISSIONS.filter((other) => other !== permission)]);
}

/** Returns `[documentPath, isAllowed]` for the documents of `assigneeId`, according to the domain's access checks. */
function listExpectedReads(membership, assigneeId) {
  const fixtures = buildAccessFixtures(assigneeId);
  const isOwnRecord = assigneeId === membership.userId;
  const isInScope = isPatientInScope(membership, fixtures.patients.fields);
  const canViewClinical = hasPermission(membership, 'clinical.view');
  const accessByCollection = {
    patients: canListPatients(membership) && isInScope,
    appointments:
      hasPermission(membership, 'schedule.view') && isAppointmentInScope(membership, fixtures.appointments.fields),
    ...Object.fromEntries(CLINICAL_COLLECTIONS.map((name) => [name, canViewClinical && isInScope])),
    'consultations (draft)': canViewClinical && isOwnRecord,
    payments: hasPermission(membership, 'payments.view'),
    conversations: hasPermission(membership, 'chat') && isOwnRecord,
    messages: hasPermission(membership, 'chat') && isOwnRecord,
  };
  return Object.entries(accessByCollection).map(([name, isAllowed]) => [fixtures[name].documentPath, isAllowed]);
}

/** Returns `[collectionPath, isAllowed]` for queries that filter by `practiceId` alone. */
function listExpectedQueries(membership) {
  return Object.entries({
    patients: canListPatients(membership) && hasPracticeWideScope(membership),
    appointments: hasPermission(membership, 'schedule.view') && hasPracticeWideScope(membership),
    auditEvents: membership.role === 'owner',
  });
}

async function listMismatchedPaths(expectations, sendRequest) {
  const decisions = await Promise.all(expectations.map(([path]) => sendRequest(path)));
  return expectations
    .filter(([, isAllowed], index) => isAllowed !== (decisions[index] === 'allowed'))
    .map(([path]) => path);
}

beforeAll(() => seedDocuments({ ...buildAccessDocuments(USER_ID), ...buildAccessDocuments('colleague') }));

describe.each(ROLES)('%s', (role) => {
  const cases = listPermissionSets().map((permissions) => [permissions]);

  test.each(cases)('the rules agree with the access checks for %j', async (permissions) => {
    const membership = { practiceId: PRACTICE_ID, userId: USER_ID, role, permissions };
    const { getDocument, listDocuments } = getClient(USER_ID);
    await seedDocuments(buildMembershipEntry(USER_ID, role, { permissions }));

    const mismatchedPaths = await Promise.all([
      listMismatchedPaths(listExpectedReads(membership, USER_ID), getDocument),
      listMismatchedPaths(listExpectedReads(membership, 'colleague'), getDocument),
      listMismatchedPaths(listExpectedQueries(membership), (path) => listDocuments(path, { practiceId: PRACTICE_ID })),
    ]);

    expect(mismatchedPaths.flat()).toEqual([]);
  });
});
