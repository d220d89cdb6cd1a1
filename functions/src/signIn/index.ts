import type { ServerContext } from '../core/context';

export function createSignInFunctions(_context: ServerContext) {
  return {};
}
