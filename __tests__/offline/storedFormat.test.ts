import { buildPatientQuery } from '../../src/api/patientFile';
import { buildOwnMembershipsQuery } from '../../src/api/practices';
import { addAccessScope } from '../../src/offline/cache/accessScope';
import { USER_STORAGE_NAMES } from '../../src/constants/storageNames';
import { createClipBytes } from '../support/mediaFiles';
import storedEntries from './fixtures/storageVersion1.json';
import { createSimulatedEnvironment } from './support/createSimulatedEnvironment';
import { launchHeadlessApp } from './support/launchHeadlessApp';

// The fixture is raw AsyncStorage as installed apps hold it, encrypted with the fake device's key. Do not regenerate
// it: a change that fails these tests needs a migration, and a second fixture for the new format.

let environment;
let app;
let session;

jest.useFakeTimers();

beforeEach(async () => {
  environment = createSimulatedEnvironment();
  app = await launchHeadlessApp(environment);
  await app.kill();
  for (const [key, value] of Object.entries(storedEntries)) app.device.storage.entries.set(key, value);
  app.device.files.entries.set('first/uploads/clip', createClipBytes());
  app.setNetworkMode('airplane');
  await app.launch();
  ({ session } = await app.waitForLoadedState());
});

afterEach(() => app.kill());

test('restores the account', () => {
  expect(session).toMatchObject({ userId: 'first', email: 'first@sorrel.test' });
});

test('finds cached results under the current query keys', async () => {
  const memberships = session.cache.restore(buildOwnMembershipsQuery('first').key);
  const patient = memberships.then(([membership]) =>
    session.cache.restore(addAccessScope(buildPatientQuery('patient'), membership).key),
  );

  await environment.runTimers(100);

  expect(await patient).toMatchObject({ firstName: 'Lucía', birthDate: '1985-06-14' });
});

test('reads the active practice and the unsent text', async () => {
  const names = [USER_STORAGE_NAMES.activePracticeId, `${USER_STORAGE_NAMES.unsentText}direct`];
  const values = Promise.all(names.map((name) => session.storage.read(name)));

  await environment.runTimers(100);

  expect(await values).toEqual(['practice', 'And bring your food diary']);
});

test('sends the outbox item of each kind', async () => {
  app.setNetworkMode('connected');

  await environment.waitUntil(() => session.outbox.store.items.get().length === 0);

  expect(await environment.readDraft('visit_first')).toMatchObject({
    notes: 'Sleeping better.',
    measurementInputs: { weightKg: '71,' },
    audioKeys: ['clip'],
  });
  expect(await environment.listMessages('direct')).toMatchObject([{ text: 'See you on Monday.' }]);
  expect(environment.testResults.get('test')).toMatchObject({ name: 'Lipid panel', values: [{ value: '130' }] });
});
