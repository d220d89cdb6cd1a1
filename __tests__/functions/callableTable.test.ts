import { PERMISSIONS } from '@sorrel/domain';
import { createFunctions } from '../../functions/src/createFunctions';
import { createApi, createServerContext } from '../support/createApi';
import { setUpIsolatedProject } from '../support/setUpIsolatedProject';
import { buildCallableDocuments, buildMembershipEntry, CALLER_EMAIL, CALLER_ID } from './support/callableFixtures';
import { buildCallableTable, listCallableRows } from './support/callableTable';
import { getJsonType, listRequestFields } from './support/listRequestFields';

const ROWS = listCallableRows(CALLER_ID);
const PUBLIC_ROWS = ROWS.filter((row) => !row.permissions);
const AUTHENTICATED_ROWS = ROWS.filter((row) => row.permissions);
const PRACTICE_ROWS = AUTHENTICATED_ROWS.filter((row) => !row.isCrossPractice);

const JSON_VALUES = [7, '7', true, ['7'], { value: 7 }];
const INVALID_IDS = ['a/b', 'a/b/c', '..', '__id__', '', 'a'.repeat(201)];
/** Longer than the longest valid field, which is a base64 media chunk. */
const OVERSIZED_TEXT = 'a'.repeat(400_000);

const { connection, resetDocuments, readUpdateTimes } = setUpIsolatedProject();
const context = createServerContext(connection);
const functions = createFunctions(context);
let initialUpdateTimes;

/** Resets the database. The caller has `role` and `permissions` in `practiceId`, and no other membership. */
async function seedDocuments(role, permissions = PERMISSIONS, practiceId = 'home-practice') {
  const { [`memberships/home-practice_${CALLER_ID}`]: _membership, ...documents } = buildCallableDocuments();
  await resetDocuments({ ...documents, ...buildMembershipEntry(practiceId, CALLER_ID, role, permissions) });
  initialUpdateTimes = await readUpdateTimes();
}

/** As in production, the key is available only to a function that declares the secret. */
function getDeclaredSigningKey(name) {
  const secrets = functions[name].__endpoint.secretEnvironmentVariables ?? [];
  if (!secrets.some(({ key }) => key === 'SIGNING_KEY')) throw new Error(`${name} does not declare SIGNING_KEY`);
  return context.getSigningKey();
}

/** Resolves to `accepted`, to the refusal's reason, or to `internal: …` for an error that has no reason. */
async function getOutcome(userId, name, request) {
  const api = createApi(userId, { ...connection, getSigningKey: () => getDeclaredSigningKey(name) });
  try {
    await api[name](request);
    return 'accepted';
  } catch (error) {
    return error.reason ?? `internal: ${error.message}`;
  }
}

async function expectRefusal(userId, name, request, expectedReason = 'not_allowed') {
  expect(await getOutcome(userId, name, request)).toBe(expectedReason);
  expect(await readUpdateTimes()).toEqual(initialUpdateTimes);
}

/** Sends `request` once for each value that `listReplacements` returns for each of its fields. */
async function expectFieldRefusals({ name, request }, listReplacements, reasonPattern) {
  for (const field of listRequestFields(request)) {
    for (const replacement of listReplacements(field)) {
      const outcome = await getOutcome(CALLER_ID, name, field.buildRequest(replacement));
      const label = `${field.path} = ${JSON.stringify(replacement).slice(0, 40)}`;
      expect({ [label]: outcome }).toEqual({ [label]: expect.stringMatching(reasonPattern) });
    }
  }
  expect(await readUpdateTimes()).toEqual(initialUpdateTimes);
}

beforeAll(() => connection.auth.createUser({ uid: CALLER_ID, email: CALLER_EMAIL }));

test('the table has a row for every callable', () => {
  const callableNames = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);

  expect(new Set(ROWS.map((row) => row.name))).toEqual(new Set(callableNames));
});

test.each(PUBLIC_ROWS)('$title accepts a caller who is not signed in', async ({ name, request, role }) => {
  await seedDocuments(role);

  expect(await getOutcome(null, name, request)).toBe('accepted');
});

