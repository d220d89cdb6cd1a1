import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createDocument } from '../support/admin';
import { createMeasuredPatient, NOW } from '../support/measurements';
import { listStoredQueryNames } from '../support/patientScreens';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const APPOINTMENT_CARD_NAME = /10:00, Lucía Fernández/;

async function createFollowUp(appointmentFields = {}) {
  const fixture = await createMeasuredPatient([
    { takenAt: '2025-08-03T10:15', weightKg: 79.1, heightCm: 165, waistCm: 94 },
    { takenAt: '2025-11-17T10:15', weightKg: 72.4 },
  ]);
  const { patientId, owner, toTimestamp, createAppointment } = fixture;
  const createRecord = (collectionPath, fields) => createDocument(collectionPath, { patientId, ...fields });
  const createConsultation = (time, assessment) =>
    createRecord('consultations', { authorId: owner.id, state: 'signed', signedAt: toTimestamp(time), assessment });
  const sections = { allergies: 'Peanuts', conditions: 'Hypothyroidism', medications: 'Levothyroxine' };

  await Promise.all([
    createAppointment({ patientId, start: '2025-12-15T10:00', ...appointmentFields }),
    createRecord('medicalHistories', { id: patientId, sections }),
    createConsultation('2025-08-03T11:00', 'Irregular meals.'),
    createConsultation('2025-11-17T11:00', 'Eats breakfast daily.'),
    createRecord('plans', { title: 'Mediterranean', goals: 'Reach 70 kg.', startDate: '2025-11-17', state: 'active' }),
    createRecord('plans', { title: 'Regular meals', goals: 'No soda.', startDate: '2025-08-03', state: 'archived' }),
    createRecord('tests', { name: 'Lipid panel', takenOn: '2025-12-01', values: { LDL: 130 } }),
    createRecord('tests', { name: 'Iron', takenOn: '2025-10-01', createdAt: toTimestamp('2025-12-02T10:00') }),
    createRecord('tests', { name: 'Thyroid', takenOn: '2025-08-01' }),
    createRecord('tests', { name: 'Duplicate', takenOn: '2025-12-01', voided: true }),
    createRecord('formResponses', { formTitle: 'Intake', submittedAt: toTimestamp('2025-08-01T10:00') }),
    createRecord('formResponses', {
      formTitle: 'Food diary',
      answers: { Breakfast: 'Oats' },
      submittedAt: toTimestamp('2025-12-10T10:00'),
    }),
  ]);
  return fixture;
}

async function openAppointment(user) {
  const app = await renderApp({ user, clock: createFakeClock(NOW) });
  await pressButton(APPOINTMENT_CARD_NAME);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('shows the whole summary 1 tap from the agenda', async () => {
  const { owner } = await createFollowUp();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await openAppointment(owner);

  for (const text of [
    'Allergies: Peanuts',
    'Hypothyroidism',
    'Levothyroxine',
    'Eats breakfast daily.',
    'Reach 70 kg.',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  expect(screen.getByText('Levothyroxine').props.numberOfLines).toBeUndefined();
  expect(await screen.findByLabelText('Weight, 72.4 kg, −6.7 kg')).toBeVisible();
  expect(screen.getByLabelText('BMI, 26.6, −2.5')).toBeVisible();
  expect(screen.getByLabelText('Waist, 94 cm, 3 Aug')).toBeVisible();
  expect(await screen.findByText(/from 3 Aug to 17 Nov\. If unintended, this meets the GLIM/)).toBeVisible();
  expect(screen.queryByText(/Irregular meals|No soda/)).not.toBeOnTheScreen();
  expect(pressSpy).toHaveBeenCalledTimes(1);
});

test('lists only the tests and forms that arrived after the last consultation', async () => {
  await openAppointment((await createFollowUp()).owner);

  expect(await screen.findByText('New test: Lipid panel')).toBeVisible();
  expect(await screen.findByText('New form: Food diary')).toBeVisible();
  expect(screen.getByText('New test: Iron')).toBeVisible();
  expect(screen.queryByText(/Thyroid|Duplicate|Intake/)).not.toBeOnTheScreen();
});

test.each([
  ['New test: Lipid panel', 'LDL'],
  ['New form: Food diary', 'Oats'],
])('opens "%s" without a connection', async (rowName, expectedText) => {
  const app = await openAppointment((await createFollowUp()).owner);
  await screen.findByText(rowName);
  app.setOnline(false);

  await pressButton(rowName);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('shows the short form for a first visit', async () => {
  const { owner, patientId, createAppointment } = await createMeasuredPatient();
  await createAppointment({ patientId, start: '2025-12-15T10:00' });

  await openAppointment(owner);

  expect(await screen.findByRole('heading', { name: 'First visit' })).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Measure weight and height' })).toBeVisible();
  expect(screen.queryByText(/Last consultation|Not recorded/)).not.toBeOnTheScreen();
});

test('shows an assistant no summary', async () => {
  const { createMember } = await createFollowUp();

  await openAppointment(await createMember('assistant'));

  await screen.findByText(/40 years/);
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  expect(screen.queryByText(/Before the visit|Allergies/i)).not.toBeOnTheScreen();
});

test('shows an associate no summary for a patient who is out of scope', async () => {
  const { patientId, createMember, createAppointment } = await createFollowUp();
  const associate = await createMember('associate');
  await createAppointment({ patientId, start: '2025-12-15T10:00', providerUserId: associate.id });

  await openAppointment(associate);

  await screen.findByText(/reassign/);
  expect(screen.queryByText(/Before the visit|Allergies/i)).not.toBeOnTheScreen();
});

test('offline, reports an uncached part as not saved and never as empty', async () => {
  const { owner } = await createFollowUp({ start: '2025-12-19T10:00', state: 'pending' });
  const app = await renderApp({ user: owner, clock: createFakeClock(NOW) });
  await pressButton(/Pending confirmation/);
  await screen.findByRole('button', { name: APPOINTMENT_CARD_NAME });
  app.setOnline(false);

  await pressButton(APPOINTMENT_CARD_NAME);

  for (const part of [
    'Measurements',
    'Last consultation · Tests · Forms',
    'Conditions and medications',
    'Active plan',
  ]) {
    expect(await screen.findByLabelText(`${part}, Not saved on this phone`)).toBeVisible();
  }
  expect(screen.queryByText(/First visit|Not recorded|No measurements|No allergies/)).not.toBeOnTheScreen();
});

test('shows the summary of a patient of today after an offline restart, without opening it before', async () => {
  const { owner, patientId } = await createFollowUp();
  const app = await renderApp({ user: owner, clock: createFakeClock(NOW) });
  const expectedNames = [
    'patient',
    'history',
    'recentMeasurements',
    'measurementSeries',
    'signedConsultations',
    'plans',
    'testResults',
    'formResponses',
  ];
  await waitFor(async () =>
    expect(await listStoredQueryNames(app.device, owner, patientId)).toEqual(expect.arrayContaining(expectedNames)),
  );
  app.setOnline(false);
  await app.restart();

  await pressButton(APPOINTMENT_CARD_NAME);

  for (const text of ['Hypothyroidism', '72.4 kg', /GLIM/, 'New test: Iron', 'New form: Food diary', 'Reach 70 kg.']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});
