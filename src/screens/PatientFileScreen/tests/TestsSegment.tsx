// SKELETON
import type { Patient } from '@sorrel/domain';

export function TestsSegment(_props: { patient: Patient }) {
  return null;
}
