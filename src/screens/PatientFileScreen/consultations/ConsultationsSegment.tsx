// SKELETON
import type { Patient } from '@sorrel/domain';

export function ConsultationsSegment(_props: { patient: Patient }) {
  return null;
}
