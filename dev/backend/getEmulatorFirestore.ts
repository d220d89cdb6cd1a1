import type { App } from 'firebase-admin/app';
import { getFirestore, GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * A read fails with this message after the emulator has aborted its transaction on contention. The SDK retries the
 * transaction only for production's wording, "transaction has expired".
 */
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

function throwTransactionError(error: Error): never {
  throw error.message.includes(CLOSED_TRANSACTION_MESSAGE) ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** Returns the Firestore client of `app`, with contended transactions retried on the emulator as in production. */
export function getEmulatorFirestore(app: App, databaseId = '(default)'): Firestore {
  const firestore = getFirestore(app, databaseId);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction((transaction) => updateFunction(transaction).catch(throwTransactionError), options);
  return firestore;
}
