// SKELETON
import type { Appointment } from '@sorrel/domain';

export function VisitSummary(_props: { appointment: Appointment }) {
  return null;
}
