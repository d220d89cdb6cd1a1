import fc from 'fast-check';
import { buildRunParameters } from '../support/buildRunParameters';
import { createSimulatedEnvironment } from './support/createSimulatedEnvironment';
import { runSchedule } from './support/runSchedule';
import { scheduleArbitrary } from './support/scheduleArbitrary';

const RUN_PARAMETERS = buildRunParameters(1_100, 30_000);
const TIMEOUT_PER_SCHEDULE_MS = 250;

jest.useFakeTimers();

test(
  'no accepted input is lost, duplicated, reordered or sent as another user',
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
      jest.clearAllTimers();

      expect(await runSchedule(createSimulatedEnvironment(), steps)).toEqual([]);
    });

    await fc.assert(property, { ...RUN_PARAMETERS, includeErrorInReport: true });
  },
  RUN_PARAMETERS.numRuns * TIMEOUT_PER_SCHEDULE_MS,
);
