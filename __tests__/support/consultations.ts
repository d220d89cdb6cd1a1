import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createSyncedPractice } from './createSyncedPractice';
import { createDraftFixture } from './drafts';
import { renderApp } from './renderApp';
import { findField, pressButton, selectTab } from './userActions';
import { waitUntil } from './waitUntil';

export const NOTES_LABEL = 'Subjective notes';
export const APPOINTMENT_NAME = /10:00, Lucía Fernández/;

/** Creates a confirmed appointment that is on the agenda when `launchApp` opens it. Its provider has `role`. */
export async function createVisit(role = 'owner') {
  const practice = await createSyncedPractice();
  const author = role === 'owner' ? practice.owner : await practice.createMember(role);
  const { id: patientId } = await practice.createPatient({ assignedUserId: author.id });
  const appointment = await practice.createAppointment({
    patientId,
    providerUserId: author.id,
    start: '2025-12-15T10:00',
  });
  const draft = createDraftFixture(author, patientId, appointment.id);

  return {
    ...practice,
    ...draft,
    author,
    patientId,
    appointmentId: appointment.id,
    launchApp: (user = author) => renderApp({ user, clock: createFakeClock(appointment.start.toMillis()) }),
    expectStored: (fields) => waitUntil(async () => expect(await draft.readConsultation()).toMatchObject(fields)),
  };
}

export async function startConsultation() {
  await pressButton(APPOINTMENT_NAME);
  await pressButton('Start consultation');
  await findField(NOTES_LABEL);
}

export async function openNewConsultation() {
  const visit = await createVisit();
  const app = await visit.launchApp();
  await startConsultation();
  return { ...visit, app, device: app.device };
}

export async function startRecording(device, durationSeconds) {
  await pressButton('Record');
  await pressButton('Start recording');
  await screen.findByText('Recording');
  device.recorder.advanceBy(durationSeconds);
}

export async function signOff() {
  await pressButton('Sign off');
  await pressButton('Sign off and lock');
}

export async function selectMenuOption(name) {
  await pressButton('More options');
  await screen.findByRole('button', { name: 'Discard draft' });
  await pressButton(name);
}

export function expectFieldValue(label, expectedValue) {
  return waitUntil(async () => expect((await findField(label)).props.value).toEqual(expectedValue));
}

export async function openConsultationsSegment() {
  await pressButton(APPOINTMENT_NAME);
  await pressButton('Open file');
  await selectTab('Consultations');
}

export async function openSignedConsultation(reason) {
  await openConsultationsSegment();
  await pressButton(new RegExp(`^${reason}, Signed`));
}
