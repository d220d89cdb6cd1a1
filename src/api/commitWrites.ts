import { runTransaction, type Transaction } from 'firebase/firestore';
import { refreshToken } from './account';
import type { Backend } from './backend';
import { runRequest } from './runRequest';

/**
 * Commits writes to the user's own documents in one request. A single-attempt transaction is used because it fails
 * without a connection, whereas `setDoc` queues inside the SDK and commits after the caller has reported a failure.
 */
export async function commitWrites(backend: Backend, addWrites: (transaction: Transaction) => void): Promise<void> {
  await refreshToken(backend);
  await runRequest(() =>
    runTransaction(backend.firestore, async (transaction) => addWrites(transaction), { maxAttempts: 1 }),
  );
}
