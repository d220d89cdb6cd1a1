import { yupResolver } from '@hookform/resolvers/yup';
import {
  createPatientFormSchema,
  parseBirthDateInput,
  toBirthDateInput,
  type Patient,
  type PatientFormValues,
} from '@sorrel/domain';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../../hooks/time';

/** Returns a form with the details of `patient`, or an empty one. */
export function usePatientForm(patient?: Patient) {
  const today = useToday();
  const schema = useMemo(() => createPatientFormSchema(today), [today]);
  return useForm<PatientFormValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      firstName: patient?.firstName ?? '',
      lastName: patient?.lastName ?? '',
      birthDate: toBirthDateInput(patient?.birthDate ?? null),
      sex: patient?.sex ?? undefined,
      phone: patient?.phone ?? '',
      email: patient?.email ?? '',
    },
  });
}

/** Converts validated form `values` to the fields of a patient record. */
export function toPatientDetails(values: PatientFormValues) {
  const { birthDate, phone, email } = values;
  return { ...values, birthDate: parseBirthDateInput(birthDate), phone: phone || null, email: email || null };
}
