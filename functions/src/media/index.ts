import type { ServerContext } from '../core/context';

export function createMediaFunctions(_context: ServerContext) {
  return {};
}
