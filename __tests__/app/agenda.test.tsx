import { HOUR_MS } from '@sorrel/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { PAGE_SIZE } from '../../src/hooks/usePagedQuery';
import { firestore } from '../support/admin';
import { createSchedulePractice, findButton, queryButton, renderAgenda, TODAY } from '../support/schedule';
import { setSystemTimeZone } from '../support/setSystemTimeZone';
import { pressButton, selectOption, selectTab } from '../support/userActions';

let practice;

beforeEach(async () => {
  practice = await createSchedulePractice();
});

function listCardLabels() {
  return screen.queryAllByLabelText(/^\d\d:\d\d, /).map((card) => card.props.accessibilityLabel);
}

/** Waits until the cards, in order, contain exactly `expectedTexts`. */
function expectCards(...expectedTexts) {
  return waitFor(() => expect(listCardLabels()).toEqual(expectedTexts.map((text) => expect.stringContaining(text))));
}

describe('dates', () => {
  test('the week runs from Monday to Sunday', async () => {
    await practice.createAppointmentFor('Amara Okafor', { start: '2026-12-28T09:00' });
    await practice.createAppointmentFor('Tom Whitaker', { start: '2027-01-03T23:30' });
    await practice.createAppointmentFor('Wei Zhang', { start: '2027-01-04T00:00' });
    await renderAgenda(practice.owner, '2027-01-03T08:00');

    await selectOption('Week');
    await expectCards('Amara Okafor', 'Tom Whitaker');

    await pressButton('Next week');
    await expectCards('Wei Zhang');
  });

  test("an appointment is listed on its date and time in the practice's time zone", async () => {
    setSystemTimeZone('America/Chicago');
    await practice.createAppointmentFor('Amara Okafor', { start: Date.parse('2027-02-01T23:30Z') });
    await renderAgenda(practice.owner, '2027-02-01T12:00');
    await screen.findByText('No appointments for this day');

    await pressButton('Tuesday 2 February, 1 appointment');

    await expectCards('00:30, Amara Okafor');
  });

  test('the month picker opens a date, and Today returns from it', async () => {
    await practice.createAppointmentFor('Amara Okafor');
    await practice.createAppointmentFor('Tom Whitaker', { start: '2026-04-30T09:00' });
    await renderAgenda(practice.owner);

    await pressButton('March 2026, Choose a date');
    await pressButton('Next month');
    await pressButton('Thursday 30 April');
    await expectCards('Tom Whitaker');
    expect(queryButton('Sunday 3 May, no appointments')).toBeOnTheScreen();

    await pressButton('Back to today');
    await expectCards('Amara Okafor');
  });

  test('at midnight the agenda advances, and the pending count drops the previous day', async () => {
    await practice.createAppointmentFor('Amara Okafor', { state: 'pending' });
    await practice.createAppointmentFor('Tom Whitaker', { state: 'pending', start: '2026-03-12T09:00' });
    const app = await renderAgenda(practice.owner, `${TODAY}T23:30`);
    await findButton('Pending confirmation, 2');

    app.resumeAfter(HOUR_MS);

    await expectCards('Tom Whitaker');
    expect(queryButton('Pending confirmation, 1')).toBeOnTheScreen();
  });

  test('a week that begins tomorrow is readable offline', async () => {
    await practice.createAppointmentFor('Tom Whitaker', { start: '2026-03-16T09:00' });
    const app = await renderAgenda(practice.owner, '2026-03-15T23:30');
    await screen.findByText('No appointments for this day');
    // Listeners share one ordered stream, so this row arrives after the next week's.
    await practice.createAppointmentFor('Amara Okafor', { start: '2026-03-15T10:00' });
    await expectCards('Amara Okafor');

    app.setOnline(false);
    app.resumeAfter(HOUR_MS);

    await expectCards('Tom Whitaker');
  });
});

