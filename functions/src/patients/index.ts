import type { ServerContext } from '../core/context';

export function createPatientsFunctions(_context: ServerContext) {
  return {};
}
