import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { PAGE_SIZE } from '../../src/hooks/usePagedQuery';
import { createDocument, firestore } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { listStoredQueryNames } from '../support/patientScreens';
import { findButton, queryButton, renderAgenda, TODAY } from '../support/schedule';
import { pickDateTime, pressButton, selectOption, selectTab } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** Creates a practice with one patient, who has an appointment with the owner today. */
async function createPaymentPractice(paymentCurrencies = ['EUR']) {
  const practice = await createSyncedPractice({ paymentCurrencies });
  const patient = await practice.createPatient();
  const appointment = await practice.createAppointment({ patientId: patient.id, start: `${TODAY}T10:00` });

  function createPayment({ time = `${TODAY}T07:00`, ...fields } = {}) {
    const paidAt = practice.toTimestamp(time);
    return createDocument('payments', {
      practiceId: practice.practiceId,
      patientId: patient.id,
      patientName: 'Lucía Fernández',
      amount: 45,
      currency: 'EUR',
      state: 'approved',
      method: 'card',
      paidAt,
      effectiveAt: paidAt,
      ...fields,
    });
  }

  return { ...practice, appointment, createPayment };
}

async function renderPayments(user) {
  const app = await renderAgenda(user);
  await selectTab('Payments');
  return app;
}

/** Returns a function that gives the bodies of the requests sent since this call. */
function recordRequestBodies() {
  const sendSpy = jest.spyOn(XMLHttpRequest.prototype, 'send');
  return () => sendSpy.mock.calls.map(([body]) => decodeURIComponent(body ?? ''));
}

afterEach(() => jest.restoreAllMocks());

test('check 11: without payments.view, the tab bar, appointment and file neither show nor request payments', async () => {
  const { createMember, createPayment, appointment } = await createPaymentPractice();
  await createPayment({ appointmentId: appointment.id });
  const listRequestBodies = recordRequestBodies();

  await renderAgenda(await createMember('assistant', { permissions: ['schedule.view', 'clinical.view'] }));
  await screen.findByRole('tab', { name: 'Patients' });
  await pressButton(/Lucía Fernández/);
  await pressButton('Open file');
  await screen.findByRole('tab', { name: 'Visits' });

  // `hidden` includes the tab bar and the appointment, which are still mounted under the file.
  expect(screen.queryAllByText(/payment|€/i, { hidden: true })).toHaveLength(0);
  expect(listRequestBodies().join()).toContain('"appointments"');
  expect(listRequestBodies().join()).not.toContain('"payments"');
});

describe('totals', () => {
  test('count only approved payments as received, and keep currencies apart', async () => {
    const { owner, createPayment } = await createPaymentPractice(['EUR', 'USD']);
    await Promise.all(
      [{ amount: 0.1 }, { amount: 0.2 }, { amount: 5, state: 'refunded' }, { amount: 7, currency: 'USD' }].map(
        createPayment,
      ),
    );

    await renderPayments(owner);

    expect(await screen.findByLabelText('Received in EUR, €0.30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Received in USD, US$7.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Approved: €0.30, 5.7%; Refunded: €5.00, 94.3%')).toBeOnTheScreen();
  });

  test('include a payment beyond the loaded page, and its change after pull to refresh', async () => {
    const { owner, createPayment } = await createPaymentPractice();
    const oldestPayment = await createPayment({ amount: 1, time: `${TODAY}T06:00` });
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => createPayment({ amount: 1 })));
    await renderPayments(owner);
    await screen.findByLabelText(`Received, €${PAGE_SIZE + 1}.00`);
    await firestore.doc(`payments/${oldestPayment.id}`).update({ state: 'refunded' });

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByLabelText(`Received, €${PAGE_SIZE}.00`)).toBeOnTheScreen();
  });

  test.each([
    ['All', 'No payments in this period'],
    ['Refunded', 'No payments with this status'],
  ])('follow an approved payment that arrives while the state filter is %s', async (stateName, emptyTitle) => {
    const { owner, createPayment } = await createPaymentPractice();
    await renderPayments(owner);
    await selectOption(stateName);
    await screen.findByText(emptyTitle);
    await screen.findByLabelText('Received, €0.00');

    await createPayment();

    expect(await screen.findByLabelText('Received, €45.00')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a state limits the rows but not the totals', async () => {
    const { owner, createPayment } = await createPaymentPractice();
    await Promise.all([createPayment(), createPayment({ amount: 70, state: 'pending' })]);
    await renderPayments(owner);

    await selectOption('Pending');

    await findButton(/€70.00, Pending/);
    expect(queryButton(/€45.00/)).toBeNull();
    expect(await screen.findByLabelText('Received, €45.00')).toBeOnTheScreen();
  });

  test('a month ends at midnight in the practice’s time zone', async () => {
    const { owner, createPayment } = await createPaymentPractice();
    await createPayment({ amount: 10, time: '2026-02-28T23:30' });
    await createPayment({ amount: 20, time: '2026-03-01T00:30' });
    await renderPayments(owner);

    await selectOption('Last month');

    await findButton(/€10.00, Approved, 28 Feb 2026/);
    expect(queryButton(/€20.00/)).toBeNull();
    expect(await screen.findByLabelText('Received, €10.00')).toBeOnTheScreen();
  });

  test('a custom period includes its last day', async () => {
    const { owner, createPayment } = await createPaymentPractice();
    await Promise.all([createPayment(), createPayment({ amount: 10, time: '2026-03-04T23:30' })]);
    await renderPayments(owner);

    await selectOption('Custom');
    await pickDateTime('To', '2026-03-04');
    await pressButton('Show payments');

    expect(await screen.findByLabelText('Received, €10.00')).toBeOnTheScreen();
  });

  test('a custom period that ends before it starts is an error', async () => {
    await renderPayments((await createSyncedPractice()).owner);

    await selectOption('Custom');
    await pickDateTime('To', '2026-02-28');

    expect(await screen.findByText('The end date can’t be before the start date.')).toBeOnTheScreen();
    expect(await findButton('Show payments')).toBeDisabled();
  });
});

