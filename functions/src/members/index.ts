import type { ServerContext } from '../core/context';

export function createMembersFunctions(_context: ServerContext) {
  return {};
}
