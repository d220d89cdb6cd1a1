import { screen } from '@testing-library/react-native';
import { createDocument, readDocument } from '../support/admin';
import { createSchedulePractice, findButton, queryButton, renderAgenda, TODAY } from '../support/schedule';
import { pressButton } from '../support/userActions';

test('check 3: confirming a pending booking makes it confirmed and lowers the pending count by 1', async () => {
  const { owner, createAppointmentFor } = await createSchedulePractice();
  const booking = await createAppointmentFor('Amara Okafor', { state: 'pending' });
  await createAppointmentFor('Tom Whitaker', { state: 'pending', start: '2026-04-20T09:00' });
  await renderAgenda(owner);
  await findButton('Pending confirmation, 2');

  await pressButton('Confirm the 10:00 appointment');

  expect(await findButton(/Amara Okafor.*Confirmed/)).toBeOnTheScreen();
  expect(await findButton('Pending confirmation, 1')).toBeOnTheScreen();
  expect(await readDocument(`appointments/${booking.id}`)).toMatchObject({ state: 'confirmed' });
});

test('a booking written with no derived field appears without a refresh', async () => {
  const { owner, practiceId, createPatient, toTimestamp } = await createSchedulePractice();
  const patient = await createPatient();
  await renderAgenda(owner);
  await screen.findByText('No appointments for this day');

  await createDocument('appointments', {
    practiceId,
    patientId: patient.id,
    providerUserId: owner.id,
    start: toTimestamp(`${TODAY}T11:30`),
    durationMin: 60,
    type: 'First visit',
    state: 'pending',
    source: 'patient_booking',
  });

  expect(await findButton('Pending confirmation, 1')).toBeOnTheScreen();
  expect(await findButton('11:30, Lucía Fernández, First visit, 60 min, Pending')).toBeOnTheScreen();
});

test('confirming offline asks for a connection and is not sent after reconnecting', async () => {
  const { owner, createAppointmentFor } = await createSchedulePractice();
  const booking = await createAppointmentFor('Amara Okafor', { state: 'pending' });
  await createAppointmentFor('Tom Whitaker', { state: 'pending', start: `${TODAY}T12:00` });
  const app = await renderAgenda(owner);
  await findButton(/Amara Okafor/);

  app.setOnline(false);
  await pressButton('Confirm the 10:00 appointment');
  await screen.findByText(/This needs a connection/);
  app.setOnline(true);
  // A deferred request would have been sent before this one.
  await pressButton('Confirm the 12:00 appointment');
  await findButton(/Tom Whitaker.*Confirmed/);

  expect(await readDocument(`appointments/${booking.id}`)).toMatchObject({ state: 'pending' });
});

test('an associate sees and counts only their own appointments', async () => {
  const { createMember, createAppointmentFor } = await createSchedulePractice();
  const associate = await createMember('associate');
  await createAppointmentFor('Amara Okafor', { state: 'pending', providerUserId: associate.id });
  await createAppointmentFor('Tom Whitaker', { state: 'pending' });

  await renderAgenda(associate);

  expect(await findButton(/Amara Okafor/)).toBeOnTheScreen();
  expect(await findButton('Pending confirmation, 1')).toBeOnTheScreen();
  expect(queryButton(/Tom Whitaker/)).toBeNull();
});
