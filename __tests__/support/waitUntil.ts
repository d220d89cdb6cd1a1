import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 100;

/** Repeats `assertion` until it stops throwing and returns its result. Rethrows its last error after the timeout. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
