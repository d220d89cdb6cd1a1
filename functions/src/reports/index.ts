import type { ServerContext } from '../core/context';

export function createReportsFunctions(_context: ServerContext) {
  return {};
}
