import { calendarDateField, createAppointmentSchema, parseDecimalInput, toMessage } from '@sorrel/domain';
import { object, string, type InferType } from 'yup';

const durationSchema = createAppointmentSchema.pick(['durationMin']);

/** Parses minutes typed as `45` or `45 min`. Returns 0 for any other `text`. */
export function parseDuration(text: string): number {
  return parseDecimalInput(text.replace(/min\w*\.?\s*$/i, '')) ?? 0;
}

export const bookingSchema = createAppointmentSchema.pick(['patientId', 'providerUserId', 'type']).shape({
  durationText: string()
    .defined()
    .test('duration', toMessage('appointment_duration_invalid'), (text) =>
      durationSchema.isValidSync({ durationMin: parseDuration(text) }),
    ),
  start: object({ date: calendarDateField, time: string().required() }),
});
export type BookingValues = InferType<typeof bookingSchema>;
