import { systemClock } from '@sorrel/domain';
import { version } from '../../package.json';
import type { Backend } from '../api/backend';
import { createMediaStore } from '../api/createMediaStore';
import type { Device } from '../platform/Device';
import { FirestorePushGateway } from '../push/FirestorePushGateway';
import type { AppDependencies } from './AppDependencies';

export function createDependencies(backend: Backend, device: Device) {
  return {
    backend,
    device,
    mediaStore: createMediaStore(backend, device.files),
    pushGateway: new FirestorePushGateway(backend, device),
    clock: systemClock,
    appVersion: version,
  } satisfies AppDependencies;
}
