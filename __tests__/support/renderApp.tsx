import { configure, render } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { App } from '../../App';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createTestClient } from './createTestClient';

configure({ asyncUtilTimeout: 25_000 });
// The SDK logs each connection that a test cuts.
setLogLevel('silent');

let runningApp = null;

beforeEach(() => {
  // Real listeners update the tree at any time, so updates cannot be confined to `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => runningApp?.stop());

/**
 * Renders the whole app against the emulators, signed in as `user` when given.
 * `overrides` replaces dependencies such as `clock` or `pushGateway`.
 */
export async function renderApp({ user, device = createFakeDevice(), ...overrides } = {}) {
  let client;
  let view;
  let proxyMode = 'connected';

  async function startApp(userToSignIn) {
    client = await createTestClient(device, { user: userToSignIn, proxyMode });
    app.dependencies = { ...client.dependencies, ...overrides };
    app.proxy = client.proxy;
    runningApp = app;
    view = render(<App dependencies={app.dependencies} />);
  }

  const app = {
    device,

    /** Sets the proxy's mode without telling the device, as on a network that is connected but does not work. */
    setNetworkMode(mode) {
      proxyMode = mode;
      client.proxy.setMode(mode);
    },

    /** False is airplane mode: the connections are cut and the device reports it. */
    setOnline(isOnline) {
      app.setNetworkMode(isOnline ? 'connected' : 'cut');
      device.network.setOnline(isOnline);
    },

    /** Ends the app as a killed process ends: storage keeps only what was written before the call. */
    async stop() {
      runningApp = null;
      const storedEntries = [...device.storage.entries];
      client.proxy.setMode('cut');
      view?.unmount();
      await client.stop();
      device.storage.entries.clear();
      for (const [key, value] of storedEntries) device.storage.entries.set(key, value);
    },

    /** Launches the app again on the same device, stopping it first if it is running. */
    async restart() {
      await runningApp?.stop();
      await startApp();
    },
  };

  await runningApp?.stop();
  await startApp(user);
  return app;
}
