import { toInstant } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createSyncedPractice } from './createSyncedPractice';
import { renderApp } from './renderApp';

/** A Wednesday. It is in the past, so that the server's clock also treats its appointments as started. */
export const TODAY = '2026-03-11';

/** Renders the app with its clock at `now`, which is `YYYY-MM-DDTHH:mm` in the test practice's time zone. */
export async function renderAgenda(user, now = `${TODAY}T08:00`) {
  const clock = createFakeClock(toInstant(...now.split('T'), 'Europe/Madrid'));
  const app = await renderApp({ user, clock });

  function resumeAfter(durationMs) {
    clock.advanceBy(durationMs);
    app.device.lifecycle.setState('active');
  }

  return Object.assign(app, { resumeAfter });
}

/** Adds `createAppointmentFor`, which also creates a patient named `patientName`. */
export async function createSchedulePractice() {
  const practice = await createSyncedPractice();

  async function createAppointmentFor(patientName, { assignedUserId = null, ...fields } = {}) {
    const [firstName, lastName] = patientName.split(' ');
    const patient = await practice.createPatient({ firstName, lastName, assignedUserId });
    return practice.createAppointment({ patientId: patient.id, start: `${TODAY}T10:00`, ...fields });
  }

  return { ...practice, createAppointmentFor };
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}
