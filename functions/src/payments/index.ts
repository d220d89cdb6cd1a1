import type { ServerContext } from '../core/context';

export function createPaymentsFunctions(_context: ServerContext) {
  return {};
}
