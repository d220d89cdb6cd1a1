import { number, object, type InferType } from 'yup';
import { idField, instantField, nameField, toMessage } from '../requestFields';

const MIN_DURATION_MINUTES = 5;
const MAX_DURATION_MINUTES = 480;

export const appointmentRequestSchema = object({ appointmentId: idField });
export type AppointmentRequest = InferType<typeof appointmentRequestSchema>;

export const cancelAppointmentSchema = appointmentRequestSchema.shape({ reason: nameField });
export type CancelAppointmentRequest = InferType<typeof cancelAppointmentSchema>;

export const rescheduleAppointmentSchema = appointmentRequestSchema.shape({ start: instantField });
export type RescheduleAppointmentRequest = InferType<typeof rescheduleAppointmentSchema>;

/** The appointment belongs to the practice of `patientId`. */
export const createAppointmentSchema = appointmentRequestSchema.shape({
  patientId: idField,
  providerUserId: idField,
  start: instantField,
  durationMin: number()
    .required(toMessage('required'))
    .integer(toMessage('appointment_duration_invalid'))
    .min(MIN_DURATION_MINUTES, toMessage('appointment_duration_invalid'))
    .max(MAX_DURATION_MINUTES, toMessage('appointment_duration_invalid')),
  type: nameField,
});
export type CreateAppointmentRequest = InferType<typeof createAppointmentSchema>;