describe('filters', () => {
  /** Includes the rows that the virtualized list has not rendered. */
  function listPendingRows() {
    return screen.UNSAFE_getByType(FlatList).props.data.filter(({ state }) => state === 'pending');
  }

  test('the pending filter lists every pending appointment from the start of today', async () => {
    await practice.createAppointmentFor('Wei Zhang', { state: 'pending', start: '2026-03-10T23:30' });
    await practice.createAppointmentFor('Amara Okafor', { state: 'pending', start: `${TODAY}T00:00` });
    await practice.createAppointmentFor('Marta Puig', { state: 'confirmed' });
    await practice.createAppointmentFor('Tom Whitaker', { state: 'pending', start: '2026-06-01T09:00' });
    await renderAgenda(practice.owner);

    await pressButton('Pending confirmation, 2');

    await expectCards('Amara Okafor', 'Tom Whitaker');
  });

  test('pending appointments beyond the first page are counted, and listed on scrolling', async () => {
    const { id, ...booking } = await practice.createAppointmentFor('Amara Okafor', { state: 'pending' });
    const laterBooking = { ...booking, start: practice.toTimestamp('2026-06-01T09:00') };
    const batch = firestore.batch();
    for (let index = 0; index <= PAGE_SIZE; index++)
      batch.set(firestore.doc(`appointments/${id}-${index}`), laterBooking);
    await batch.commit();
    await renderAgenda(practice.owner);
    await findButton(`Pending confirmation, ${PAGE_SIZE + 2}`);
    await pressButton('Confirm the 10:00 appointment');
    await pressButton(`Pending confirmation, ${PAGE_SIZE + 1}`);
    await waitFor(() => expect(listPendingRows()).toHaveLength(PAGE_SIZE));

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    await waitFor(() => expect(listPendingRows()).toHaveLength(PAGE_SIZE + 1));
  });

  test("the provider filter lists one provider's appointments", async () => {
    const associate = await practice.createMember('associate');
    await practice.createAppointmentFor('Amara Okafor');
    await practice.createAppointmentFor('Tom Whitaker', { providerUserId: associate.id });
    await renderAgenda(practice.owner);

    await selectOption(associate.displayName);

    await expectCards('Tom Whitaker');
  });
});

describe('cards', () => {
  test('a malformed appointment is skipped and the others are listed', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    await practice.createAppointmentFor('Amara Okafor', { durationMin: 'long', state: 'tentative' });
    await practice.createAppointmentFor('Tom Whitaker');

    const app = await renderAgenda(practice.owner);

    await expectCards('Tom Whitaker');
    await app.stop();
    warnSpy.mockRestore();
  });

  test('the badge changes when the callable answers, with no listener update', async () => {
    await practice.createAppointmentFor('Amara Okafor', { state: 'pending' });
    const app = await renderAgenda(practice.owner);
    await expectCards('Pending');

    app.proxy.setMode('stalled', ['firestore']);
    await pressButton('Confirm the 10:00 appointment');

    await expectCards('Confirmed');
  });

  test('a refused confirmation names the conflicting time', async () => {
    await practice.createAppointmentFor('Tom Whitaker', { start: `${TODAY}T09:30`, durationMin: 45 });
    await practice.createAppointmentFor('Amara Okafor', { state: 'pending' });
    await renderAgenda(practice.owner);

    await pressButton('Confirm the 10:00 appointment');

    expect(await screen.findByText(/overlaps a confirmed appointment \(09:30–10:15\)/)).toBeOnTheScreen();
  });

  test('a changed appointment renders no other card', async () => {
    const changed = await practice.createAppointmentFor('Amara Okafor');
    await practice.createAppointmentFor('Tom Whitaker', { start: `${TODAY}T12:00` });
    await practice.createMember('associate');
    await renderAgenda(practice.owner);
    await screen.findByText('Everyone');
    const propsBeforeChange = (await screen.findByText('Tom Whitaker')).props;

    await firestore.doc(`appointments/${changed.id}`).update({ state: 'completed' });
    await expectCards('Completed', 'Confirmed');

    expect(screen.getByText('Tom Whitaker').props).toBe(propsBeforeChange);
  });

  test('a member without schedule.edit is offered no change', async () => {
    await practice.createAppointmentFor('Amara Okafor', { state: 'pending' });
    await renderAgenda(await practice.createMember('assistant', { permissions: ['schedule.view'] }));
    await expectCards('Amara Okafor');
    expect(queryButton(/^(Confirm|New appointment)/)).toBeNull();

    await pressButton(/Amara Okafor/);
    await findButton('Open file');

    expect(queryButton(/^(Confirm|Reschedule|Cancel)/)).toBeNull();
  });
});

test("a patient's visits list the coming ones from the soonest, then the past ones from the latest", async () => {
  const { patientId } = await practice.createAppointmentFor('Amara Okafor');
  for (const start of ['2026-01-05T09:00', '2026-02-02T09:00', '2026-04-06T09:00']) {
    await practice.createAppointment({ patientId, start });
  }
  await renderAgenda(practice.owner);
  await pressButton(/Amara Okafor/);
  await pressButton('Open file');

  await selectTab('Visits');

  await expectCards('11 Mar', '6 Apr', '2 Feb', '5 Jan');
  expect(screen.getByText(/Next visit today 10:00/)).toBeOnTheScreen();
});
