import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  /** The base URL of the functions, such as `https://us-central1-PROJECT_ID.cloudfunctions.net`. */
  functionsUrl: string;
}

export interface Backend {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

const REQUIRED_SETTINGS = ['apiKey', 'projectId', 'functionsUrl'] as const;

export function createBackend(settings: FirebaseSettings, persistence: Persistence): Backend {
  const missingKey = REQUIRED_SETTINGS.find((key) => !settings[key]);
  if (missingKey) throw new Error(`Firebase setting "${missingKey}" is missing from firebaseSettings.json`);

  const { apiKey, projectId, functionsUrl } = settings;
  const app = initializeApp({ apiKey, projectId });
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // Eager collection drops a document when its last listener ends, so the SDK holds no record after sign-out.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
    functionsUrl,
  };
}

/** Re-enabling makes Firestore reconnect at once instead of after its own backoff of several seconds. */
export function setNetworkEnabled(backend: Backend, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(backend.firestore) : disableNetwork(backend.firestore);
}
