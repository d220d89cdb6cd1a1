import './completeWebRenderer';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../registerApp';
import { createBackend } from '../../src/api/backend';
import { DEVICE_PREFIX, DEVICE_STORAGE_NAMES } from '../../src/constants/storageNames';
import { createDependencies } from '../../src/dependencies/createDependencies';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { connectEmulators } from '../app/connectEmulators';
import { DEV_PORTS, LOOPBACK_HOST } from '../emulatorSettings';
import { TEST_LOGINS } from '../seed/testLogins';
import { applyFontScale } from './applyFontScale';
import { createPreviewDevice } from './createPreviewDevice';

/** Optional URL parameters: `login` (a role), `appearance`, `fontScale` and `ports` (JSON, for another backend). */
async function startPreview() {
  const parameters = new URLSearchParams(window.location.search);
  const ports = JSON.parse(parameters.get('ports') ?? 'null') ?? DEV_PORTS;
  applyFontScale(Number(parameters.get('fontScale') ?? 1));
  const device = createPreviewDevice();
  const backend = connectEmulators(LOOPBACK_HOST, ports, (settings) =>
    createBackend(settings, browserLocalPersistence),
  );

  const appearance = parameters.get('appearance');
  if (appearance)
    await new EncryptedStorage(device, DEVICE_PREFIX).write(DEVICE_STORAGE_NAMES.preferences, { appearance });
  const login = TEST_LOGINS.find(({ role }) => role === parameters.get('login'));
  if (login) await signInWithEmailAndPassword(backend.auth, login.email, login.password);

  // Gives the browser console and the screenshot tours the controls of the fakes.
  Object.assign(window, { fakeDevice: device });
  registerApp(createDependencies(backend, device));
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}

void startPreview();
