// SKELETON
import type { PushGateway } from '../platform/PushGateway';

export function createPushGateway(_backend: unknown, _device: unknown): PushGateway {
  return { register: async () => {}, unregister: async () => {}, onOpen: () => () => {} };
}
