// SKELETON
import type { Patient } from '@sorrel/domain';

export function FormsSegment(_props: { patient: Patient }) {
  return null;
}
