import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../src/hooks/usePagedQuery';
import { createDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { openSettings } from '../support/settingsScreens';
import { pressButton } from '../support/userActions';

async function openActivityLog(options) {
  const app = await openSettings(options);
  await pressButton(/^Activity log/);
  return app;
}

async function createAuditedPractice() {
  const practice = await createSyncedPractice();
  const { practiceId, owner, toTimestamp } = practice;
  const patient = await practice.createPatient();
  const createEvent = ({ time = '2026-03-02T15:30', ...fields } = {}) =>
    createDocument('auditEvents', {
      practiceId,
      actorId: owner.id,
      action: 'plan_created',
      patientId: patient.id,
      recordId: 'record',
      createdAt: toTimestamp(time),
      ...fields,
    });
  return { ...practice, createEvent };
}

test('describes a colleague’s change as it happens', async () => {
  const { owner, createMember, createAppointment } = await createSyncedPractice();
  const assistant = await createMember('assistant');
  const appointment = await createAppointment({ state: 'pending' });
  await openActivityLog({ user: owner });
  await screen.findByText('No activity yet');

  await assistant.api.confirmAppointment({ appointmentId: appointment.id });

  expect(await screen.findByText('Marco Silva confirmed an appointment for Lucía Fernández')).toBeOnTheScreen();
});

test('shows the practice’s time on the phone’s 24- or 12-hour clock', async () => {
  const { owner, createEvent } = await createAuditedPractice();
  await createEvent({ time: '2026-03-02T15:30' });
  const { device } = await openActivityLog({ user: owner });
  // The row's content remounts when the patient's name loads and the row becomes a button.
  await screen.findByRole('button', { name: '15:30' });

  device.settings.set24HourClock(false);
  device.lifecycle.setState('active');

  expect(await screen.findByText(/^3:30\spm$/i)).toBeOnTheScreen();
});

test('filters by patient', async () => {
  const { owner, createEvent, createPatient } = await createAuditedPractice();
  const otherPatient = await createPatient({ firstName: 'Tom', lastName: '$t(title) {{actor}}' });
  await Promise.all([createEvent(), createEvent({ patientId: otherPatient.id })]);
  await openActivityLog({ user: owner });
  await screen.findByText(/Lucía Fernández/);

  await pressButton(/^Filter by patient/);
  await pressButton(/^Tom/);

  expect(await screen.findByText('Irene Castro created a plan for Tom $t(title) {{actor}}')).toBeOnTheScreen();
  expect(screen.queryByText(/Lucía Fernández/)).toBeNull();
});

test('describes an event whose actor and patient no longer exist', async () => {
  const { owner, createEvent } = await createAuditedPractice();
  await createEvent({ actorId: 'former-member', patientId: 'deleted-patient' });
  await openActivityLog({ user: owner });

  expect(await screen.findByText('A colleague created a plan for a patient')).toBeOnTheScreen();
});

test('loads older events at the end of the list', async () => {
  const { owner, createEvent } = await createAuditedPractice();
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createEvent()));
  await openActivityLog({ user: owner });
  const getList = () => screen.getByLabelText('Activity log');
  await waitFor(() => expect(getList().props.data).toHaveLength(PAGE_SIZE));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(PAGE_SIZE + 1));
});