test('the rows, the totals and a payment’s detail are readable offline after a restart', async () => {
  const { owner, createPayment } = await createPaymentPractice();
  await createPayment({ externalRef: 'PAY-1' });
  const app = await renderPayments(owner);
  await waitUntil(async () =>
    expect(await listStoredQueryNames(app.device, owner)).toEqual(expect.arrayContaining(['payments', 'paymentSums'])),
  );

  app.setOnline(false);
  await app.restart();
  await selectTab('Payments');

  expect(await screen.findByLabelText('Received, €45.00')).toBeOnTheScreen();
  await pressButton(/€45.00/);
  expect(await screen.findByText('PAY-1')).toBeOnTheScreen();
});

test('a method is shown by name, never as a provider’s code', async () => {
  const { owner, createPayment } = await createPaymentPractice();
  await Promise.all(['CREDIT_CARD', 'pix', 'us_bank_account'].map((method) => createPayment({ method })));

  await renderPayments(owner);

  for (const name of [/Credit card$/, /Pix$/, /Other method$/]) expect(await findButton(name)).toBeOnTheScreen();
});

test('a payment links to its appointment, which shows the payment’s state', async () => {
  const { owner, createPayment, appointment } = await createPaymentPractice();
  await createPayment({ appointmentId: appointment.id, state: 'refunded' });
  await renderPayments(owner);

  await pressButton(/€45.00/);
  await pressButton(/Open appointment/);

  expect(await findButton('Payment of €45.00, Refunded')).toBeOnTheScreen();
});

describe('an associate with payments.view', () => {
  async function renderAssociatePayments() {
    const { createMember, createPatient, createPayment, appointment } = await createPaymentPractice();
    const associate = await createMember('associate', { permissions: ['schedule.view', 'payments.view'] });
    const ownPatient = await createPatient({ firstName: 'Tom', assignedUserId: associate.id });
    await createPayment({ appointmentId: appointment.id, externalRef: 'PAY-1' });
    await createPayment({ patientId: ownPatient.id, patientName: 'Tom Fernández', amount: 70 });
    await renderPayments(associate);
  }

  test('opens their own patient’s file, which lists only that patient’s payments', async () => {
    await renderAssociatePayments();

    await pressButton(/€70.00/);
    await pressButton('Open file');

    expect(await findButton('11 Mar 2026, €70.00, Approved, Card')).toBeOnTheScreen();
    expect(queryButton(/€45.00/)).toBeNull();
  });

  test('reads the payment of a colleague’s patient without links', async () => {
    await renderAssociatePayments();

    await pressButton(/€45.00/);

    await screen.findByText('PAY-1');
    expect(queryButton(/Open/)).toBeNull();
  });
});
