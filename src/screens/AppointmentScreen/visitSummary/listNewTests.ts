import { getCalendarDate, type Instant, type TestResult } from '@sorrel/domain';

/** Returns the non-voided `tests` that were added after `since`. A test without `createdAt` counts from `takenOn`. */
export function listNewTests(tests: TestResult[], since: Instant, timeZone: string): TestResult[] {
  const sinceDate = getCalendarDate(since, timeZone);
  return tests.filter(
    ({ voided, createdAt, takenOn }) => !voided && (createdAt === null ? takenOn >= sinceDate : createdAt > since),
  );
}
