import { AppError } from '../AppError';
import type { Appointment, AppointmentState } from '../records/appointment';
import type { Instant } from '../time';

const NEXT_STATES: Record<AppointmentState, AppointmentState[]> = {
  pending: ['confirmed', 'cancelled'],
  confirmed: ['completed', 'no_show', 'cancelled'],
  completed: [],
  cancelled: [],
  no_show: [],
};

export function canTransitionAppointment(state: AppointmentState, nextState: AppointmentState): boolean {
  return NEXT_STATES[state].includes(nextState);
}

export function assertAppointmentTransition(state: AppointmentState, nextState: AppointmentState): void {
  if (canTransitionAppointment(state, nextState)) return;
  throw new AppError('appointment_state_invalid', `Appointment state "${state}" cannot change to "${nextState}"`);
}

/** Returns the actions that the appointment's state and start allow at `now`. Each also requires `schedule.edit`. */
export function getAppointmentActions({ state, start }: Pick<Appointment, 'state' | 'start'>, now: Instant) {
  return {
    canConfirm: canTransitionAppointment(state, 'confirmed'),
    canReschedule: state === 'pending' || state === 'confirmed',
    canCancel: canTransitionAppointment(state, 'cancelled'),
    canMarkNoShow: canTransitionAppointment(state, 'no_show') && start <= now,
  };
}
