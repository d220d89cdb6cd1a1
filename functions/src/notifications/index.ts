import type { ServerContext } from '../core/context';

export function createNotificationsFunctions(_context: ServerContext) {
  return {};
}
