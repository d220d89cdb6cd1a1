import type {
  AppointmentRequest,
  CancelAppointmentRequest,
  CreateAppointmentRequest,
  RescheduleAppointmentRequest,
} from './scheduleSchemas';

export * from './appointmentStates';
export * from './isAppointmentProvider';
export * from './overlap';
export * from './scheduleSchemas';

export interface ScheduleCallables {
  createAppointment(request: CreateAppointmentRequest): void;
  confirmAppointment(request: AppointmentRequest): void;
  rescheduleAppointment(request: RescheduleAppointmentRequest): void;
  cancelAppointment(request: CancelAppointmentRequest): void;
  markNoShow(request: AppointmentRequest): void;
}

export type ScheduleErrorReason =
  // Its details are the conflicting appointment's `start` and `end`, in epoch milliseconds.
  | 'appointment_overlap'
  | 'appointment_state_invalid'
  | 'appointment_not_started'
  | 'appointment_already_exists'
  | 'appointment_duration_invalid'
  | 'patient_archived'
  | 'time_nonexistent';
