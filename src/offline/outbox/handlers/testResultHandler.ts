import type { TestResult } from '@sorrel/domain';
import { callFunction } from '../../../api/callFunction';
import type { Page } from '../../../api/remoteQuery';
import { buildTestResultQuery } from '../../../api/testResults';
import type { PickedMediaFile } from '../../../platform/MediaStore';
import type { RemoteCache } from '../../cache/RemoteCache';
import type { OutboxHandler } from '../OutboxHandler';

export interface TestResultPayload {
  testResult: TestResult;
  /** The file of `testResult.fileKey`. Null when the test has no file or the server already has it. */
  file: PickedMediaFile | null;
}

/** Without this, the test would be absent or outdated between leaving the outbox and the listener's next snapshot. */
async function cacheSavedTest(cache: RemoteCache, testResult: TestResult): Promise<void> {
  const { id, patientId } = testResult;
  for (const listKey of cache.listStoredKeys({ name: 'testResults', patientId })) {
    const page = await cache.restore<Page<TestResult>>(listKey);
    if (!page) continue;
    const rows = [testResult, ...page.rows.filter((row) => row.id !== id)];
    cache.setData(listKey, { ...page, rows: sortTestResults(rows) });
    cache.setData({ ...buildTestResultQuery(patientId, id).key, accessScope: listKey.accessScope }, testResult);
  }
}

/** Sorts in place into the server's order: by `takenOn`, then by id, both descending. */
export function sortTestResults(testResults: TestResult[]): TestResult[] {
  return testResults.sort((first, second) => (first.takenOn + first.id < second.takenOn + second.id ? 1 : -1));
}

export const testResultHandler: OutboxHandler<TestResultPayload> = {
  async send({ testResult, file }, { backend, mediaStore, cache }, { signal, reportProgress }) {
    const { id: testId, patientId, name, takenOn, values, fileKey } = testResult;
    if (file) {
      await mediaStore.upload({ ...file, parentType: 'test', parentId: testId, patientId }, reportProgress, signal);
    }
    if (signal.aborted) throw new Error(`Saving test "${testId}" was aborted`);
    await callFunction(backend, 'saveTestResult', { testId, patientId, name, takenOn, values, fileKey });
    await cacheSavedTest(cache, testResult);
  },

  async cleanUp({ file }, { device }) {
    if (file) await device.files.remove(file.localName);
  },
};
