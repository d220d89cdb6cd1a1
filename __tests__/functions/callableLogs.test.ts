import { format } from 'node:util';
import { createApi, createServerContext } from '../support/createApi';
import { extractCode } from '../support/mail';
import { setUpIsolatedProject } from '../support/setUpIsolatedProject';
import {
  buildCallableDocuments,
  CALLER_EMAIL,
  CALLER_ID,
  CLINICAL_TEXT,
  PATIENT_DETAILS,
  SIGN_IN_CODE,
} from './support/callableFixtures';
import { listCallableRows } from './support/callableTable';

const ROWS = listCallableRows(CALLER_ID);
const CONFIDENTIAL_VALUES = [...Object.values(PATIENT_DETAILS), CLINICAL_TEXT, CALLER_EMAIL, SIGN_IN_CODE];

const { connection, resetDocuments } = setUpIsolatedProject();
let logText = '';

// The Functions logger keeps the console methods that exist when it loads, so the functions are loaded after this.
for (const methodName of ['debug', 'info', 'log', 'warn', 'error']) {
  jest.spyOn(console, methodName).mockImplementation((...values) => {
    logText += `${format(...values)}\n`;
  });
}

function listLoggedValues(values = CONFIDENTIAL_VALUES) {
  return values.filter((value) => logText.includes(value));
}

/** Cloud Functions logs every error that is not an `HttpsError`. */
function logUnhandledError(error) {
  if (!error.reason) console.error(error);
}

async function runCallables(userId, extraFields = {}) {
  const api = createApi(userId, connection);
  for (const { name, request } of ROWS) await api[name]({ ...request, ...extraFields }).catch(logUnhandledError);
}

/** Runs each trigger once for each of `documentPaths` that matches its path pattern. */
async function runTriggers(documentPaths) {
  const { createFunctions } = require('../../functions/src/createFunctions');
  const functions = Object.values(createFunctions(createServerContext(connection)));
  for (const trigger of functions.filter(({ __endpoint }) => __endpoint.eventTrigger)) {
    const { eventType, eventFilterPathPatterns } = trigger.__endpoint.eventTrigger;
    const pathPattern = new RegExp(`^${eventFilterPathPatterns.document.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    for (const documentPath of documentPaths.filter((path) => pathPattern.test(path))) {
      const document = await connection.firestore.doc(documentPath).get();
      const data = /written|updated/.test(eventType) ? { before: document, after: document } : document;
      await trigger.run({ data, params: pathPattern.exec(documentPath).groups }).catch(logUnhandledError);
    }
  }
}

beforeAll(() => connection.auth.createUser({ uid: CALLER_ID, email: CALLER_EMAIL }));

beforeEach(async () => {
  await resetDocuments(buildCallableDocuments());
  logText = '';
});

test('well-formed requests log no patient data and no code', async () => {
  await runCallables(CALLER_ID);

  expect(listLoggedValues()).toEqual([]);
});

test('refused requests log no patient data and no code', async () => {
  await runCallables('foreign-user');
  await runCallables(CALLER_ID, { unknownField: CLINICAL_TEXT });

  expect(listLoggedValues()).toEqual([]);
});

test('triggers log no patient data', async () => {
  await runTriggers(Object.keys(buildCallableDocuments()).filter((path) => !path.includes('foreign')));

  expect(listLoggedValues()).toEqual([]);
});

test('a malformed document is logged by path and field, without its values', async () => {
  await connection.firestore.doc('appointments/home-appointment').update({ start: CLINICAL_TEXT });

  await runTriggers(['appointments/home-appointment']);

  expect(logText).toContain('appointments/home-appointment: field "start" is invalid');
  expect(listLoggedValues()).toEqual([]);
});

test('a mail failure is logged without the address or the code', async () => {
  const sendMail = jest.fn((mail) => Promise.reject(new Error(`Rejected ${mail.to}: ${mail.text}`)));

  await createApi(null, { ...connection, mailer: { sendMail } }).requestCode({ email: CALLER_EMAIL });

  expect(logText).toContain('Sending the sign-in mail failed');
  expect(listLoggedValues([CALLER_EMAIL, extractCode(sendMail.mock.calls[0][0])])).toEqual([]);
});
