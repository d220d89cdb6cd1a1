import { Timestamp } from 'firebase-admin/firestore';
import { syncPaymentDerivedFields } from '../../functions/src/payments/syncPaymentDerivedFields';
import { firestore, readDocument } from '../support/admin';
import { createServerContext } from '../support/createApi';
import { createTestPractice } from '../support/createTestPractice';
import { waitUntil } from '../support/waitUntil';

let practiceId, createPatient, patient;

beforeAll(async () => {
  ({ practiceId, createPatient } = await createTestPractice());
  patient = await createPatient();
});

/** Writes a payment, derives its fields and returns its snapshot. */
async function createSyncedPayment(fields = {}) {
  const payment = { practiceId, patientId: patient.id, amount: 45, currency: 'EUR', state: 'pending', ...fields };
  const reference = await firestore.collection('payments').add(payment);
  await syncPaymentDerivedFields(createServerContext(), reference.id);
  return reference.get();
}

test("copies the patient's name to a payment", async () => {
  expect((await createSyncedPayment()).get('patientName')).toBe('Lucía Fernández');
});

test("does not copy the name of another practice's patient", async () => {
  const { id } = await createPatient({ practiceId: 'another-practice' });

  expect((await createSyncedPayment({ patientId: id })).get('patientName')).toBe('');
});

test.each(['patientId', 'practiceId'])('derives effectiveAt when %s is not a valid document id', async (fieldName) => {
  const payment = await createSyncedPayment({ [fieldName]: 'a/b' });

  expect(payment.get('effectiveAt')).toBeInstanceOf(Timestamp);
});

test('dates an unpaid payment by its creation time', async () => {
  const payment = await createSyncedPayment();

  expect(payment.get('effectiveAt').toMillis()).toBe(payment.createTime.toMillis());
});

test('moves effectiveAt to paidAt when the payment is approved', async () => {
  const { ref } = await createSyncedPayment();
  const paidAt = Timestamp.fromMillis(Date.parse('2027-03-01T10:00Z'));

  await ref.update({ state: 'approved', paidAt });

  await waitUntil(async () => expect((await readDocument(ref.path)).effectiveAt).toEqual(paidAt));
});

test('lists each payment currency once on the practice', async () => {
  for (const currency of ['EUR', 'USD', 'USD']) await createSyncedPayment({ currency });

  expect((await readDocument(`practices/${practiceId}`)).paymentCurrencies).toEqual(['EUR', 'USD']);
});
