import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix makes the Firebase CLI and SDKs refuse to contact any hosted service. */
export const PROJECT_ID = 'demo-sorrel';
export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface BackendPorts extends EmulatorPorts {
  hub: number;
}

export function getBackendPorts({ emulators }: typeof firebaseConfig): BackendPorts {
  return {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
    hub: emulators.hub.port,
  };
}

/** The ports of `npm run dev` and `npm run emulators`. */
export const DEV_PORTS = getBackendPorts(firebaseConfig);
