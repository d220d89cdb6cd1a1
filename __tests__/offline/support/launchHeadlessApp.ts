import { onlineManager } from '@tanstack/react-query';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createFakePushGateway } from '../../../dev/fakes/createFakePushGateway';
import { signInWithPassword } from '../../../src/api/signIn';
import { SessionController } from '../../../src/auth/SessionController';
import { DEVICE_PREFIX } from '../../../src/constants/storageNames';
import { EncryptedStorage } from '../../../src/offline/EncryptedStorage';

const DISK_LATENCY_MS = 1;

/** Delays the `methodNames` of `target`. A call that is pending when `killSignal` aborts never runs or settles. */
function addDiskLatency(target, methodNames, killSignal) {
  const methods = methodNames.map((name) => [
    name,
    (...parameters) =>
      new Promise((resolve) => {
        setTimeout(() => killSignal.aborted || resolve(target[name](...parameters)), DISK_LATENCY_MS);
      }),
  ]);
  return { ...target, ...Object.fromEntries(methods) };
}

/** Runs the real `SessionController`, with everything that it opens, on a fake device and without screens. */
export async function launchHeadlessApp(environment, onStateChange = () => {}) {
  const device = createFakeDevice();
  let killProcess;

  const app = {
    device,
    /** The errors that would have shown the recovery screen. */
    errors: [],

    getState: () => app.controller.state.get(),

    async launch() {
      const kill = new AbortController();
      const processDevice = {
        ...device,
        storage: addDiskLatency(device.storage, ['getItem', 'getAllKeys', 'setItem', 'removeItem'], kill.signal),
        files: addDiskLatency(device.files, ['readBase64', 'remove', 'removeDirectory'], kill.signal),
      };
      const client = await environment.createClient(processDevice);
      app.dependencies = { ...client.dependencies, pushGateway: createFakePushGateway(device, '') };
      app.controller = new SessionController(app.dependencies, new EncryptedStorage(processDevice, DEVICE_PREFIX));
      const unsubscribe = app.controller.state.subscribe(onStateChange);
      const stopController = app.controller.start((error) => app.errors.push(error));
      killProcess = () => {
        kill.abort();
        unsubscribe();
        stopController();
        return client.stop();
      };
    },

    kill: () => killProcess(),

    async restart() {
      await app.kill();
      await app.launch();
    },

    /** `mode` is a mode of the environment, or `airplane`: cut, and reported as offline. */
    setNetworkMode(mode, stallMs?) {
      environment.setNetworkMode(mode === 'airplane' ? 'cut' : mode, stallMs);
      onlineManager.setOnline(mode !== 'airplane');
    },

    /** Resolves with the first state that is not `loading`. */
    async waitForLoadedState() {
      await environment.waitUntil(() => app.getState().status !== 'loading');
      return app.getState();
    },

    /** Restores the network and the account of `user`, then signs in. */
    async signIn(user) {
      app.setNetworkMode('connected');
      await environment.setUserDisabled(user, false);
      // Behind a stalled launch request the call times out, and Auth completes it afterwards.
      signInWithPassword(app.dependencies.backend, user.email, user.password).catch(() => {});
      await environment.waitUntil(() => app.getState().status === 'signedIn');
      return app.getState().session;
    },
  };

  onlineManager.setOnline(true);
  await app.launch();
  return app;
}
