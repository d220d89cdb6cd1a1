import { HOUR_MS } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { firestore, listDocuments, readDocument } from '../support/admin';
import { createSchedulePractice, findButton, queryButton, renderAgenda, TODAY } from '../support/schedule';
import { fillField, pickDateTime, pressButton, selectOption } from '../support/userActions';

let practice;

beforeEach(async () => {
  practice = await createSchedulePractice();
});

async function openAppointment(fields = {}, { user = practice.owner, now } = {}) {
  const { id } = await practice.createAppointmentFor('Amara Okafor', fields);
  const app = await renderAgenda(user, now);
  await pressButton(/Amara Okafor/);
  return { id, app, readAppointment: () => readDocument(`appointments/${id}`) };
}

describe('detail', () => {
  test('opens offline with the time, duration, type and source', async () => {
    await practice.createAppointmentFor('Amara Okafor', { durationMin: 45, source: 'patient_booking' });
    const app = await renderAgenda(practice.owner);
    await findButton(/Amara Okafor/);

    app.setOnline(false);
    await pressButton(/Amara Okafor/);

    expect(await screen.findByText('Wednesday 11 March, 10:00–10:45')).toBeOnTheScreen();
    expect(screen.getByText('Follow-up · 45 min')).toBeOnTheScreen();
    expect(screen.getByText('Booked by the patient')).toBeOnTheScreen();
  });

  test('cancelling requires a reason and then shows it', async () => {
    const { readAppointment } = await openAppointment();
    await pressButton('Cancel');
    await pressButton('Cancel appointment');
    await screen.findByText('Fill in this field.');

    await fillField('Reason for cancelling', ' Away <b>{{count}} ');
    await pressButton('Cancel appointment');

    expect(await screen.findByText('Away <b>{{count}}')).toBeOnTheScreen();
    expect(queryButton(/^(Confirm|Reschedule|Cancel|Start consultation)$/)).toBeNull();
    expect(await readAppointment()).toMatchObject({ state: 'cancelled', cancelReason: 'Away <b>{{count}}' });
  });

  test('a no-show can be marked once the start has passed', async () => {
    const { app, readAppointment } = await openAppointment();
    await findButton('Reschedule');
    expect(queryButton('No-show')).toBeNull();

    app.resumeAfter(2 * HOUR_MS);
    await pressButton('No-show');
    await pressButton('Mark as no-show');
    await pressButton('Back');

    expect(await findButton(/Amara Okafor.*No-show/)).toBeOnTheScreen();
    expect(await readAppointment()).toMatchObject({ state: 'no_show' });
  });

  test('a member without clinical permissions cannot start a consultation', async () => {
    await openAppointment({}, { user: await practice.createMember('assistant') });

    expect(await findButton('Open file')).toBeOnTheScreen();
    expect(queryButton('Start consultation')).toBeNull();
  });

  test("an associate is told that an owner must reassign a colleague's patient", async () => {
    const associate = await practice.createMember('associate');

    await openAppointment({ providerUserId: associate.id, assignedUserId: practice.owner.id }, { user: associate });

    expect(await screen.findByText(/An owner must reassign the file/)).toBeOnTheScreen();
    expect(queryButton(/Open file|Start consultation/)).toBeNull();
  });

  test("confirming an unassigned patient's booking gives the associate the file on the same screen", async () => {
    const associate = await practice.createMember('associate');
    await openAppointment({ providerUserId: associate.id, state: 'pending' }, { user: associate });
    await screen.findByText('This patient isn’t assigned to you');

    await pressButton('Confirm');

    expect(await findButton('Open file')).toBeOnTheScreen();
    expect(queryButton('Start consultation')).toBeOnTheScreen();
  });
});

