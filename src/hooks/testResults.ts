import type { TestResult } from '@sorrel/domain';
import { useCallback, useMemo } from 'react';
import type { Page } from '../api/remoteQuery';
import { buildTestResultQuery } from '../api/testResults';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { sortTestResults, type TestResultPayload } from '../offline/outbox/handlers/testResultHandler';
import { isItemOfKind, type OutboxItem } from '../offline/outbox/OutboxItem';
import { useOutboxItems, useOutboxSelector } from './outbox';
import { useTestResults } from './patientFile';
import { useCache } from './useCache';
import { useCallable } from './useCallable';
import type { PagedQueryState } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

function findQueuedTest(items: OutboxItem[], testId: string): OutboxItem<'testResult'> | undefined {
  return items.filter((item) => isItemOfKind(item, 'testResult')).find((item) => item.id === testId);
}

export function useQueuedTest(testId: string): OutboxItem<'testResult'> | undefined {
  return useOutboxSelector((items) => findQueuedTest(items, testId));
}

/**
 * Returns the patient's tests without the voided ones. A version in the outbox replaces the stored one.
 * `isPartial` is true when the stored tests could not be loaded, so that the rows are only the queued ones.
 */
export function useTestResultRows(patientId: string): PagedQueryState<TestResult> & { isPartial: boolean } {
  const query = useTestResults(patientId);
  const items = useOutboxItems('testResult');
  const isLoading = !query.data && !query.error;

  const rows = useMemo(() => {
    const queuedRows = items.map((item) => item.payload.testResult).filter((row) => row.patientId === patientId);
    if (!query.data && (isLoading || queuedRows.length === 0)) return undefined;
    const storedRows = query.data?.filter((row) => !row.voided && !queuedRows.some(({ id }) => id === row.id));
    return sortTestResults([...queuedRows, ...(storedRows ?? [])]);
  }, [query.data, isLoading, items, patientId]);

  return { ...query, data: rows, isPartial: !query.data && rows !== undefined };
}

/** Returns the version of the test that is in the outbox, or else the stored one. */
export function useTestResult(patientId: string, testId: string): QueryState<TestResult | null> {
  const queuedTest = useQueuedTest(testId);
  const query = useRemoteQuery(buildTestResultQuery(patientId, testId), { isEnabled: !queuedTest });
  return queuedTest ? { ...query, data: queuedTest.payload.testResult, error: null } : query;
}

/** Returns a function that copies a stored list row into the cache of `useTestResult`. */
export function useTestResultCaching(): (testResult: TestResult) => void {
  const cache = useCache();
  const { outbox } = useSession();
  return useCallback(
    (testResult) => {
      if (outbox.store.findItem(testResult.id)) return;
      cache.setData(buildTestResultQuery(testResult.patientId, testResult.id), testResult);
    },
    [cache, outbox],
  );
}

/** Returns a function that stores a new or edited test in the outbox, which then owns the payload's `file`. */
export function useTestResultSaver(): (payload: TestResultPayload, patientName: string) => Promise<void> {
  const { files } = useDependencies().device;
  const { outbox } = useSession();
  const practiceId = usePractice().practice.id;

  return async function saveTestResult({ testResult, file }, patientName) {
    const { id, fileKey } = testResult;
    const queuedFile = findQueuedTest(outbox.store.items.get(), id)?.payload.file;
    const payload = { testResult, file: queuedFile?.key === fileKey ? queuedFile : file };
    await outbox.enqueue({ id, kind: 'testResult', queueId: id, practiceId, label: patientName, payload });
    if (queuedFile && queuedFile.key !== fileKey) await files.remove(queuedFile.localName).catch(console.warn);
  };
}

export function useTestResultDeletion(patientId: string) {
  const cache = useCache();
  return useCallable('voidTestResult', {
    onSuccess: (_response, { testId }) =>
      cache.updateData<Page<TestResult>>({ name: 'testResults', patientId }, (page) => ({
        ...page,
        rows: page.rows.filter((row) => row.id !== testId),
      })),
  });
}
