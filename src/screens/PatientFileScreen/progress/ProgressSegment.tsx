// SKELETON
import type { Patient } from '@sorrel/domain';

export function ProgressSegment(_props: { patient: Patient }) {
  return null;
}
