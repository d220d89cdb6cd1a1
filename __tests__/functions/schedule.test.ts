import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@sorrel/domain';
import { syncAppointmentDerivedFields } from '../../functions/src/schedule/syncAppointmentDerivedFields';
import { listDocuments, readDocument } from '../support/admin';
import { createServerContext } from '../support/createApi';
import { createTestPractice } from '../support/createTestPractice';
import { waitUntil } from '../support/waitUntil';

let practice, owner, assistant, associate, patient;
// Each test has its own future day, so that the tests can share one practice.
let start = Date.now();

beforeAll(async () => {
  practice = await createTestPractice();
  owner = practice.owner;
  [assistant, associate, patient] = await Promise.all([
    practice.createMember('assistant'),
    practice.createMember('associate'),
    practice.createPatient({ assignedUserId: owner.id }),
  ]);
});

beforeEach(() => {
  start += 3 * DAY_MS;
});

async function storeAppointment(fields = {}) {
  return (await practice.createAppointment({ patientId: patient.id, start, ...fields })).id;
}

function buildBooking(fields = {}) {
  const ids = { appointmentId: randomUUID(), patientId: patient.id, providerUserId: owner.id };
  return { ...ids, start, durationMin: 30, type: 'Follow-up', ...fields };
}

async function readAppointment(appointmentId) {
  const appointment = await readDocument(`appointments/${appointmentId}`);
  return { ...appointment, start: appointment.start.toMillis() };
}

describe('a repeated request makes one change and one audit event', () => {
  const pastStart = Date.now() - DAY_MS;
  const newStart = Date.now() + DAY_MS;

  test.each([
    ['confirmAppointment', 'pending', {}, { state: 'confirmed' }, 'appointment_confirmed'],
    [
      'cancelAppointment',
      'pending',
      { reason: ' Flu ' },
      { state: 'cancelled', cancelReason: 'Flu' },
      'appointment_cancelled',
    ],
    [
      'rescheduleAppointment',
      'pending',
      { start: newStart },
      { state: 'pending', start: newStart },
      'appointment_rescheduled',
    ],
    ['markNoShow', 'confirmed', {}, { state: 'no_show' }, 'appointment_no_show'],
  ])('%s', async (name, state, fields, expectedFields, action) => {
    const appointmentId = await storeAppointment({ state, start: pastStart });

    await assistant.api[name]({ appointmentId, ...fields });
    await assistant.api[name]({ appointmentId, ...fields });

    expect(await readAppointment(appointmentId)).toMatchObject(expectedFields);
    expect(await listDocuments('auditEvents', { recordId: appointmentId })).toMatchObject([
      { action, actorId: assistant.id },
    ]);
  });

  test('createAppointment', async () => {
    const booking = buildBooking();
    const { appointmentId, ...fields } = booking;

    await assistant.api.createAppointment(booking);
    await assistant.api.createAppointment(booking);

    const expectedFields = { ...fields, state: 'confirmed', source: 'staff', patientName: 'Lucía Fernández' };
    expect(await readAppointment(appointmentId)).toEqual({ ...expectedFields, practiceId: practice.practiceId });
    expect(await listDocuments('auditEvents', { recordId: appointmentId })).toMatchObject([
      { action: 'appointment_created' },
    ]);
  });
});

describe('state', () => {
  test.each([
    ['confirmAppointment', 'cancelled', {}],
    ['cancelAppointment', 'completed', { reason: 'Flu' }],
    ['rescheduleAppointment', 'no_show', { start: 0 }],
    ['markNoShow', 'pending', {}],
  ])('%s rejects a %s appointment', async (name, state, fields) => {
    const result = owner.api[name]({ appointmentId: await storeAppointment({ state }), ...fields });

    await expect(result).rejects.toMatchObject({ reason: 'appointment_state_invalid' });
  });

  test('markNoShow rejects an appointment that has not started', async () => {
    const result = owner.api.markNoShow({ appointmentId: await storeAppointment() });

    await expect(result).rejects.toMatchObject({ reason: 'appointment_not_started' });
  });
});

