import type { ServerContext } from '../core/context';

export function createCommunityFunctions(_context: ServerContext) {
  return {};
}
