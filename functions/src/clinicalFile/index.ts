import type { ServerContext } from '../core/context';

export function createClinicalFileFunctions(_context: ServerContext) {
  return {};
}
