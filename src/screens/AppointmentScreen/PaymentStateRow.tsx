// SKELETON
import type { Appointment } from '@sorrel/domain';

export function PaymentStateRow(_props: { appointment: Appointment }) {
  return null;
}
