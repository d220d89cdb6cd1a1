import type { ServerContext } from '../core/context';

export function createChatFunctions(_context: ServerContext) {
  return {};
}
