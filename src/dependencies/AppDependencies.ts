import type { Clock } from '@sorrel/domain';
import type { Backend } from '../api/backend';
import type { Device } from '../platform/Device';
import type { MediaStore } from '../platform/MediaStore';
import type { PushGateway } from '../platform/PushGateway';

/** Everything that an entry point passes to `App`. */
export interface AppDependencies {
  backend: Backend;
  device: Device;
  mediaStore: MediaStore;
  pushGateway: PushGateway;
  clock: Clock;
  appVersion: string;
}
