import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sorrel/domain';
import { render } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { ErrorBoundary } from 'react-error-boundary';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeMediaStore } from '../../dev/fakes/createFakeMediaStore';
import { buildPatientQuery } from '../../src/api/patientFile';
import { getAccessScope } from '../../src/offline/cache/accessScope';
import { SessionProvider, useSession } from '../../src/auth/SessionProvider';
import { useOwnMemberships } from '../../src/auth/useOwnMemberships';
import { buildReportDirectory, buildUploadName, buildUserDirectory } from '../../src/constants/localFileNames';
import { DependenciesContext } from '../../src/dependencies/DependenciesContext';
import { useDownloadCache } from '../../src/hooks/files';
import { useLocalFileCleanup } from '../../src/hooks/useLocalFileCleanup';
import { DownloadCache } from '../../src/offline/DownloadCache';
import { firestore } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createTestClient } from '../support/createTestClient';
import { createPdfBytes, PNG_BYTES } from '../support/mediaFiles';
import { uploadTestFile } from '../support/uploadTestFile';
import { waitUntil } from '../support/waitUntil';

let device;

beforeEach(() => {
  device = createFakeDevice();
});

describe('DownloadCache', () => {
  const FILE_SIZE_BYTES = 100;

  async function createDependencies() {
    const mediaStore = createFakeMediaStore(device.files);
    device.files.entries.set('source', createPdfBytes(FILE_SIZE_BYTES));
    for (const key of ['first', 'second', 'third']) {
      await mediaStore.upload({ key, localName: 'source', sizeBytes: FILE_SIZE_BYTES, parentType: 'test' }, jest.fn());
    }
    device.files.entries.clear();
    jest.spyOn(mediaStore, 'getUrl');
    return { device, mediaStore, clock: createFakeClock() };
  }

  test.each([
    ['size', { totalSizeBytes: 2 * FILE_SIZE_BYTES, entryCount: 10 }],
    ['count', { totalSizeBytes: 10 * FILE_SIZE_BYTES, entryCount: 2 }],
  ])('evicts the least recently used copy beyond the %s limit', async (_limitName, limits) => {
    const cache = new DownloadCache(await createDependencies(), 'user', limits);
    const localNames = {};

    for (const key of ['first', 'second', 'first', 'third']) localNames[key] = await cache.loadFile(key, 'scope');

    expect(Object.keys(localNames).filter((key) => device.files.entries.has(localNames[key]))).toEqual([
      'first',
      'third',
    ]);
  });

  test('downloads once for concurrent loads and for a load after a restart', async () => {
    const dependencies = await createDependencies();
    const cache = new DownloadCache(dependencies, 'user');

    await Promise.all([cache.loadFile('first', 'scope'), cache.loadFile('first', 'scope')]);
    await new DownloadCache(dependencies, 'user').loadFile('first', 'scope');

    expect(dependencies.mediaStore.getUrl).toHaveBeenCalledTimes(1);
  });

  test('does not serve a copy under a different access scope', async () => {
    const dependencies = await createDependencies();
    const cache = new DownloadCache(dependencies, 'user');
    await cache.loadFile('first', 'scope');
    await dependencies.mediaStore.remove('first');

    await expect(cache.loadFile('first', 'otherScope')).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test('keeps no file from a download that completes after sign-out', async () => {
    const cache = new DownloadCache(await createDependencies(), 'user');
    const { download } = device.files;
    device.files.download = async (url, name) => {
      await device.files.removeDirectory(buildUserDirectory('user'));
      await download(url, name);
    };

    await expect(cache.loadFile('first', 'scope')).rejects.toThrow('evicted');

    expect(device.files.entries.size).toBe(0);
  });
});

describe('useLocalFileCleanup', () => {
  let practice;
  let associate;
  let clock;
  let client;
  let view;

  beforeAll(async () => {
    setLogLevel('silent');
    practice = await createSyncedPractice();
  });
  beforeEach(async () => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    associate = await practice.createMember('associate');
    clock = createFakeClock();
  });
  afterEach(() => {
    view.unmount();
    return client.stop();
  });

  async function renderSession() {
    let hookResults;
    function HookCaller() {
      const memberships = useOwnMemberships().data;
      useLocalFileCleanup(memberships);
      hookResults = { memberships, session: useSession(), downloadCache: useDownloadCache() };
      return null;
    }

    client = await createTestClient(device, { user: associate });
    view = render(
      <DependenciesContext value={{ ...client.dependencies, clock }}>
        <ErrorBoundary fallback={null}>
          <SessionProvider renderSignedOut={() => null}>
            <HookCaller />
          </SessionProvider>
        </ErrorBoundary>
      </DependenciesContext>,
    );
    await waitUntil(() => expect(hookResults?.memberships).toHaveLength(1));
    return hookResults;
  }

  async function downloadTestFile() {
    const { id: patientId } = await practice.createPatient({ assignedUserId: associate.id });
    const { memberships, session, downloadCache } = await renderSession();
    const key = await uploadTestFile(client.dependencies, PNG_BYTES, { testId: randomUUID(), patientId });
    const localName = await downloadCache.loadFile(key, getAccessScope(memberships[0]));
    const reassignPatient = () => firestore.doc(`patients/${patientId}`).update({ assignedUserId: practice.owner.id });
    return { session, downloadCache, patientId, reassignPatient, hasCopy: () => device.files.entries.has(localName) };
  }

  test('deletes the picked file and the report that a terminated app left', async () => {
    device.files.entries.set(buildUploadName(associate.id, 'picked'), PNG_BYTES);
    device.files.entries.set(`${buildReportDirectory(associate.id)}/report`, createPdfBytes());

    await renderSession();

    expect(device.files.entries.size).toBe(0);
  });

  test('deletes a copy when the permission is revoked', async () => {
    const { hasCopy } = await downloadTestFile();

    await firestore.doc(`memberships/${associate.membershipId}`).update({ permissions: ['chat'] });

    await waitUntil(() => expect(hasCopy()).toBe(false));
  });

  test('deletes the copy of a reassigned patient as soon as a read is denied', async () => {
    const { session, patientId, reassignPatient, hasCopy } = await downloadTestFile();
    await reassignPatient();

    await session.cache.queryClient.prefetchQuery(session.cache.buildOptions(buildPatientQuery(patientId)));

    await waitUntil(() => expect(hasCopy()).toBe(false));
  });

  test('deletes the copy of a reassigned patient on the next day, even if the patient is never opened', async () => {
    const { reassignPatient, hasCopy } = await downloadTestFile();
    await reassignPatient();

    device.lifecycle.setState('background');
    clock.advanceBy(DAY_MS);
    device.lifecycle.setState('active');

    await waitUntil(() => expect(hasCopy()).toBe(false));
  });

  test.each(['connected', 'cut'])('keeps an accessible copy after a check on a %s network', async (mode) => {
    const { downloadCache, hasCopy } = await downloadTestFile();
    client.proxy.setMode(mode);

    await downloadCache.verifyAccess(clock.getNow());

    expect(hasCopy()).toBe(true);
  });
});
