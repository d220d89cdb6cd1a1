import './src/platform/native/polyfills';
import firebaseSettings from './firebaseSettings.json';
import { registerApp } from './registerApp';
import { createDependencies } from './src/dependencies/createDependencies';
import { createDeviceBackend } from './src/dependencies/createDeviceBackend';
import { createNativeDevice } from './src/platform/native/createNativeDevice';
import { registerBackgroundHandlers } from './src/platform/native/registerBackgroundHandlers';

const device = createNativeDevice();
const backend = createDeviceBackend(firebaseSettings, device);
const dependencies = createDependencies(backend, device);

registerBackgroundHandlers(dependencies.pushGateway.runBackgroundFetch);
void dependencies.pushGateway.resumeBackgroundFetch();
registerApp(dependencies);
