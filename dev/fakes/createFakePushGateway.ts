// SKELETON
import type { PushGateway } from '../../src/platform/PushGateway';

export function createFakePushGateway(): PushGateway {
  return { register: async () => {}, unregister: async () => {}, onOpen: () => () => {} };
}
