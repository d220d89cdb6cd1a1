// SKELETON
import type { Patient } from '@sorrel/domain';

export function PaymentsSegment(_props: { patient: Patient }) {
  return null;
}
