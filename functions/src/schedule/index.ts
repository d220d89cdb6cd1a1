import type { ServerContext } from '../core/context';

export function createScheduleFunctions(_context: ServerContext) {
  return {};
}
