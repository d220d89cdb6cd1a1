import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { connectEmulators } from '../../dev/app/connectEmulators';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { createDependencies } from '../../src/dependencies/createDependencies';
import { createDeviceBackend } from '../../src/dependencies/createDeviceBackend';
import { startNetworkProxy } from './startNetworkProxy';
import { testBackend } from './testBackend';

// On the Firestore emulator, a listener can miss a write that commits while the listener is being added or during
// another test's commit. The first failure is printed, so a test that often needs its retry is visible.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

/**
 * Returns the app's real dependencies on `device`, connected to the emulators through a proxy and signed in as `user`
 * when given. Only one client can exist at a time: call `stop` before creating another.
 */
export async function createTestClient(device, { user, proxyMode = 'connected' } = {}) {
  const proxy = await startNetworkProxy(testBackend.ports);
  proxy.setMode(proxyMode);
  const backend = connectEmulators(LOOPBACK_HOST, proxy.ports, (settings) => createDeviceBackend(settings, device));
  if (user) await signInWithEmailAndPassword(backend.auth, user.email, user.password);

  return {
    dependencies: createDependencies(backend, device),
    proxy,
    async stop() {
      await proxy.stop();
      try {
        await terminate(backend.firestore);
      } finally {
        await deleteApp(backend.app);
      }
    },
  };
}