describe('reschedule', () => {
  test('keeps the wall-clock time across a clock change', async () => {
    const { readAppointment } = await openAppointment({ start: '2027-03-26T10:00' }, { now: '2027-03-26T08:00' });

    await pressButton('Reschedule');
    await pickDateTime('Date', '2027-03-29');
    await pressButton('Save new time');

    await screen.findByText('Moved to Monday 29 March, 10:00');
    expect((await readAppointment()).start.toDate()).toEqual(new Date('2027-03-29T08:00Z'));
  });

  test("an unedited form follows a colleague's change of the time", async () => {
    const { id } = await openAppointment();
    await pressButton('Reschedule');
    await findButton('Time, 10:00');

    await firestore.doc(`appointments/${id}`).update({ start: practice.toTimestamp(`${TODAY}T12:00`) });

    expect(await findButton('Time, 12:00')).toBeOnTheScreen();
    expect(queryButton('Save new time')).toBeDisabled();
  });

  test('reports a time that a clock change skips', async () => {
    await openAppointment();

    await pressButton('Reschedule');
    await pickDateTime('Date', '2027-03-28');
    await pickDateTime('Time', '02:30');

    expect(await screen.findByText(/That time doesn’t exist on that day/)).toBeOnTheScreen();
  });

  test('marks an overlap with an event that began the day before', async () => {
    await practice.createAppointmentFor('Tom Whitaker', { start: '2026-03-10T22:00', durationMin: 660 });
    await openAppointment();
    await pressButton('Reschedule');
    await screen.findByText('10 Mar, 22:00–09:00');
    expect(screen.queryByText('Overlaps')).toBeNull();

    await pickDateTime('Time', '08:45');

    expect(await screen.findByText('Overlaps')).toBeOnTheScreen();
  });
});

describe('booking', () => {
  async function startBooking(patientFields = {}) {
    await practice.createPatient(patientFields);
    const app = await renderAgenda(practice.owner);
    await pressButton('New appointment');
    await pressButton('Patient, Select');
    await pressButton(/Lucía Fernández/);
    return app;
  }

  function listAppointments() {
    return listDocuments('appointments', { practiceId: practice.practiceId });
  }

  test("lists a confirmed appointment with the patient's own provider", async () => {
    const associate = await practice.createMember('associate');
    await startBooking({ assignedUserId: associate.id });

    await pickDateTime('Time', '16:15');
    await selectOption('First visit');
    await fillField('Duration', ' 50 min');
    await pressButton('Book appointment');

    expect(await findButton('16:15, Lucía Fernández, First visit · Priya Nair, 50 min, Confirmed')).toBeOnTheScreen();
  });

  test('books an archived patient who is found by search and restored in the form', async () => {
    await practice.createPatient({ archived: true });
    await renderAgenda(practice.owner);
    await pressButton('New appointment');
    await pressButton('Patient, Select');
    await fillField('Search patients', 'luc');
    await pressButton(/Lucía Fernández/);

    await pressButton('Restore');
    await screen.findByText('Patient restored');
    await pressButton('Book appointment');

    expect(await findButton(/^09:00, Lucía Fernández/)).toBeOnTheScreen();
  });

  test('names archiving as the cause of a refusal until the patient is restored', async () => {
    await startBooking();
    const [patient] = await listDocuments('patients', { practiceId: practice.practiceId });
    await firestore.doc(`patients/${patient.id}`).update({ archived: true });
    await pressButton('Book appointment');
    await screen.findByText('This patient is archived. Restore them to book an appointment.');

    await pressButton('Restore');

    await waitFor(() => expect(screen.queryAllByText(/archived/i)).toHaveLength(0));
  });

  test('names the limits of the duration', async () => {
    await startBooking();

    await fillField('Duration', '481');
    await pressButton('Book appointment');

    expect(await screen.findByText('Enter a duration of 5 to 480 whole minutes.')).toBeOnTheScreen();
  });

  test('asks before using a time in the past', async () => {
    await startBooking();
    await pickDateTime('Time', '07:00');
    await pressButton('Book appointment');
    await screen.findByText('This time has passed');
    expect(await listAppointments()).toEqual([]);

    await pressButton('Use this time');

    expect(await findButton(/^07:00, Lucía Fernández/)).toBeOnTheScreen();
  });

  test('an overlap keeps the form and names the conflicting time until the next edit', async () => {
    await practice.createAppointmentFor('Tom Whitaker', { start: `${TODAY}T09:30` });
    await startBooking();

    await pressButton('Book appointment');

    expect(await screen.findByText(/overlaps a confirmed appointment \(09:30–10:00\)/)).toBeOnTheScreen();
    expect(queryButton('Patient, Lucía Fernández')).toBeOnTheScreen();

    await selectOption('30 min');

    await waitFor(() => expect(screen.queryByText(/overlaps a confirmed appointment/)).not.toBeOnTheScreen());
  });

  test('a retry after a lost response books once', async () => {
    const app = await startBooking();
    app.proxy.setMode('losingResponses', ['functions']);
    await pressButton('Book appointment');
    await screen.findByText(/Sorrel can’t be reached/);

    app.setNetworkMode('connected');
    await pressButton('Book appointment');

    await screen.findByText('Booked for Wednesday 11 March, 09:00');
    expect(await listAppointments()).toHaveLength(1);
  });

  test('leaving with a chosen patient asks first', async () => {
    await startBooking();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