describe.each(AUTHENTICATED_ROWS)('$title', ({ name, request, role, permissions }) => {
  test.each(permissions)('accepts a caller who has only %s', async (permission) => {
    await seedDocuments(role, [permission]);

    expect(await getOutcome(CALLER_ID, name, request)).toBe('accepted');
  });

  test('refuses an owner who has every other permission', async () => {
    const otherPermissions = PERMISSIONS.filter((permission) => !permissions.includes(permission));
    await seedDocuments('owner', otherPermissions);

    await expectRefusal(CALLER_ID, name, request);
  });
});

describe('a former member who now owns another practice', () => {
  beforeAll(() => seedDocuments('owner', PERMISSIONS, 'foreign-practice'));

  test.each(PRACTICE_ROWS)('is refused by $title', ({ name, request }) => expectRefusal(CALLER_ID, name, request));
});

describe('access', () => {
  beforeAll(() => seedDocuments('owner'));

  test.each(AUTHENTICATED_ROWS)('$title refuses a caller who is not signed in', ({ name, request }) =>
    expectRefusal(null, name, request, 'unauthenticated'),
  );

  test.each(PRACTICE_ROWS)('$title refuses an associate who is out of scope', async ({ name, title }) => {
    const { request, outOfScopeFields } = buildCallableTable('home-colleague')[title];

    await expectRefusal('home-colleague', name, { ...request, ...outOfScopeFields });
  });

  test.each(PRACTICE_ROWS)('$title refuses the owner of another practice', ({ name, title }) =>
    expectRefusal('foreign-user', name, buildCallableTable('foreign-user')[title].request),
  );

  test.each(PRACTICE_ROWS)('$title refuses an id of another practice in each field', async (row) => {
    const listForeignIds = ({ type, value }) =>
      type === 'string' && value.startsWith('home-') ? [value.replace(/^home-(new-)?/, 'foreign-')] : [];

    await expectFieldRefusals(row, listForeignIds, /^not_allowed$/);
  });
});

describe('validation', () => {
  beforeAll(() => seedDocuments('owner'));

  test.each(ROWS)('$title refuses a wrong type in each field', async (row) => {
    const listWrongTypes = ({ type }) =>
      type === 'null' ? [] : JSON_VALUES.filter((value) => getJsonType(value) !== type);

    await expectFieldRefusals(row, listWrongTypes, /^invalid_request$/);
  });

  test.each(AUTHENTICATED_ROWS)('$title refuses an id that is not one path segment', async (row) => {
    const listInvalidIds = ({ name, type }) => (type !== 'array' && /(Ids?|[kK]ey)$/.test(name) ? INVALID_IDS : []);

    await expectFieldRefusals(row, listInvalidIds, /^(invalid_request|required|test_empty)$/);
  });

  test.each(ROWS)('$title refuses an unknown field in each object', async (row) => {
    const listExtendedObjects = ({ type, value }) => (type === 'object' ? [{ ...value, role: 'owner' }] : []);

    await expectFieldRefusals(row, listExtendedObjects, /^invalid_request$/);
  });

  test.each(ROWS)('$title refuses an oversized string in each field', async (row) => {
    const listOversizedTexts = ({ type }) => (type === 'string' ? [OVERSIZED_TEXT] : []);

    await expectFieldRefusals(row, listOversizedTexts, /^(invalid_request|required|\w+_invalid|\w+_too_long)$/);
  });

  test.each(ROWS.filter((row) => Object.keys(row.maxLengths).length > 0))(
    '$title refuses text one character over its limit',
    async (row) => {
      const listOverLimitTexts = ({ name }) => (name in row.maxLengths ? ['a'.repeat(row.maxLengths[name] + 1)] : []);

      await expectFieldRefusals(row, listOverLimitTexts, /^\w+_too_long$/);
    },
  );
});

test.each(ROWS)('$title has no internal error for a null or absent field', async ({ name, request }) => {
  let outcome = 'accepted';
  for (const { path, buildRequest } of listRequestFields(request)) {
    for (const replacement of [null, undefined]) {
      // An accepted request has changed the documents.
      if (outcome === 'accepted') await seedDocuments('owner');
      outcome = await getOutcome(CALLER_ID, name, buildRequest(replacement));

      expect(`${path} = ${replacement}: ${outcome}`).not.toContain('internal');
    }
  }
});
