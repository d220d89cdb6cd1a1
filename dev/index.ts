import '../src/platform/native/polyfills';
import { NativeModules } from 'react-native';
import { registerApp } from '../registerApp';
import { createDependencies } from '../src/dependencies/createDependencies';
import { createDeviceBackend } from '../src/dependencies/createDeviceBackend';
import { createNativeDevice } from '../src/platform/native/createNativeDevice';
import { registerBackgroundHandlers } from '../src/platform/native/registerBackgroundHandlers';
import { connectEmulators } from './app/connectEmulators';
import { DEV_PORTS } from './emulatorSettings';

// The emulators run on the computer that serves this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

const device = createNativeDevice();
const backend = connectEmulators(metroHost, DEV_PORTS, (settings) => createDeviceBackend(settings, device));
const dependencies = createDependencies(backend, device);

registerBackgroundHandlers(dependencies.pushGateway.runBackgroundFetch);
void dependencies.pushGateway.resumeBackgroundFetch();
registerApp(dependencies);
