import { getPatientName, parseRecord, paymentSchema, practiceSchema, type Payment } from '@sorrel/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { findPatient } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { isValidId } from '../core/isValidId';

function updatePayment(context: ServerContext, paymentId: string): Promise<Payment | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const document = await transaction.get(context.firestore.doc(`payments/${paymentId}`));
    const payment = parseRecord(paymentSchema, document);
    if (!payment || !document.createTime) return null;

    const patient = await findPatient(transaction, context, payment.patientId);
    const patientName = patient?.practiceId === payment.practiceId ? getPatientName(patient) : payment.patientName;
    const effectiveAt = payment.paidAt ?? document.createTime.toMillis();
    if (patientName !== payment.patientName || effectiveAt !== payment.effectiveAt) {
      transaction.update(document.ref, { patientName, effectiveAt: Timestamp.fromMillis(effectiveAt) });
    }
    return payment;
  });
}

async function addPracticeCurrency(context: ServerContext, { practiceId, currency }: Payment): Promise<void> {
  const reference = context.firestore.doc(`practices/${practiceId}`);
  const practice = parseRecord(practiceSchema, await reference.get());
  if (!practice || practice.paymentCurrencies.includes(currency)) return;
  await reference.update({ paymentCurrencies: FieldValue.arrayUnion(currency) });
}

/** Updates the payment's `patientName` and `effectiveAt`, and its practice's `paymentCurrencies`. */
export async function syncPaymentDerivedFields(context: ServerContext, paymentId: string): Promise<void> {
  const payment = await updatePayment(context, paymentId);
  if (payment && isValidId(payment.practiceId)) await addPracticeCurrency(context, payment);
}
