import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@sorrel/domain';
import fc from 'fast-check';
import { listDocuments } from '../support/admin';
import { buildRunParameters } from '../support/buildRunParameters';
import { countOutcomes, getOutcome } from '../support/countOutcomes';
import { createTestPractice } from '../support/createTestPractice';

const START = Date.now() + DAY_MS;
const DURATION_MINUTES = 30;
const RUN_PARAMETERS = buildRunParameters(2, 20);

/** Creates a practice whose owner has one appointment for each element of `appointmentFields`. */
async function createSchedule(appointmentFields) {
  const { practiceId, owner, createPatient, createAppointment } = await createTestPractice();
  const { id: patientId } = await createPatient();
  // With `patientName` already set, the trigger has no write that contends with the requests under test.
  const commonFields = { patientId, patientName: 'Lucía Fernández', durationMin: DURATION_MINUTES };
  const appointments = await Promise.all(
    appointmentFields.map((fields) => createAppointment({ ...commonFields, ...fields })),
  );

  async function listConfirmedStarts() {
    const confirmed = await listDocuments('appointments', { practiceId, state: 'confirmed' });
    return confirmed.map(({ start }) => start.toMillis()).sort((first, second) => first - second);
  }
  return { owner, patientId, appointmentIds: appointments.map(({ id }) => id), listConfirmedStarts };
}

test('twenty concurrent confirms for one slot confirm exactly one', async () => {
  const { owner, appointmentIds, listConfirmedStarts } = await createSchedule(
    Array(20).fill({ start: START, state: 'pending' }),
  );

  const outcomes = await countOutcomes(
    appointmentIds.map((appointmentId) => owner.api.confirmAppointment({ appointmentId })),
  );

  expect(outcomes).toEqual({ success: 1, appointment_overlap: 19 });
  expect(await listConfirmedStarts()).toEqual([START]);
});

test(
  'concurrent confirm, reschedule, create and cancel leave no overlapping confirmed appointments',
  async () => {
    const starts = fc.integer({ min: 0, max: 3 }).map((stepCount) => START + stepCount * 10 * MINUTE_MS);

    const property = fc.asyncProperty(
      starts,
      starts,
      starts,
      starts,
      async (confirmStart, rescheduleStart, createStart, cancelStart) => {
        const { owner, patientId, appointmentIds, listConfirmedStarts } = await createSchedule([
          { start: confirmStart, state: 'pending' },
          { start: START + DAY_MS },
          { start: cancelStart + 20 * MINUTE_MS },
        ]);
        const booking = { patientId, providerUserId: owner.id, durationMin: DURATION_MINUTES, type: 'Online' };

        const calls = [
          owner.api.confirmAppointment({ appointmentId: appointmentIds[0] }),
          owner.api.rescheduleAppointment({ appointmentId: appointmentIds[1], start: rescheduleStart }),
          owner.api.createAppointment({ ...booking, appointmentId: randomUUID(), start: createStart }),
          owner.api.cancelAppointment({ appointmentId: appointmentIds[2], reason: 'Flu' }),
        ];

        expect(['success', 'appointment_overlap']).toEqual(
          expect.arrayContaining(await Promise.all(calls.map(getOutcome))),
        );
        const confirmedStarts = await listConfirmedStarts();
        const intervalsMs = confirmedStarts.slice(1).map((start, index) => start - confirmedStarts[index]);
        expect(intervalsMs.filter((intervalMs) => intervalMs < DURATION_MINUTES * MINUTE_MS)).toEqual([]);
      },
    );

    await fc.assert(property, { ...RUN_PARAMETERS, endOnFailure: true });
  },
  RUN_PARAMETERS.numRuns * 60_000,
);
