import { object, string, type InferType } from 'yup';
import { dateOrNull, flagOrFalse, requiredText, textOrEmpty, textOrNull } from './recordFields';

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export const patientSchema = object({
  id: requiredText,
  practiceId: requiredText,
  firstName: textOrEmpty,
  lastName: textOrEmpty,
  birthDate: dateOrNull,
  sex: string<Sex>()
    .transform((value: unknown) => SEXES.find((sex) => sex === value) ?? null)
    .nullable()
    .default(null),
  phone: textOrNull,
  email: textOrNull,
  assignedUserId: textOrNull,
  archived: flagOrFalse,
});
export type Patient = InferType<typeof patientSchema>;

export function getPatientName(patient: Pick<Patient, 'firstName' | 'lastName'>): string {
  return `${patient.firstName} ${patient.lastName}`.trim();
}
