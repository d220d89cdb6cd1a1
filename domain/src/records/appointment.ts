import { object, string, type InferType } from 'yup';
import { requiredNumber, requiredText, textOrEmpty, textOrNull } from './recordFields';

export const APPOINTMENT_STATES = ['pending', 'confirmed', 'completed', 'cancelled', 'no_show'] as const;
export type AppointmentState = (typeof APPOINTMENT_STATES)[number];

export const appointmentSchema = object({
  id: requiredText,
  practiceId: requiredText,
  patientId: requiredText,
  providerUserId: requiredText,
  start: requiredNumber,
  durationMin: requiredNumber,
  type: textOrEmpty,
  state: requiredText.oneOf(APPOINTMENT_STATES),
  source: string()
    .oneOf(['patient_booking', 'staff', 'calendar_sync'] as const)
    .default('staff'),
  cancelReason: textOrNull,
  /** Derived from the patient's document; empty until the trigger has run. */
  patientName: textOrEmpty,
});
export type Appointment = InferType<typeof appointmentSchema>;
