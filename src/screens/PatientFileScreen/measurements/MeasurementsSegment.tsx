// SKELETON
import type { Patient } from '@sorrel/domain';

export function MeasurementsSegment(_props: { patient: Patient }) {
  return null;
}
