import './src/platform/native/polyfills';
import firebaseSettings from './firebaseSettings.json';
import { registerApp } from './registerApp';
import { createDependencies } from './src/dependencies/createDependencies';
import { createDeviceBackend } from './src/dependencies/createDeviceBackend';
import { createNativeDevice } from './src/platform/native/createNativeDevice';

const device = createNativeDevice();
const backend = createDeviceBackend(firebaseSettings, device);

registerApp(createDependencies(backend, device));
