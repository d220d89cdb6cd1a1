import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, whose `TZ` has no effect on `Date`.
const nodeEnvironment = runInThisContext('process.env');
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setSystemTimeZone(initialTimeZone));

/** Sets the time zone of the process, which stands for the phone's, until the end of the test. */
export function setSystemTimeZone(timeZone) {
  nodeEnvironment.TZ = timeZone;
}
