import { setTimeout } from 'node:timers/promises';
import type { Firestore } from 'firebase-admin/firestore';

const TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

/**
 * Waits until the triggers of all earlier writes have run. The emulator delivers events in order, so that holds once a
 * probe document written now has its derived fields.
 */
export async function waitForTriggers(firestore: Firestore): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const probe = await firestore.collection('patients').add({ practiceId: 'trigger-probe', firstName: 'Probe' });
  while (!(await probe.get()).get('nameSortKey')) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  await probe.delete();
}
