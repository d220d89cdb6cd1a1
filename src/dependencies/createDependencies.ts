import { systemClock } from '@sorrel/domain';
import { version } from '../../package.json';
import type { Backend } from '../api/backend';
import { createMediaStore } from '../api/createMediaStore';
import { createPushGateway } from '../api/createPushGateway';
import type { Device } from '../platform/Device';
import type { AppDependencies } from './AppDependencies';

export function createDependencies(backend: Backend, device: Device): AppDependencies {
  return {
    backend,
    device,
    mediaStore: createMediaStore(backend, device.files),
    pushGateway: createPushGateway(backend, device),
    clock: systemClock,
    appVersion: version,
  };
}
