import { DEFAULT_PERMISSIONS } from '@sorrel/domain';
import { parseCommand } from '../../scripts/admin/parseCommand';
import { connectProject } from '../../scripts/connectProject';
import { setUpIsolatedProject } from '../support/setUpIsolatedProject';

const OWNER = { practice: 'riverside', email: 'owner@sorrel.test' };
const ASSISTANT = { practice: 'riverside', email: 'assistant@sorrel.test' };
const NEW_MEMBER = { practice: 'riverside', email: 'new@sorrel.test', role: 'associate', 'display-name': 'Priya Nair' };
const NEW_PRACTICE = { name: 'Hillview', timezone: 'Europe/Lisbon', currency: 'EUR', email: OWNER.email };

const { connection, resetDocuments, readDocument, readUpdateTimes } = setUpIsolatedProject();

async function runAdmin(commandName, options) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return parseCommand([commandName, ...optionArguments]).runCommand(connection);
}

async function createPractice(options) {
  return /^Created practice (\S+)/.exec(await runAdmin('create-practice', options))[1];
}

function buildMembership(practiceId, userId, role) {
  return { practiceId, userId, role, permissions: DEFAULT_PERMISSIONS[role] };
}

beforeAll(() =>
  Promise.all(
    ['owner', 'assistant', 'new'].map((uid) => connection.auth.createUser({ uid, email: `${uid}@sorrel.test` })),
  ),
);

beforeEach(() =>
  resetDocuments({
    'practices/riverside': { name: 'Riverside Nutrition' },
    'users/owner': { displayName: 'Irene Castro', language: 'es' },
    'memberships/riverside_owner': buildMembership('riverside', 'owner', 'owner'),
    'memberships/riverside_assistant': buildMembership('riverside', 'assistant', 'assistant'),
    'memberships/other_assistant': buildMembership('other', 'assistant', 'owner'),
  }),
);

test('creates a practice with its owner', async () => {
  const practiceId = await createPractice(NEW_PRACTICE);

  expect(await readDocument(`practices/${practiceId}`)).toEqual({
    name: 'Hillview',
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
    calendarConnected: false,
    paymentsConnected: false,
  });
  expect(await readDocument(`memberships/${practiceId}_owner`)).toEqual(buildMembership(practiceId, 'owner', 'owner'));
});

test('normalizes letter case and whitespace', async () => {
  const options = { name: ' Hillview ', timezone: 'europe/lisbon ', currency: 'eur', email: ' Owner@Sorrel.test' };

  const practice = await readDocument(`practices/${await createPractice(options)}`);

  expect(practice).toMatchObject({ name: 'Hillview', timezone: 'Europe/Lisbon', currency: 'EUR' });
});

test('keeps an existing profile', async () => {
  await createPractice(NEW_PRACTICE);

  expect(await readDocument('users/owner')).toMatchObject({ displayName: 'Irene Castro', language: 'es' });
});

test('adds a member with a profile and the default permissions of the role', async () => {
  await runAdmin('add-member', NEW_MEMBER);

  expect(await readDocument('memberships/riverside_new')).toEqual(buildMembership('riverside', 'new', 'associate'));
  expect(await readDocument('users/new')).toMatchObject({ email: NEW_MEMBER.email, displayName: 'Priya Nair' });
});

test('adds a member with the listed permissions', async () => {
  await runAdmin('add-member', { ...NEW_MEMBER, permissions: 'Chat, schedule.view,chat,' });

  expect((await readDocument('memberships/riverside_new')).permissions).toEqual(['chat', 'schedule.view']);
});

test('replaces permissions and keeps the role', async () => {
  await runAdmin('update-member', { ...ASSISTANT, permissions: 'chat' });

  expect(await readDocument('memberships/riverside_assistant')).toMatchObject({
    role: 'assistant',
    permissions: ['chat'],
  });
});

test('a demoted owner gets the default permissions of the new role', async () => {
  await runAdmin('update-member', { ...ASSISTANT, role: 'owner' });

  await runAdmin('update-member', { ...OWNER, role: 'assistant' });

  expect(await readDocument('memberships/riverside_owner')).toEqual(buildMembership('riverside', 'owner', 'assistant'));
});

test('removes a member from the given practice only', async () => {
  await runAdmin('remove-member', ASSISTANT);

  expect(await readDocument('memberships/riverside_assistant')).toBeUndefined();
  expect(await readDocument('memberships/other_assistant')).toBeDefined();
});

test('concurrent removals of the last two owners leave one', async () => {
  await runAdmin('update-member', { ...ASSISTANT, role: 'owner' });

  await Promise.allSettled([runAdmin('remove-member', OWNER), runAdmin('remove-member', ASSISTANT)]);

  const documentPaths = Object.keys(await readUpdateTimes());
  expect(documentPaths.filter((path) => path.startsWith('memberships/riverside_'))).toHaveLength(1);
});

test.each([
  ['create-practice', '--timezone must be an IANA time zone', { ...NEW_PRACTICE, timezone: 'Europe/Madird' }],
  ['create-practice', 'received "IST"', { ...NEW_PRACTICE, timezone: 'IST' }],
  ['create-practice', '--currency must be an ISO 4217 code', { ...NEW_PRACTICE, currency: 'EUO' }],
  ['create-practice', '--name must be a name of at most 200', { ...NEW_PRACTICE, name: 'a'.repeat(201) }],
  ['create-practice', 'No Firebase Authentication account', { ...NEW_PRACTICE, email: 'unknown@sorrel.test' }],
  ['create-practice', '--display-name is required', { ...NEW_PRACTICE, email: NEW_MEMBER.email }],
  ['add-member', '--role must be one of owner, assistant, associate', { ...NEW_MEMBER, role: 'admin' }],
  ['add-member', '--permissions must be a comma-separated list', { ...NEW_MEMBER, permissions: 'chat,payments' }],
  ['add-member', '--display-name must be a name', { ...NEW_MEMBER, 'display-name': 'a'.repeat(201) }],
  ['add-member', '--practice must be a practice id', { ...NEW_MEMBER, practice: 'a/b' }],
  ['add-member', 'Practice unknown does not exist', { ...NEW_MEMBER, practice: 'unknown' }],
  ['add-member', 'is already a member', { ...OWNER, role: 'assistant' }],
  ['update-member', '--role or --permissions is required', ASSISTANT],
  ['update-member', 'would have no owner', { ...OWNER, role: 'associate' }],
  ['remove-member', 'would have no owner', OWNER],
  ['remove-member', 'is not a member', { ...OWNER, email: NEW_MEMBER.email }],
  ['remove-member', '--permissions is not an option of this command', { ...ASSISTANT, permissions: 'chat' }],
  ['delete-practice', 'Usage: npm run admin', {}],
])('%s fails with "%s" and writes nothing', async (commandName, expectedMessage, options) => {
  const updateTimes = await readUpdateTimes();

  await expect(runAdmin(commandName, options)).rejects.toThrow(expectedMessage);

  expect(await readUpdateTimes()).toEqual(updateTimes);
});

test('rejects an unquoted value that contains a space', () => {
  expect(() => parseCommand(['create-practice', '--name', 'Hillview', 'Clinic'])).toThrow(
    'Unexpected argument "Clinic"',
  );
});

test('requires an explicit project id', () => {
  expect(() => connectProject(undefined)).toThrow('--project PROJECT_ID is required');
});
