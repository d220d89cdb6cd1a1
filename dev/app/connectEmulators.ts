import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { Backend, FirebaseSettings } from '../../src/api/backend';
import { PROJECT_ID, type EmulatorPorts } from '../emulatorSettings';

/** Creates a backend with `createBackend` and points each of its services at the emulators on `host`. */
export function connectEmulators(
  host: string,
  ports: EmulatorPorts,
  createBackend: (settings: FirebaseSettings) => Backend,
): Backend {
  const backend = createBackend({
    apiKey: 'emulator',
    projectId: PROJECT_ID,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  return backend;
}
