import { GrpcStatus } from 'firebase-admin/firestore';
import { firestore } from '../support/admin';

/** Runs a transaction whose first attempt fails with `INVALID_ARGUMENT` and `message`. */
function runFailingTransaction(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return firestore.runTransaction(jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed'));
}

test('retries a transaction that the emulator has closed', async () => {
  await expect(runFailingTransaction('Transaction is invalid or closed.')).resolves.toBe('committed');
});

test('does not retry another invalid argument', async () => {
  await expect(runFailingTransaction('Document is too large.')).rejects.toThrow('Document is too large.');
});
