import type { IsolatedBackend } from '../../dev/backend/startIsolatedBackend';

if (!process.env.SORREL_TEST_BACKEND) {
  throw new Error('SORREL_TEST_BACKEND is not set. Run the tests with `npm test`, which starts the emulators.');
}

export const testBackend: Omit<IsolatedBackend, 'stop'> = JSON.parse(process.env.SORREL_TEST_BACKEND);
