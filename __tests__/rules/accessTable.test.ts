import { where } from 'firebase/firestore';
import { buildAccessDocuments, buildAccessFixtures } from './support/buildAccessFixtures';
import { buildMembershipEntry, buildUser } from './support/documentBuilders';
import { RULES_SOURCE, setUpRulesEnvironment } from './support/setUpRulesEnvironment';

// Each role's name is its user id, and each member has the default permissions. `colleague` is a second associate.
// Every role requests the documents of `associate`, except `removedMember`, which requests documents that still name
// it as assignee, provider, staff member and author.
const MEMBERS = ['owner', 'assistant', 'associate', 'colleague'];
const ALL_ROLES = [...MEMBERS, 'otherPracticeOwner', 'nonMember', 'removedMember', 'signedOut'];
const IN_SCOPE = ['owner', 'assistant', 'associate'];
const CLINICIANS = ['owner', 'associate'];
const CONVERSATION_STAFF = ['assistant', 'associate'];
const COMMUNITY = ['owner', 'associate', 'colleague', 'otherPracticeOwner'];
const SELF = ['associate', 'removedMember'];

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

/** The roles that are allowed each operation. An omitted operation is denied to every role. */
const ACCESS_TABLE = {
  users: { get: SELF, update: SELF },
  devices: { get: SELF, list: SELF, create: SELF, update: SELF, delete: SELF },
  pushMessages: { get: SELF, list: SELF, delete: SELF },
  noteTemplates: { get: SELF, list: SELF, create: SELF, update: SELF, delete: SELF },
  practices: { get: MEMBERS },
  memberships: { get: MEMBERS, list: MEMBERS },
  patients: { get: IN_SCOPE, list: IN_SCOPE },
  appointments: { get: IN_SCOPE, list: IN_SCOPE },
  medicalHistories: { get: CLINICIANS },
  measurements: { get: CLINICIANS, list: CLINICIANS },
  measurementSeries: { get: CLINICIANS },
  tests: { get: CLINICIANS, list: CLINICIANS },
  plans: { get: CLINICIANS, list: CLINICIANS },
  formResponses: { get: CLINICIANS, list: CLINICIANS },
  'consultations (signed)': { get: CLINICIANS, list: CLINICIANS },
  'consultations (draft)': { get: ['associate'], list: ['associate'] },
  'consultations (draft, no practiceId)': { get: ['associate'], list: ['associate'] },
  payments: { get: ['owner', 'assistant'], list: ['owner', 'assistant'] },
  conversations: { get: CONVERSATION_STAFF, list: CONVERSATION_STAFF },
  messages: { get: CONVERSATION_STAFF, list: CONVERSATION_STAFF, create: CONVERSATION_STAFF },
  notificationEvents: { get: SELF, list: SELF, update: SELF },
  communityThreads: { get: COMMUNITY, list: COMMUNITY, create: COMMUNITY, delete: SELF },
  replies: { get: COMMUNITY, list: COMMUNITY, create: COMMUNITY, delete: SELF },
  auditEvents: { get: ['owner'], list: ['owner'] },
  communityMembers: {},
  communityReports: {},
  signInCodes: {},
  media: {},
  chunks: {},
  uploadLeases: {},
  draftTombstones: {},
  processedMessages: {},
  undeclaredCollection: {},
  undeclaredSubcollection: {},
};

const { getClient, seedDocuments } = setUpRulesEnvironment();

function seedFixtures() {
  return seedDocuments({ ...buildAccessDocuments('associate'), ...buildAccessDocuments('removedMember') });
}

/** Filters by the caller's id if it is in `staffIds`, and otherwise by the id of a staff member. */
function buildStaffConstraints({ staffIds }, userId) {
  if (!staffIds) return [];
  return [where('staffIds', 'array-contains', staffIds.includes(userId) ? userId : staffIds[0])];
}

function sendRequest(role, collectionName, operation) {
  const client = getClient(role === 'signedOut' ? null : role);
  const fixtures = buildAccessFixtures(role === 'removedMember' ? role : 'associate', role);
  const { documentPath, collectionPath, fields, filters, changes } = fixtures[collectionName];
  const requests = {
    get: () => client.getDocument(documentPath),
    list: () => client.listDocuments(collectionPath, filters, buildStaffConstraints(fields, role)),
    create: () => client.addDocument(collectionPath, fields),
    update: () => client.updateDocument(documentPath, changes),
    delete: () => client.deleteDocument(documentPath),
  };
  return requests[operation]();
}

async function filterAllowedRoles(roles, collectionName, operation) {
  const decisions = await Promise.all(roles.map((role) => sendRequest(role, collectionName, operation)));
  if (operation === 'delete' && decisions.includes('allowed')) await seedFixtures();
  return roles.filter((_role, index) => decisions[index] === 'allowed');
}

beforeAll(async () => {
  await seedDocuments({
    ...Object.fromEntries(ALL_ROLES.map((userId) => [`users/${userId}`, buildUser(userId)])),
    ...Object.fromEntries(COMMUNITY.map((userId) => [`communityMembers/${userId}`, {}])),
    ...buildMembershipEntry('owner', 'owner'),
    ...buildMembershipEntry('assistant', 'assistant'),
    ...buildMembershipEntry('associate', 'associate'),
    ...buildMembershipEntry('colleague', 'associate'),
    ...buildMembershipEntry('otherPracticeOwner', 'owner', { practiceId: 'otherPractice' }),
  });
  await seedFixtures();
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (collectionName, rolesByOperation) => {
  const cases = OPERATIONS.map((operation) => [operation, rolesByOperation[operation] ?? []]);

  test.each(cases)('allows %s to exactly %j', async (operation, expectedRoles) => {
    const otherRoles = ALL_ROLES.filter((role) => !expectedRoles.includes(role));

    expect(await filterAllowedRoles(otherRoles, collectionName, operation)).toEqual([]);
    expect(await filterAllowedRoles(expectedRoles, collectionName, operation)).toEqual(expectedRoles);
  });
});

test('the access table has a row for every collection that the rules match', () => {
  const matchedCollections = [...RULES_SOURCE.matchAll(/match \/(?!databases)(\w+)\//g)].map((match) => match[1]);
  const testedCollections = Object.keys(ACCESS_TABLE).map((rowName) => rowName.split(' ')[0]);

  expect(testedCollections).toEqual(expect.arrayContaining(matchedCollections));
});
