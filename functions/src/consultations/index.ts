import type { ServerContext } from '../core/context';

export function createConsultationsFunctions(_context: ServerContext) {
  return {};
}
