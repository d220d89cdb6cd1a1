// SKELETON
import type { Patient } from '@sorrel/domain';

export function ChatButton(_props: { patient: Patient }) {
  return null;
}