describe('overlap', () => {
  test('rejects a time that the provider has confirmed in another practice', async () => {
    await storeAppointment({ practiceId: 'another-practice' });

    await expect(owner.api.createAppointment(buildBooking())).rejects.toMatchObject({ reason: 'appointment_overlap' });
  });

  test.each([
    ['confirmAppointment', async () => ({ appointmentId: await storeAppointment({ state: 'pending' }) })],
    [
      'rescheduleAppointment',
      async () => ({ appointmentId: await storeAppointment({ start: start + DAY_MS }), start }),
    ],
    ['createAppointment', async () => buildBooking()],
  ])('%s reports the time of the conflicting appointment', async (name, createRequest) => {
    const conflict = { start: start - 30 * MINUTE_MS, end: start + 15 * MINUTE_MS };
    await storeAppointment({ start: conflict.start, durationMin: 45 });

    const result = owner.api[name](await createRequest());

    await expect(result).rejects.toMatchObject({ details: { reason: 'appointment_overlap', ...conflict } });
  });

  test('detects a 24-hour synced event that started the day before', async () => {
    await storeAppointment({ start: start - DAY_MS + MINUTE_MS, durationMin: 24 * 60, source: 'calendar_sync' });

    await expect(owner.api.createAppointment(buildBooking())).rejects.toMatchObject({ reason: 'appointment_overlap' });
  });

  test('allows back-to-back appointments', async () => {
    await storeAppointment({ start: start - 30 * MINUTE_MS });
    await storeAppointment({ start: start + 30 * MINUTE_MS });

    await expect(owner.api.createAppointment(buildBooking())).resolves.toBeNull();
  });

  test('allows moving a confirmed appointment within its own time', async () => {
    const appointmentId = await storeAppointment();

    await owner.api.rescheduleAppointment({ appointmentId, start: start + MINUTE_MS });

    expect(await readAppointment(appointmentId)).toMatchObject({ state: 'confirmed', start: start + MINUTE_MS });
  });
});

describe('createAppointment', () => {
  test('rejects a changed request that reuses an id', async () => {
    const booking = buildBooking({ appointmentId: await storeAppointment(), durationMin: 60 });

    await expect(owner.api.createAppointment(booking)).rejects.toMatchObject({ reason: 'appointment_already_exists' });
  });

  test.each([
    [
      'the id of another practice’s appointment',
      async () => ({ appointmentId: await storeAppointment({ practiceId: randomUUID() }) }),
    ],
    ['a provider who is not a member', async () => ({ providerUserId: randomUUID() })],
    ['an assistant as the provider', async () => ({ providerUserId: assistant.id })],
  ])('rejects %s', async (_, createFields) => {
    const result = owner.api.createAppointment(buildBooking(await createFields()));

    await expect(result).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test('rejects an archived patient', async () => {
    const { id: patientId } = await practice.createPatient({ archived: true });

    const result = owner.api.createAppointment(buildBooking({ patientId }));

    await expect(result).rejects.toMatchObject({ reason: 'patient_archived' });
  });

  test('accepts a repeated request after the patient is archived', async () => {
    const { id: patientId } = await practice.createPatient();
    const booking = buildBooking({ patientId });
    await owner.api.createAppointment(booking);

    await owner.api.updatePatient({ patientId, archived: true });

    await expect(owner.api.createAppointment(booking)).resolves.toBeNull();
  });

  test('rejects an associate who books their patient with a colleague', async () => {
    const { id: patientId } = await practice.createPatient({ assignedUserId: associate.id });

    await expect(associate.api.createAppointment(buildBooking({ patientId }))).rejects.toMatchObject({
      reason: 'not_allowed',
    });
  });
});

describe('patient assignment', () => {
  async function readAssignedUserId(patientId) {
    return (await readDocument(`patients/${patientId}`)).assignedUserId;
  }

  async function confirmAsAssociate(patientId) {
    const appointmentId = await storeAppointment({ patientId, providerUserId: associate.id, state: 'pending' });
    await associate.api.confirmAppointment({ appointmentId });
  }

  test('booking with an associate assigns an unassigned patient, with an audit event', async () => {
    const { id: patientId } = await practice.createPatient();

    await assistant.api.createAppointment(buildBooking({ patientId, providerUserId: associate.id }));

    expect(await readAssignedUserId(patientId)).toBe(associate.id);
    expect(await listDocuments('auditEvents', { recordId: patientId })).toMatchObject([{ action: 'patient_assigned' }]);
  });

  test('booking with an owner leaves the patient unassigned', async () => {
    const { id: patientId } = await practice.createPatient();

    await assistant.api.createAppointment(buildBooking({ patientId }));

    expect(await readAssignedUserId(patientId)).toBeUndefined();
  });

  test('confirming with an associate assigns an unassigned patient', async () => {
    const { id: patientId } = await practice.createPatient();

    await confirmAsAssociate(patientId);

    expect(await readAssignedUserId(patientId)).toBe(associate.id);
  });

  test('confirming does not reassign a colleague’s patient', async () => {
    await confirmAsAssociate(patient.id);

    expect(await readAssignedUserId(patient.id)).toBe(owner.id);
  });
});

describe('patientName', () => {
  test('is added to an appointment written by another product', async () => {
    const appointmentId = await storeAppointment();

    await waitUntil(async () => expect((await readAppointment(appointmentId)).patientName).toBe('Lucía Fernández'));
  });

  test('is not copied from another practice’s patient', async () => {
    const appointmentId = await storeAppointment({ practiceId: randomUUID() });

    await syncAppointmentDerivedFields(createServerContext(), appointmentId);

    expect(await readAppointment(appointmentId)).not.toHaveProperty('patientName');
  });
});
