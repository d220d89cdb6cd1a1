// SKELETON
import type { Patient } from '@sorrel/domain';

export function VisitsSegment(_props: { patient: Patient }) {
  return null;
}
