import { boolean, object, string, type InferType } from 'yup';
import { SEXES } from '../records/patient';
import { calendarDateField, emailField, idField, nameField, toMessage } from '../requestFields';
import type { CalendarDate } from '../time';
import { getBirthDateError, MIN_BIRTH_DATE } from './birthDate';
import { phoneField } from './phone';

function convertEmptyToNull(value: unknown): unknown {
  return value === '' ? null : value;
}

const patientDetailsSchema = object({
  firstName: nameField,
  lastName: nameField,
  birthDate: calendarDateField.test(
    'min-date',
    toMessage('birth_year_invalid'),
    (birthDate) => !birthDate || birthDate >= MIN_BIRTH_DATE,
  ),
  sex: string().required(toMessage('required')).oneOf(SEXES, toMessage('required')),
  phone: phoneField.transform(convertEmptyToNull).nullable(),
  email: emailField.transform(convertEmptyToNull).nullable(),
});

/** The request's fields, with `birthDate` as a `BirthDateInput`. `today` is the date in the practice's time zone. */
export function createPatientFormSchema(today: CalendarDate) {
  const datePartField = string().ensure();
  return patientDetailsSchema.pick(['firstName', 'lastName', 'sex']).shape({
    birthDate: object({ day: datePartField, month: datePartField, year: datePartField }).test(
      'birth-date',
      (input, { createError }) => {
        const reason = getBirthDateError(input, today);
        return reason === null || createError({ message: reason });
      },
    ),
    phone: phoneField.ensure(),
    email: emailField.ensure(),
  });
}
export type PatientFormValues = InferType<ReturnType<typeof createPatientFormSchema>>;

export const createPatientRequestSchema = patientDetailsSchema.shape({ patientId: idField, practiceId: idField });
export type CreatePatientRequest = InferType<typeof createPatientRequestSchema>;

/** An omitted field keeps its stored value. An empty or null `phone` or `email` clears it. */
export const updatePatientRequestSchema = patientDetailsSchema
  .partial()
  .shape({ patientId: idField, archived: boolean() });
export type UpdatePatientRequest = InferType<typeof updatePatientRequestSchema>;

/** A null `assignedUserId` leaves the patient unassigned. */
export const assignPatientRequestSchema = object({ patientId: idField, assignedUserId: idField.nullable() });
export type AssignPatientRequest = InferType<typeof assignPatientRequestSchema>;
