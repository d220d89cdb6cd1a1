import fc from 'fast-check';
import { buildRunParameters } from '../support/buildRunParameters';
import { setLogLevel } from 'firebase/firestore';
import { createEmulatorEnvironment } from './support/createEmulatorEnvironment';
import { runSchedule } from './support/runSchedule';
import { scheduleArbitrary } from './support/scheduleArbitrary';

const RUN_PARAMETERS = buildRunParameters(2, 60);
const MIN_STEP_COUNT = 15;
/** Delays run in real time here. They only vary the interleaving: no assertion depends on one. */
const MAX_DELAY_MS = 100;

const schedules = fc
  .sample(
    scheduleArbitrary.filter((steps) => steps.length >= MIN_STEP_COUNT),
    RUN_PARAMETERS,
  )
  .map((steps) => ({ steps: steps.map((step) => ({ ...step, delayMs: Math.min(step.delayMs, MAX_DELAY_MS) })) }));

// The SDK logs each connection that a schedule cuts.
setLogLevel('silent');

// Only `Date` is fake, so that a schedule can move it past the ID token's expiry.
const TIMER_FUNCTION_NAMES = ['Timeout', 'Interval', 'Immediate'].flatMap((name) => [`set${name}`, `clear${name}`]);
jest.useFakeTimers({ advanceTimers: true, doNotFake: [...TIMER_FUNCTION_NAMES, 'nextTick', 'queueMicrotask'] });

test.each(schedules)(
  `schedule %# of seed ${RUN_PARAMETERS.seed} has no violation on the emulators`,
  async ({ steps }) => {
    expect(await runSchedule(await createEmulatorEnvironment(), steps)).toEqual([]);
  },
);
