import { screen } from '@testing-library/react-native';
import { createDocument } from '../../support/admin';
import { createVisit, NOTES_LABEL, startConsultation } from '../../support/consultations';
import { fillField, pressButton } from '../../support/userActions';
import { waitForCachedText } from './storedData';

export const NOTE_TEXT = 'Skips breakfast on weekdays';

export function createHistory(patientId, conditions) {
  return createDocument('medicalHistories', { id: patientId, patientId, sections: { conditions } });
}

/** Opens the agenda of a user with `role`, and waits until the file of today's patient has been prefetched. */
export async function renderPrefetchedAgenda(role = 'owner') {
  const visit = await createVisit(role);
  await createHistory(visit.patientId, 'Hypothyroidism');
  const app = await visit.launchApp();
  await waitForCachedText(app.device, visit.author, 'Hypothyroidism');
  return { ...visit, app, device: app.device };
}

/** Leaves the editor open on `NOTE_TEXT`, which stays in the outbox because the callables are unreachable. */
export async function writeUnsentNote(app) {
  app.proxy.setMode('cut', ['functions']);
  await startConsultation();
  await fillField(NOTES_LABEL, NOTE_TEXT);
  await screen.findByText(/Saved on this phone/);
}

export async function returnFromEditorToAgenda() {
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Appointment' });
  await pressButton('Back');
}

export async function openFile(appointmentName) {
  await pressButton(appointmentName);
  await pressButton('Open file');
  await screen.findByRole('tab', { name: 'History' });
}

export async function openUnsentItems() {
  await pressButton('Settings');
  await pressButton(/^Unsent items/);
}
